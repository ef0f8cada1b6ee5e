import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** The last row version issued for this user, and therefore the newest sync cursor. */
    syncCounter: bigint({ mode: 'number' }).notNull().default(0),
    proUntil: timestamp({ withTimezone: true }),
    referralCode: text().notNull().unique(),
    referredBy: uuid().references((): AnyPgColumn => users.id, { onDelete: 'set null' }),
    /** Separate from `referredBy`, which becomes null when the inviter deletes their account. */
    hasRedeemedReferral: boolean().notNull().default(false),
    firstEntryAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.referredBy)],
);

/** Account deletion relies on this cascade, so every table with a user's data must include it. */
export const ownerColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const usage = pgTable(
  'usage',
  {
    ...ownerColumns,
    date: date().notNull(),
    /** The local midnight that ends this row. It is fixed, so a time-zone change cannot advance it. */
    resetsAt: timestamp({ withTimezone: true }).notNull(),
    questionCount: integer().notNull().default(0),
    importCount: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
