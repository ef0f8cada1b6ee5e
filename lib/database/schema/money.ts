import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ACCOUNT_KINDS, CATEGORY_TYPES, RECURRING_INTERVALS, TRANSACTION_TYPES } from '../enums';

export const accounts = sqliteTable('accounts', {
  id: text().primaryKey(),
  name: text().notNull(),
  kind: text({ enum: ACCOUNT_KINDS }).notNull(),
  currency: text().notNull(),
  openingBalanceMinor: integer().notNull().default(0),
  archived: integer({ mode: 'boolean' }).notNull().default(false),
});

/** Custom categories only. The built-in ones are in `lib/categories`. */
export const categories = sqliteTable('categories', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text({ enum: CATEGORY_TYPES }).notNull(),
  parentId: text(),
  icon: text(),
  hue: text(),
});

// SQLite uses an expression index or a partial index only for a query that repeats its SQL literally.

/** What a transaction adds to the balance of `accountId`. */
export const BALANCE_CHANGE = sql`case type when 'income' then account_amount_minor else -account_amount_minor end`;
export const IS_LOGGED_BY_USER = sql`source <> 'recurring'`;

export const transactions = sqliteTable(
  'transactions',
  {
    id: text().primaryKey(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    accountId: text().notNull(),
    /** What the account moved by, in the account's currency. */
    accountAmountMinor: integer().notNull(),
    toAccountId: text(),
    toAmountMinor: integer(),
    rate: text(),
    categoryId: text(),
    date: text().notNull(),
    note: text(),
    source: text({ enum: ['chat', 'manual', 'screenshot', 'recurring'] })
      .notNull()
      .default('manual'),
    recurringId: text(),
    entryId: text(),
    sourceMessageId: text(),
    createdAt: text().notNull(),
    /** The normalised `note`. It stays on the phone. */
    searchText: text(),
  },
  (table) => [
    // The last two columns let a search skip rows without reading the table.
    index('transactions_by_date').on(
      table.date,
      table.createdAt,
      table.id,
      table.searchText,
      table.categoryId,
    ),
    index('transactions_logged_dates').on(table.date).where(IS_LOGGED_BY_USER),
    index('transactions_balances').on(table.accountId, BALANCE_CHANGE),
    index('transactions_incoming')
      .on(table.toAccountId, table.toAmountMinor)
      .where(isNotNull(table.toAccountId)),
    index('transactions_totals').on(
      table.type,
      table.date,
      table.categoryId,
      table.accountId,
      table.accountAmountMinor,
    ),
    index('transactions_by_entry').on(table.entryId).where(isNotNull(table.entryId)),
  ],
);

/** For one month and category, the row with the latest `effectiveMonth`, then `createdAt`, applies. */
export const budgets = sqliteTable('budgets', {
  id: text().primaryKey(),
  /** Null ends the budget from `effectiveMonth` on. */
  amountMinor: integer(),
  currency: text().notNull(),
  effectiveMonth: text().notNull(),
  categoryId: text(),
  createdAt: text().notNull(),
});

export const recurringPayments = sqliteTable('recurring_payments', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text({ enum: TRANSACTION_TYPES }).notNull(),
  amountMinor: integer().notNull(),
  currency: text().notNull(),
  accountId: text().notNull(),
  toAccountId: text(),
  toAmountMinor: integer(),
  categoryId: text(),
  interval: text({ enum: RECURRING_INTERVALS }).notNull(),
  nextDate: text().notNull(),
  anchorDay: integer().notNull(),
  active: integer({ mode: 'boolean' }).notNull().default(true),
});

export const categoryRules = sqliteTable('category_rules', {
  id: text().primaryKey(),
  pattern: text().notNull(),
  categoryId: text().notNull(),
  hitCount: integer().notNull().default(1),
});

/** Rates that the user entered for a currency that the feed lacks. */
export const customRates = sqliteTable('custom_rates', {
  id: text().primaryKey(),
  currency: text().notNull(),
  date: text().notNull(),
  perEur: text().notNull(),
});

/** The server's feed. It is downloaded, and never written by the user. */
export const fxRates = sqliteTable(
  'fx_rates',
  {
    currency: text().notNull(),
    date: text().notNull(),
    perEur: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.currency, table.date] })],
);

export type Account = typeof accounts.$inferSelect;
export type CustomCategory = typeof categories.$inferSelect;
export type Transaction = typeof transactions.$inferSelect;
export type Budget = typeof budgets.$inferSelect;
export type RecurringPayment = typeof recurringPayments.$inferSelect;
export type DatedRate = typeof fxRates.$inferSelect;
