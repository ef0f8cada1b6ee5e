import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { Database } from '@/lib/database/local-database';
import { unsentMessages } from '@/lib/database/schema';
import { SYNCED_TABLES } from '@/lib/database/synced-tables';

import { readAllRows } from './read-all-rows';

const FORMAT_VERSION = 1;

/** Every table, with the field names of the sync protocol. Amounts are in minor units. */
export async function exportJson(database: Database, email: string): Promise<string> {
  const rowsByTable: Record<string, object[]> = {};
  for (const [name, table] of Object.entries(SYNCED_TABLES)) {
    const rows = await readAllRows(database, table);
    // `JSON.stringify` omits an undefined field.
    rowsByTable[name] = rows.map((row) => ({ ...row, searchText: undefined }));
  }
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
    email,
    builtInCategories: Object.entries(BUILT_IN_CATEGORY_IDS).map(([key, id]) => ({ id, key })),
    ...rowsByTable,
    unsentMessages: await database.select().from(unsentMessages),
  });
}
