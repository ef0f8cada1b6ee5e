import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MEMORY_GROUPS } from '../enums';

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    replyToId: text(),
    recordIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    details: text({ mode: 'json' }),
    createdAt: text().notNull(),
  },
  (table) => [index('messages_by_time').on(table.createdAt)],
);

/** Messages that the server has not confirmed. They stay on the phone. */
export const unsentMessages = sqliteTable('unsent_messages', {
  id: text().primaryKey(),
  text: text().notNull(),
  sentAt: text().notNull(),
  timeZone: text().notNull(),
  previousMessageId: text(),
});

export const memoryNotes = sqliteTable('memory_notes', {
  id: text().primaryKey(),
  group: text({ enum: MEMORY_GROUPS }).notNull(),
  text: text().notNull(),
  sourceMessageId: text(),
  updatedAt: text().notNull(),
});

export type Message = typeof messages.$inferSelect;
export type UnsentMessage = typeof unsentMessages.$inferSelect;
export type MemoryNote = typeof memoryNotes.$inferSelect;
