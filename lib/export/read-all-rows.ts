import { asc, gt } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import type { SYNCED_TABLES, SyncedTableName } from '@/lib/database/synced-tables';

const PAGE_SIZE = 2000;

type SyncedTable = (typeof SYNCED_TABLES)[SyncedTableName];

/** Reads in pages, so that the screen stays responsive between them. */
export async function readAllRows<Table extends SyncedTable>(
  database: Database,
  table: Table,
): Promise<Table['$inferSelect'][]> {
  const source: SyncedTable = table;
  const rows: Table['$inferSelect'][] = [];
  let page: SyncedTable['$inferSelect'][];
  do {
    page = (await database
      .select()
      .from(source)
      .where(gt(source.id, rows.at(-1)?.id ?? ''))
      .orderBy(asc(source.id))
      .limit(PAGE_SIZE)) as SyncedTable['$inferSelect'][];
    rows.push(...page);
  } while (page.length === PAGE_SIZE);
  return rows;
}
