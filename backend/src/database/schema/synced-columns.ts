import { bigint, uuid } from 'drizzle-orm/pg-core';
import { ownerColumns } from './users.js';

/** The columns of every table that is copied to the phone. */
export const syncedColumns = {
  id: uuid().primaryKey(),
  ...ownerColumns,
  /** The value of `users.sync_counter` that was reserved for the last write of this row. */
  version: bigint({ mode: 'number' }).notNull(),
};
