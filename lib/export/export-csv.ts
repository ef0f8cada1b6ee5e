import { loadCategoryCatalog } from '@/lib/categories/category-catalog';
import type { Database } from '@/lib/database/local-database';
import * as tables from '@/lib/database/schema';
import { getDeviceTimeZone } from '@/lib/dates/local-time';
import { convertToLocalDateTime } from '@/lib/dates/time-zones';
import { i18n } from '@/lib/i18n/i18n';
import type settingsText from '@/lib/i18n/locales/en/settings.json';
import { convertToMajorUnits } from '@/lib/money/money';
import { getDisplayedAmounts } from '@/lib/transactions/displayed-amounts';

import { formatCsv, type CsvCell } from './csv';
import { readAllRows } from './read-all-rows';

type ColumnName = keyof typeof settingsText.export.columns;
type Column<Row> = [name: ColumnName, getCell: (row: Row) => CsvCell];

function formatTable<Row>(rows: Row[], columns: Column<Row>[]): string {
  return formatCsv(
    columns.map(([name]) => i18n.t(`settings:export.columns.${name}`)),
    rows.map((row) => columns.map(([, getCell]) => getCell(row))),
  );
}

/** Compares code units. `localeCompare` is too slow in Hermes for tens of thousands of rows. */
function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Oldest first. An amount is what its account moved by, so it is negative for money that left. */
export async function exportTransactionsCsv(database: Database): Promise<string> {
  const accounts = await readAllRows(database, tables.accounts);
  const accountNames = new Map(accounts.map(({ id, name }) => [id, name]));
  const catalog = await loadCategoryCatalog(database, (key) => i18n.t(`categories:${key}`));
  const typeNames = i18n.t('transactions:types', { returnObjects: true });
  const rows = (await readAllRows(database, tables.transactions))
    .sort(
      (first, second) =>
        compareText(first.date, second.date) || compareText(first.createdAt, second.createdAt),
    )
    .map((row) => ({ ...row, ...getDisplayedAmounts(row, accounts, row.accountId) }));

  function getSubcategoryName(categoryId: string | null): string | null {
    const { parentId, name } = catalog.getCategory(categoryId);
    return parentId === null ? null : name;
  }

  return formatTable(rows, [
    ['date', (row) => row.date],
    ['type', (row) => typeNames[row.type]],
    ['amount', (row) => Number(convertToMajorUnits(row.primary))],
    ['currency', (row) => row.primary.currency],
    ['account', (row) => accountNames.get(row.accountId)],
    ['toAccount', (row) => row.toAccountId && accountNames.get(row.toAccountId)],
    ['category', (row) => row.categoryId && catalog.getTopLevelCategory(row.categoryId).name],
    ['subcategory', (row) => getSubcategoryName(row.categoryId)],
    ['note', (row) => row.note],
    ['foreignAmount', (row) => row.secondary && Number(convertToMajorUnits(row.secondary))],
    ['foreignCurrency', (row) => row.secondary?.currency],
  ]);
}

/** Oldest first. Times are in the phone's zone, as in the timeline. */
export async function exportEntriesCsv(database: Database): Promise<string> {
  const people = await readAllRows(database, tables.people);
  const places = await readAllRows(database, tables.places);
  const personNames = new Map(people.map(({ id, name }) => [id, name]));
  const placeLabels = new Map(places.map(({ id, label }) => [id, label]));
  const kindNames = i18n.t('entryKinds', { returnObjects: true });
  const timeZone = getDeviceTimeZone();
  const rows = (await readAllRows(database, tables.entries)).sort(
    (first, second) =>
      compareText(first.date, second.date) || compareText(first.occurredAt, second.occurredAt),
  );

  return formatTable(rows, [
    ['date', (row) => row.date],
    ['time', (row) => convertToLocalDateTime(new Date(row.occurredAt), timeZone).time],
    ['type', (row) => kindNames[row.kind]],
    ['title', (row) => row.title],
    ['quantity', (row) => row.quantity],
    ['unit', (row) => row.unit],
    ['duration', (row) => row.durationMinutes],
    ['people', (row) => row.personIds.flatMap((id) => personNames.get(id) ?? []).join(', ')],
    ['place', (row) => row.placeId && placeLabels.get(row.placeId)],
  ]);
}
