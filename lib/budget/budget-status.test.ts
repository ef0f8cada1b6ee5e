import cases from '@/backend/test/rule-cases/budget-status.json';
import { archiveAccount } from '@/lib/accounts/account-actions';
import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { addRate, setBudget } from '@/test/planning';
import { loadRuleCase } from '@/test/rule-cases';
import { addAccount, addTransaction, createTestStore } from '@/test/test-store';

import { getBudgetOutlook, getBudgetPace, getDisplayedProgress } from './budget-pace';
import { listBudgetStatuses } from './budget-status';

async function createLedger() {
  const store = await createTestStore();
  const accountId = await addAccount(store);
  const listStatuses = (month = '2026-12') => listBudgetStatuses(store.database.reader, month);
  return { store, accountId, listStatuses };
}

/** The status of December's budget of 500 USD. */
async function getStatusAfterSpending(amountMinor: number) {
  const { store, accountId, listStatuses } = await createLedger();
  await setBudget(store, '2026-12');
  await addTransaction(store, { accountId, amountMinor });
  return (await listStatuses())[0]!;
}

it.each(cases)('$name', async ({ given, month, categoryId, expected }) => {
  const statuses = await listBudgetStatuses(await loadRuleCase(given), month);

  const status = statuses.find((candidate) => candidate.categoryId === categoryId) ?? null;

  expect({ status }).toMatchObject({ status: expected });
});

describe('the level', () => {
  it.each([
    [39_999, 'normal', 0.79],
    [40_000, 'warning', 0.8],
    [50_000, 'warning', 1],
    [50_001, 'exceeded', 1.01],
  ])('after %i of 50000 is %s, displayed as %d', async (spentMinor, level, displayedProgress) => {
    const status = await getStatusAfterSpending(spentMinor);

    expect([status.level, getDisplayedProgress(status)]).toEqual([level, displayedProgress]);
  });
});

describe('the pace', () => {
  it('divides what is left by the remaining days, including today, and rounds down', async () => {
    const status = await getStatusAfterSpending(20_001);

    expect(getBudgetPace(status, '2026-12-16')).toMatchObject({
      remainingDayCount: 16,
      dailyAllowanceMinor: 1874,
    });
  });

  it('allows nothing once the budget is exceeded', async () => {
    const status = await getStatusAfterSpending(60_000);

    expect(getBudgetPace(status, '2026-12-31').dailyAllowanceMinor).toBe(0);
  });

  it.each([
    ['2026-12-15', 'fast'],
    ['2026-12-16', 'onTrack'],
  ])('of half the budget by %s is %s', async (today, outlook) => {
    const status = await getStatusAfterSpending(25_000);

    expect(getBudgetOutlook(status, getBudgetPace(status, today))).toBe(outlook);
  });

  it.each([
    ['rent', { categoryId: BUILT_IN_CATEGORY_IDS.rent }],
    ['a recurring payment', { source: 'recurring' as const }],
  ])('is on track after %s of half the budget on the first day', async (_name, fields) => {
    const { store, accountId, listStatuses } = await createLedger();
    await setBudget(store, '2026-12');
    await addTransaction(store, { accountId, amountMinor: 25_000, date: '2026-12-01', ...fields });

    const status = (await listStatuses())[0]!;

    expect(getBudgetOutlook(status, getBudgetPace(status, '2026-12-01'))).toBe('onTrack');
  });

  it('counts a past month that used exactly its budget as met', async () => {
    expect(getBudgetOutlook(await getStatusAfterSpending(50_000), null)).toBe('met');
  });
});

describe('spending', () => {
  it('excludes the transfer that repays a card', async () => {
    const { store, accountId, listStatuses } = await createLedger();
    const cardId = await addAccount(store, { kind: 'card' });
    await setBudget(store, '2026-12');
    await addTransaction(store, { accountId: cardId, amountMinor: 8000 });
    await addTransaction(store, {
      type: 'transfer',
      accountId,
      amountMinor: 8000,
      toAccountId: cardId,
      toAmountMinor: 8000,
    });

    expect(await listStatuses()).toMatchObject([{ spentMinor: 8000, remainingMinor: 42_000 }]);
  });

  it('converts at the rate of the transaction date', async () => {
    const { store, listStatuses } = await createLedger();
    const accountId = await addAccount(store, { currency: 'TRY' });
    await addRate(store, 'TRY', '2026-01-01', '40');
    await addRate(store, 'TRY', '2026-06-01', '50');
    await setBudget(store, '2026-01', { currency: 'EUR' });
    await addTransaction(store, { accountId, amountMinor: 200_000, date: '2026-01-15' });

    expect(await listStatuses('2026-01')).toMatchObject([{ spentMinor: 5000 }]);
  });

  it('includes an archived account', async () => {
    const { store, listStatuses } = await createLedger();
    const accountId = await addAccount(store, { kind: 'card' });
    await setBudget(store, '2026-02');
    await addTransaction(store, { accountId, amountMinor: 3000, date: '2026-02-10' });

    await store.write((writer) => archiveAccount(writer, accountId));

    expect(await listStatuses('2026-02')).toMatchObject([{ spentMinor: 3000 }]);
  });

  it('in a category includes its subcategories only', async () => {
    const { store, accountId, listStatuses } = await createLedger();
    const { eating_out: eatingOutId, coffee, groceries } = BUILT_IN_CATEGORY_IDS;
    await setBudget(store, '2026-12', { categoryId: eatingOutId });
    await addTransaction(store, { accountId, amountMinor: 600, categoryId: coffee });
    await addTransaction(store, { accountId, amountMinor: 9000, categoryId: groceries });

    expect(await listStatuses()).toMatchObject([{ categoryId: eatingOutId, spentMinor: 600 }]);
  });
});

describe('a budget set in October', () => {
  it.each([
    ['changed', 70_000, [[], [50_000], [70_000], [70_000]]],
    ['removed', null, [[], [50_000], [], []]],
  ])('and %s in December keeps its earlier months', async (_name, amountMinor, expectedLimits) => {
    const { store, listStatuses } = await createLedger();
    await setBudget(store, '2026-10');

    await setBudget(store, '2026-12', { amountMinor });

    const months = await Promise.all(
      ['2026-09', '2026-11', '2026-12', '2027-01'].map(listStatuses),
    );
    expect(months.map((statuses) => statuses.map(({ limitMinor }) => limitMinor))).toEqual(
      expectedLimits,
    );
  });

  it('takes the last of two changes in that month', async () => {
    const { store, listStatuses } = await createLedger();
    await setBudget(store, '2026-10');

    await setBudget(store, '2026-10', { amountMinor: 100 });

    expect(await listStatuses('2026-10')).toMatchObject([{ limitMinor: 100 }]);
  });
});
