import { eq } from 'drizzle-orm';

import { isInList, replaceRows } from '@/lib/database/bulk-statements';
import type { Database } from '@/lib/database/local-database';
import { SYNCED_TABLES, type RowFields, type SyncedTableName } from '@/lib/database/synced-tables';
import { normalizeText } from '@/lib/text/normalize-text';

export type IdentifiedRow = RowFields & { id: string };

const SEARCHED_FIELDS: Partial<Record<SyncedTableName, string>> = {
  entries: 'title',
  transactions: 'note',
};

function addSearchText(row: IdentifiedRow, searchedField: string): IdentifiedRow {
  const text = row[searchedField];
  return { ...row, searchText: typeof text === 'string' ? normalizeText(text) : null };
}

/** Returns the synced fields of a row, or null when the row does not exist. */
export async function readRowFields(
  database: Database,
  tableName: SyncedTableName,
  id: string,
): Promise<RowFields | null> {
  const table = SYNCED_TABLES[tableName];
  const row: RowFields | undefined = await database
    .select()
    .from(table)
    .where(eq(table.id, id))
    .get();
  if (!row) {
    return null;
  }
  const { id: _id, searchText: _searchText, ...fields } = row;
  return fields;
}

export async function storeRows(
  database: Database,
  tableName: SyncedTableName,
  rows: readonly IdentifiedRow[],
): Promise<void> {
  const searchedField = SEARCHED_FIELDS[tableName];
  const storedRows = searchedField ? rows.map((row) => addSearchText(row, searchedField)) : rows;
  await replaceRows(database, SYNCED_TABLES[tableName], storedRows);
}

export async function removeRows(
  database: Database,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<void> {
  const table = SYNCED_TABLES[tableName];
  await database.delete(table).where(isInList(table.id, ids));
}
