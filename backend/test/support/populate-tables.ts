import type { SyncTableName } from '../../src/sync/sync-tables.js';
import { createEntry, createRecord, createRecurringPayment, createTransaction } from './records.js';
import type { TestUser } from './test-user.js';

/** Gives `user` one row in every synced table, and returns the ids by table. */
export async function populateSyncTables(user: TestUser): Promise<Record<SyncTableName, string>> {
  const date = '2027-03-17';
  const place = await createRecord(user, 'places', { label: 'Office' });
  const entry = await createEntry(user, { placeId: place.id });
  const category = await createRecord(user, 'categories', { name: 'Market', type: 'expense' });
  const payment = await createRecurringPayment(user);
  const rows: Record<SyncTableName, { id: string }> = {
    settings: user,
    accounts: { id: user.defaultAccountId },
    places: place,
    entries: entry,
    categories: category,
    recurringPayments: payment,
    transactions: await createTransaction(user, { entryId: entry.id, recurringId: payment.id }),
    people: await createRecord(user, 'people', { name: 'Sam' }),
    budgets: await createRecord(user, 'budgets', {
      amountMinor: 100,
      currency: 'USD',
      effectiveMonth: '2027-03',
    }),
    categoryRules: await createRecord(user, 'categoryRules', {
      pattern: 'market',
      categoryId: category.id,
    }),
    customRates: await createRecord(user, 'customRates', { currency: 'MAD', date, perEur: '10.8' }),
    goals: await createRecord(user, 'goals', {
      title: 'Run',
      metric: 'count',
      target: 3,
      period: 'week',
    }),
    habitReminders: await createRecord(user, 'habitReminders', {
      title: 'Read',
      time: '20:00',
      weekdays: [1],
    }),
    healthSamples: await createRecord(user, 'healthSamples', { date, steps: 8000 }),
    memoryNotes: await createRecord(user, 'memoryNotes', { group: 'habit', text: 'Swims' }),
    messages: await createRecord(user, 'messages', {
      role: 'user',
      text: 'Hello',
      createdAt: new Date(date),
    }),
  };
  return Object.fromEntries(Object.entries(rows).map(([name, { id }]) => [name, id])) as Record<
    SyncTableName,
    string
  >;
}
