import { index, jsonb, pgTable, uuid } from 'drizzle-orm/pg-core';
import type { OperationOf } from '../../assistant/operations.js';
import type { Query } from '../../assistant/query.js';
import type { UndoStep } from '../../messages/recording/undo-step.js';
import type { SyncChange } from '../../sync/sync-change.js';
import { messages } from './assistant.js';
import { ownerColumns } from './users.js';

/** What the server keeps about an assistant message and does not sync. */
export const replyStates = pgTable(
  'reply_states',
  {
    replyId: uuid()
      .primaryKey()
      .references(() => messages.id, { onDelete: 'cascade' }),
    ...ownerColumns,
    /** The rows that a replay of the message returns. */
    changedRows: jsonb().$type<Pick<SyncChange, 'table' | 'id'>[]>().notNull(),
    /** The records that the next message may correct or delete. */
    contextRecordIds: uuid().array().notNull(),
    query: jsonb().$type<Query>(),
    requestedDetail: jsonb().$type<OperationOf<'ask_for_detail'>>(),
    undoSteps: jsonb().$type<UndoStep[]>().notNull(),
  },
  (table) => [index().on(table.userId)],
);
