import { randomUUID } from 'node:crypto';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { LocalDatabase } from '@/lib/database/local-database';
import type { NewRow } from '@/lib/database/synced-tables';
import { RecordStore } from '@/lib/sync/record-store';
import type { SyncTransport } from '@/lib/sync/sync-transport';

import { openSqliteDriver } from './sqlite-driver';

const rejectAsOffline = () => Promise.reject(new Error('offline'));

/** A real, empty local copy. Its transport is offline apart from the given methods. */
export async function createTestStore(transport: Partial<SyncTransport> = {}) {
  const database = await LocalDatabase.open(openSqliteDriver());
  const offlineTransport = {
    pushChanges: rejectAsOffline,
    pullChanges: rejectAsOffline,
    pullRates: rejectAsOffline,
  };
  return new RecordStore(database, { ...offlineTransport, ...transport }, randomUUID);
}

export function addAccount(store: RecordStore, fields: Partial<NewRow<'accounts'>> = {}) {
  return store.write((writer) =>
    writer.insert('accounts', { name: 'Everyday', kind: 'bank', currency: 'USD', ...fields }),
  );
}

export function addTransaction(
  store: RecordStore,
  fields: Partial<NewRow<'transactions'>> & { accountId: string },
) {
  const { amountMinor = 1000, date = '2026-12-16', type = 'expense' } = fields;
  const categoryIds = {
    expense: BUILT_IN_CATEGORY_IDS.groceries,
    income: BUILT_IN_CATEGORY_IDS.salary,
    transfer: null,
  };
  return store.write((writer) =>
    writer.insert('transactions', {
      type,
      amountMinor,
      accountAmountMinor: amountMinor,
      currency: 'USD',
      categoryId: categoryIds[type],
      date,
      createdAt: `${date}T12:00:00.000Z`,
      ...fields,
    }),
  );
}

export function addEntry(store: RecordStore, fields: Partial<NewRow<'entries'>> = {}) {
  const { date = '2026-12-16' } = fields;
  return store.write((writer) =>
    writer.insert('entries', {
      kind: 'note',
      title: 'A note',
      date,
      occurredAt: `${date}T12:00:00.000Z`,
      ...fields,
    }),
  );
}

export function addRecurringPayment(
  store: RecordStore,
  fields: Partial<NewRow<'recurringPayments'>> & { accountId: string },
) {
  return store.write((writer) =>
    writer.insert('recurringPayments', {
      name: 'Rent',
      type: 'expense',
      amountMinor: 1000,
      currency: 'USD',
      interval: 'monthly',
      nextDate: '2027-01-01',
      anchorDay: 1,
      ...fields,
    }),
  );
}
