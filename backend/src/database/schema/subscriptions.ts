import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { ownerColumns } from './users.js';

export const subscriptions = pgTable(
  'subscriptions',
  {
    /** The store's id of the purchase, which stays the same across renewals. */
    purchaseId: text().primaryKey(),
    ...ownerColumns,
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);
