import type { RowFields, SyncedTableName } from '@/lib/database/synced-tables';

const AMOUNT_FIELDS = [
  'type',
  'amountMinor',
  'currency',
  'accountId',
  'toAccountId',
  'toAmountMinor',
];

/** Fields that depend on each other travel together, so a merge never mixes two devices' values. */
const FIELD_GROUPS: Partial<Record<SyncedTableName, string[][]>> = {
  transactions: [[...AMOUNT_FIELDS, 'accountAmountMinor', 'rate']],
  recurringPayments: [AMOUNT_FIELDS, ['interval', 'nextDate', 'anchorDay']],
  accounts: [['currency', 'openingBalanceMinor']],
  budgets: [['amountMinor', 'currency']],
  categoryRules: [['categoryId', 'hitCount']],
  entries: [
    ['date', 'occurredAt'],
    ['kind', 'activityKey', 'quantity', 'unit', 'durationMinutes'],
  ],
  places: [['lat', 'lng']],
  goals: [['metric', 'target', 'currency', 'activityKey', 'entryKind', 'categoryId']],
};

/** Returns the fields of `edits` that differ from `currentRow`, each with the rest of its group. */
export function getChangedFields(
  tableName: SyncedTableName,
  currentRow: RowFields,
  edits: RowFields,
): RowFields {
  const changedFields = Object.fromEntries(
    Object.entries(edits).filter(
      ([name, value]) =>
        value !== undefined && JSON.stringify(value) !== JSON.stringify(currentRow[name]),
    ),
  );
  const groupedNames = (FIELD_GROUPS[tableName] ?? [])
    .filter((group) => group.some((name) => name in changedFields))
    .flat();
  return {
    ...Object.fromEntries(groupedNames.map((name) => [name, currentRow[name]])),
    ...changedFields,
  };
}
