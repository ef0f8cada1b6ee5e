import {
  bigint,
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  ACCOUNT_KINDS,
  CATEGORY_TYPES,
  RECURRING_INTERVALS,
  TRANSACTION_SOURCES,
  TRANSACTION_TYPES,
} from '../../common/enums.js';
import { entries } from './journal.js';
import { syncedColumns } from './synced-columns.js';

export const accounts = pgTable(
  'accounts',
  {
    ...syncedColumns,
    name: text().notNull(),
    kind: text({ enum: ACCOUNT_KINDS }).notNull(),
    currency: text().notNull(),
    openingBalanceMinor: bigint({ mode: 'number' }).notNull().default(0),
    archived: boolean().notNull().default(false),
  },
  (table) => [index().on(table.userId, table.version)],
);

/** Custom categories only. A category id in any table may also name a built-in category. */
export const categories = pgTable(
  'categories',
  {
    ...syncedColumns,
    name: text().notNull(),
    type: text({ enum: CATEGORY_TYPES }).notNull(),
    parentId: uuid(),
    icon: text(),
    hue: text(),
  },
  (table) => [index().on(table.userId, table.version)],
);

export const transactions = pgTable(
  'transactions',
  {
    ...syncedColumns,
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    /** What the account moved by, in the account's currency. */
    accountAmountMinor: bigint({ mode: 'number' }).notNull(),
    toAccountId: uuid().references(() => accounts.id),
    toAmountMinor: bigint({ mode: 'number' }),
    rate: numeric(),
    categoryId: uuid(),
    date: date().notNull(),
    note: text(),
    source: text({ enum: TRANSACTION_SOURCES }).notNull().default('manual'),
    recurringId: uuid().references(() => recurringPayments.id),
    entryId: uuid().references(() => entries.id),
    sourceMessageId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index().on(table.userId, table.version),
    index().on(table.userId, table.date),
    index().on(table.accountId),
    index().on(table.toAccountId),
    index().on(table.recurringId),
    index().on(table.entryId),
  ],
);

/** For one month and category, the row with the latest `effectiveMonth`, then `createdAt`, applies. */
export const budgets = pgTable(
  'budgets',
  {
    ...syncedColumns,
    /** Null ends the budget from `effectiveMonth` on. */
    amountMinor: bigint({ mode: 'number' }),
    currency: text().notNull(),
    effectiveMonth: text().notNull(),
    categoryId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId, table.version)],
);

export const recurringPayments = pgTable(
  'recurring_payments',
  {
    ...syncedColumns,
    name: text().notNull(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    amountMinor: bigint({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    accountId: uuid()
      .notNull()
      .references(() => accounts.id),
    toAccountId: uuid().references(() => accounts.id),
    /** What a transfer credits, in the currency of `toAccountId`. */
    toAmountMinor: bigint({ mode: 'number' }),
    categoryId: uuid(),
    interval: text({ enum: RECURRING_INTERVALS }).notNull(),
    nextDate: date().notNull(),
    /** The day of the month that `nextDate` returns to after a shorter month. */
    anchorDay: smallint().notNull(),
    active: boolean().notNull().default(true),
  },
  (table) => [
    index().on(table.userId, table.version),
    index().on(table.active, table.nextDate),
    index().on(table.accountId),
    index().on(table.toAccountId),
  ],
);

export const categoryRules = pgTable(
  'category_rules',
  {
    ...syncedColumns,
    pattern: text().notNull(),
    categoryId: uuid().notNull(),
    hitCount: integer().notNull().default(1),
  },
  (table) => [index().on(table.userId, table.version)],
);

/** Rates that the user entered for a currency that the feed lacks. */
export const customRates = pgTable(
  'custom_rates',
  {
    ...syncedColumns,
    currency: text().notNull(),
    date: date().notNull(),
    perEur: numeric().notNull(),
  },
  (table) => [index().on(table.userId, table.version)],
);

export const fxRates = pgTable(
  'fx_rates',
  {
    currency: text().notNull(),
    date: date().notNull(),
    perEur: numeric().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.date] })],
);
