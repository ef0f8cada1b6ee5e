import { randomUUID } from 'node:crypto';

import { replaceRows } from '@/lib/database/bulk-statements';
import { fxRates } from '@/lib/database/schema';
import type { RowFields, SyncedTableName } from '@/lib/database/synced-tables';
import { storeRows } from '@/lib/sync/stored-rows';

import { createTestStore } from './test-store';

/** What a case leaves out because its rule does not read it. */
const FILLER_FIELDS = {
  name: 'Name',
  title: 'Title',
  kind: 'bank',
  type: 'expense',
  currency: 'EUR',
  amountMinor: 1,
  createdAt: '',
  occurredAt: '',
};

/** Loads the `given` rows of a case from `backend/test/rule-cases`, which the server's tests run too. */
export async function loadRuleCase({
  fxRates: rates = [],
  ...rowsByTable
}: Partial<Record<string, RowFields[]>>) {
  const { database } = await createTestStore();
  await replaceRows(database.reader, fxRates, rates);
  for (const [table, rows = []] of Object.entries(rowsByTable)) {
    await storeRows(
      database.reader,
      table as SyncedTableName,
      rows.map((row) => ({ id: randomUUID(), ...FILLER_FIELDS, ...row })),
    );
  }
  return database.reader;
}
