import { bigint, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { RejectionCode } from '../../sync/change-rejection.js';
import type { SyncTableName } from '../../sync/sync-tables.js';
import { ownerColumns } from './users.js';

/** What remains of a deleted row. It holds no content. */
export const tombstones = pgTable(
  'tombstones',
  {
    ...ownerColumns,
    id: uuid().notNull(),
    tableName: text().$type<SyncTableName>().notNull(),
    version: bigint({ mode: 'number' }).notNull(),
    /** The category or person that took over references to `id`. */
    replacedById: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.tableName] }),
    index().on(table.userId, table.version),
    index().on(table.userId, table.replacedById),
  ],
);

export const devices = pgTable(
  'devices',
  {
    ...ownerColumns,
    deviceId: text().notNull(),
    lastSequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceId] })],
);

export const rejectedChanges = pgTable(
  'rejected_changes',
  {
    ...ownerColumns,
    deviceId: text().notNull(),
    sequence: bigint({ mode: 'number' }).notNull(),
    code: text().$type<RejectionCode>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceId, table.sequence] })],
);
