import * as schema from './schema';

/** Keyed by the table names of the sync protocol. */
export const SYNCED_TABLES = {
  settings: schema.settings,
  accounts: schema.accounts,
  categories: schema.categories,
  transactions: schema.transactions,
  budgets: schema.budgets,
  recurringPayments: schema.recurringPayments,
  categoryRules: schema.categoryRules,
  customRates: schema.customRates,
  entries: schema.entries,
  people: schema.people,
  places: schema.places,
  goals: schema.goals,
  habitReminders: schema.habitReminders,
  healthSamples: schema.healthSamples,
  memoryNotes: schema.memoryNotes,
  messages: schema.messages,
};

export type SyncedTableName = keyof typeof SYNCED_TABLES;

/** The fields of a row that the user can write. */
export type NewRow<Name extends SyncedTableName> = Omit<
  (typeof SYNCED_TABLES)[Name]['$inferInsert'],
  'id' | 'searchText'
>;

/** Some or all fields of a synced row, as the sync protocol carries them. */
export type RowFields = Record<string, unknown>;
