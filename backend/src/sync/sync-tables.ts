import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { memoryNotes, messages } from '../database/schema/assistant.js';
import {
  entries,
  goals,
  habitReminders,
  healthSamples,
  people,
  places,
} from '../database/schema/journal.js';
import {
  accounts,
  budgets,
  categories,
  categoryRules,
  customRates,
  recurringPayments,
  transactions,
} from '../database/schema/money.js';
import { settings } from '../database/schema/settings.js';

/** By wire name. A table follows the tables that it refers to, so inserts can run in this order. */
const SYNC_TABLES = {
  messages,
  accounts,
  settings,
  categories,
  people,
  places,
  entries,
  recurringPayments,
  transactions,
  budgets,
  categoryRules,
  customRates,
  goals,
  habitReminders,
  healthSamples,
  memoryNotes,
};

export type SyncTableName = keyof typeof SYNC_TABLES;
export const SYNC_TABLE_NAMES = Object.keys(SYNC_TABLES) as SyncTableName[];

export type Row<Name extends SyncTableName> = (typeof SYNC_TABLES)[Name]['$inferSelect'];

/** A row to insert. `id` defaults to a random one. */
export type NewRow<Name extends SyncTableName> = Omit<
  (typeof SYNC_TABLES)[Name]['$inferInsert'],
  'id' | 'userId' | 'version'
> & { id?: string };

export type RowUpdate<Name extends SyncTableName> = Partial<Omit<NewRow<Name>, 'id'>>;

/** A row of any synced table, for code that treats all tables alike. */
export type AnyRow = { id: string; userId: string; version: number } & Record<string, unknown>;

export type SyncTable = PgTable & Record<'id' | 'userId' | 'version', PgColumn>;

export function getSyncTable(name: SyncTableName): SyncTable {
  return SYNC_TABLES[name];
}

export function isSyncTableName(name: string): name is SyncTableName {
  return Object.hasOwn(SYNC_TABLES, name);
}
