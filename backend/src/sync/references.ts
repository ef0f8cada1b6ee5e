import type { Row, SyncTableName } from './sync-tables.js';

export interface Reference {
  table: SyncTableName;
  /** Holds one id, or an array of ids. */
  field: string;
  target: SyncTableName;
}

function defineReference<Name extends SyncTableName>(
  table: Name,
  field: keyof Row<Name> & string,
  target: SyncTableName,
): Reference {
  return { table, field, target };
}

export const REFERENCES: readonly Reference[] = [
  defineReference('settings', 'defaultAccountId', 'accounts'),
  defineReference('categories', 'parentId', 'categories'),
  defineReference('entries', 'personIds', 'people'),
  defineReference('entries', 'placeId', 'places'),
  defineReference('entries', 'sourceMessageId', 'messages'),
  defineReference('recurringPayments', 'accountId', 'accounts'),
  defineReference('recurringPayments', 'toAccountId', 'accounts'),
  defineReference('recurringPayments', 'categoryId', 'categories'),
  defineReference('transactions', 'accountId', 'accounts'),
  defineReference('transactions', 'toAccountId', 'accounts'),
  defineReference('transactions', 'categoryId', 'categories'),
  defineReference('transactions', 'recurringId', 'recurringPayments'),
  defineReference('transactions', 'entryId', 'entries'),
  defineReference('transactions', 'sourceMessageId', 'messages'),
  defineReference('budgets', 'categoryId', 'categories'),
  defineReference('categoryRules', 'categoryId', 'categories'),
  defineReference('goals', 'categoryId', 'categories'),
  defineReference('memoryNotes', 'sourceMessageId', 'messages'),
];

/** Maps the id or ids of a reference field. An array drops nulls and duplicates. */
export function mapReferencedIds(
  value: unknown,
  mapId: (id: string) => string | null,
): string | string[] | null {
  if (Array.isArray(value)) {
    return [...new Set((value as string[]).flatMap((id) => mapId(id) ?? []))];
  }
  return typeof value === 'string' ? mapId(value) : null;
}
