import { archiveAccount } from '@/lib/accounts/account-actions';
import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { NewRow } from '@/lib/database/synced-tables';
import { addRate } from '@/test/planning';
import { addAccount, addTransaction, createTestStore } from '@/test/test-store';

import { getStats, type StatsQuery } from './stats';
import { getPresetPeriod } from './stats-period';

const TODAY = '2026-12-16';
const { eating_out: eatingOutId, coffee: coffeeId, groceries: groceriesId } = BUILT_IN_CATEGORY_IDS;

async function createLedger(...transactions: Partial<NewRow<'transactions'>>[]) {
  const store = await createTestStore();
  const accountId = await addAccount(store);
  for (const fields of transactions) {
    await addTransaction(store, { accountId, ...fields });
  }
  const readStats = (query: Partial<StatsQuery> = {}) =>
    getStats(store.database.reader, {
      period: getPresetPeriod('month', TODAY),
      type: 'expense',
      categoryId: null,
      currency: 'USD',
      today: TODAY,
      ...query,
    });
  return { store, accountId, readStats };
}

describe('the total', () => {
  it('excludes the transfer that repays a card', async () => {
    const { store, accountId, readStats } = await createLedger();
    const cardId = await addAccount(store, { kind: 'card' });
    const repayment = { toAccountId: cardId, amountMinor: 8000, toAmountMinor: 8000 };
    await addTransaction(store, { accountId: cardId, amountMinor: 8000 });
    await addTransaction(store, { ...repayment, type: 'transfer', accountId });

    expect((await readStats()).amountMinor).toBe(8000);
  });

  it('of January keeps the rate of January', async () => {
    const { store, readStats } = await createLedger();
    const accountId = await addAccount(store, { currency: 'TRY' });
    await addTransaction(store, { accountId, amountMinor: 200_000, date: '2026-01-15' });
    await addRate(store, 'TRY', '2026-01-01', '40');
    await addRate(store, 'TRY', '2026-06-01', '50');

    const stats = await readStats({
      period: getPresetPeriod('month', '2026-01-01'),
      currency: 'EUR',
    });

    expect(stats.amountMinor).toBe(5000);
  });

  it('of February includes a card that was archived since', async () => {
    const { store, readStats } = await createLedger();
    const accountId = await addAccount(store, { kind: 'card' });
    await addTransaction(store, { accountId, amountMinor: 3000, date: '2026-02-10' });
    await store.write((writer) => archiveAccount(writer, accountId));

    const stats = await readStats({ period: getPresetPeriod('month', '2026-02-01') });

    expect(stats.amountMinor).toBe(3000);
  });
});

describe('the shares', () => {
  const transactions = [
    { categoryId: groceriesId, amountMinor: 2000 },
    { categoryId: eatingOutId, amountMinor: 6000 },
    { categoryId: coffeeId, amountMinor: 2000 },
  ];

  it('add subcategories to their parent, the largest first', async () => {
    const { readStats } = await createLedger(...transactions);

    expect((await readStats()).shares).toMatchObject([
      { categoryId: eatingOutId, fraction: 0.8, transactionCount: 2, hasBreakdown: true },
      { categoryId: groceriesId, fraction: 0.2, transactionCount: 1, hasBreakdown: false },
    ]);
  });

  it('are by subcategory under a category filter', async () => {
    const { readStats } = await createLedger(...transactions);

    expect((await readStats({ categoryId: eatingOutId })).shares).toMatchObject([
      { categoryId: eatingOutId, fraction: 0.75, hasBreakdown: false },
      { categoryId: coffeeId, fraction: 0.25 },
    ]);
  });

  it('exclude the parent under a subcategory filter', async () => {
    const { readStats } = await createLedger(...transactions);

    expect((await readStats({ categoryId: coffeeId })).shares).toMatchObject([
      { categoryId: coffeeId, amountMinor: 2000 },
    ]);
  });
});

describe('the comparison', () => {
  it('ignores the days after today in both periods', async () => {
    const { readStats } = await createLedger(
      { date: '2026-11-16', amountMinor: 1000 },
      { date: '2026-11-17', amountMinor: 70_000 },
      { date: '2026-12-16', amountMinor: 1500 },
      { date: '2026-12-17', amountMinor: 90_000 },
    );

    expect((await readStats()).comparison).toMatchObject({ previousMinor: 1000, change: 0.5 });
  });

  it('is absent when the previous period is empty', async () => {
    const { readStats } = await createLedger({ date: TODAY });

    expect((await readStats()).comparison).toBeNull();
  });
});

describe('the series', () => {
  it('averages over the days that have started', async () => {
    const { readStats } = await createLedger({ date: '2026-12-03', amountMinor: 1600 });

    expect((await readStats()).series.averageMinor).toBe(100);
  });

  it.each([
    ['2026-12-01', 'day', 31],
    ['2026-01-15', 'month', 12],
  ])('from %s to the end of the year is by %s', async (from, unit, bucketCount) => {
    const { readStats } = await createLedger({ date: TODAY });

    const { series } = await readStats({ period: { unit: 'custom', from, to: '2026-12-31' } });

    expect([series.unit, series.buckets.length]).toEqual([unit, bucketCount]);
  });

  it('over ten years has one bucket a year, from the first year with records', async () => {
    const { readStats } = await createLedger(
      { date: '2024-02-01', amountMinor: 100 },
      { date: '2024-09-01', amountMinor: 200 },
      { date: TODAY, amountMinor: 400 },
    );

    const { series } = await readStats({
      period: { unit: 'custom', from: '2017-01-01', to: TODAY },
    });

    expect(series.buckets).toEqual([
      { from: '2024-01-01', to: '2024-12-31', amountMinor: 300 },
      { from: '2025-01-01', to: '2025-12-31', amountMinor: 0 },
      { from: '2026-01-01', to: TODAY, amountMinor: 400 },
    ]);
  });
});
