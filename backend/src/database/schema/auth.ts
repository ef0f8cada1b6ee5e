import { index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { LOCALES } from '../../common/enums.js';
import { ownerColumns } from './users.js';

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  /** The language of the request, which becomes a new user's first setting. */
  locale: text({ enum: LOCALES }).notNull(),
  sentAt: timestamp({ withTimezone: true }).notNull(),
});

/** The code requests and guesses for an email. A successful sign-in deletes them with the code. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    email: text()
      .notNull()
      .references(() => signInCodes.email, { onDelete: 'cascade' }),
    clientAddress: text().notNull(),
    kind: text({ enum: ['request', 'guess'] }).notNull(),
    attemptedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.email)],
);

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
