import { index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { MEMORY_GROUPS } from '../../common/enums.js';
import { syncedColumns } from './synced-columns.js';

/** Only the server writes messages. Pending and failed messages exist on the phone alone. */
export const messages = pgTable(
  'messages',
  {
    ...syncedColumns,
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    /** On an assistant message, the user message that it answers. */
    replyToId: uuid().unique(),
    recordIds: uuid().array().notNull().default([]),
    /** On an assistant message, what the app renders besides `text` and the record chips. */
    details: jsonb(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId, table.version), index().on(table.userId, table.createdAt)],
);

export const memoryNotes = pgTable(
  'memory_notes',
  {
    ...syncedColumns,
    group: text({ enum: MEMORY_GROUPS }).notNull(),
    text: text().notNull(),
    sourceMessageId: uuid(),
    updatedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId, table.version)],
);
