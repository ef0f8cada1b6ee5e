import { index, integer, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { LOCALES } from '../../common/enums.js';
import { ownerColumns } from './users.js';

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  /** The language of the request, which becomes a new user's first setting. */
  locale: text({ enum: LOCALES }).notNull(),
  attemptCount: integer().notNull().default(0),
  /** The codes sent since the last successful sign-in. */
  sendCount: integer().notNull().default(1),
  sentAt: timestamp({ withTimezone: true }).notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    ...ownerColumns,
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Linked to nothing. It lets a deleted account's other devices learn to clear their copy. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
  deletedAt: timestamp({ withTimezone: true }).notNull(),
});
