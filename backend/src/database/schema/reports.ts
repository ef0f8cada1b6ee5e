import { bigint, date, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { ownerColumns } from './users.js';

/** A row is valid while `syncCounter` and `inputKey` equal their current values. */
export const reports = pgTable(
  'reports',
  {
    ...ownerColumns,
    kind: text({ enum: ['weekly', 'monthly'] }).notNull(),
    periodStart: date().notNull(),
    syncCounter: bigint({ mode: 'number' }).notNull(),
    /** The inputs that can change without a write by the user, such as tier, date and rates. */
    inputKey: text().notNull(),
    payload: jsonb().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.kind, table.periodStart] })],
);

/** The last local date on which each kind of tip was shown. */
export const shownTips = pgTable(
  'shown_tips',
  { ...ownerColumns, kind: text().notNull(), date: date().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.kind] })],
);
