import { bigint, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.js';

/** The columns of every table that is copied to the phone. */
export const syncedColumns = {
  id: uuid().primaryKey(),
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The value of `users.sync_counter` that was reserved for the last write of this row. */
  version: bigint({ mode: 'number' }).notNull(),
};
