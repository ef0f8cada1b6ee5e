import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RowFields, SyncedTableName } from '../synced-tables';

/** Local changes that the server has not accepted, in the order of `id`. */
export const outbox = sqliteTable(
  'outbox',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    table: text().$type<SyncedTableName>().notNull(),
    rowId: text().notNull(),
    action: text({ enum: ['insert', 'update', 'delete'] }).notNull(),
    fields: text({ mode: 'json' }).$type<RowFields>().notNull(),
    /** Assigned at the first attempt, since the server takes a lower sequence for a replay. */
    sequence: integer(),
    /** Epoch milliseconds until which a delete waits for Undo. */
    holdUntil: integer(),
    rejectionCode: text(),
    /** What Undo or Discard restores. Null when the row does not exist on the server. */
    restorableRow: text({ mode: 'json' }).$type<RowFields>(),
  },
  (table) => [index('outbox_by_row').on(table.rowId)],
);

/** Values that belong to this user on this phone: sync state, drafts and cached responses. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

export type OutboxChange = typeof outbox.$inferSelect;
