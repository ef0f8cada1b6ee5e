import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { RecurringInterval } from '../../src/common/enums.js';
import { fxRates } from '../../src/database/schema/money.js';
import { users } from '../../src/database/schema/users.js';
import { getBalances } from '../../src/ledger/balances.js';
import { getBudgetStatus } from '../../src/ledger/budget-status.js';
import type { TransactionFilter } from '../../src/ledger/filters.js';
import { getGoalProgress } from '../../src/ledger/goal-progress.js';
import { getStreak } from '../../src/ledger/streak.js';
import { getPeriodTotal } from '../../src/ledger/transaction-totals.js';
import { getNextOccurrence } from '../../src/recurring/schedule.js';
import type { NewRow } from '../../src/sync/sync-tables.js';
import balanceCases from '../rule-cases/balance.json' with { type: 'json' };
import budgetStatusCases from '../rule-cases/budget-status.json' with { type: 'json' };
import goalProgressCases from '../rule-cases/goal-progress.json' with { type: 'json' };
import periodTotalCases from '../rule-cases/period-total.json' with { type: 'json' };
import scheduleCases from '../rule-cases/recurring-schedule.json' with { type: 'json' };
import streakCases from '../rule-cases/streak.json' with { type: 'json' };
import {
  createAccount,
  createEntry,
  createRates,
  createRecord,
  createTransaction,
} from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

interface GivenRows {
  accounts?: Partial<NewRow<'accounts'>>[];
  categories?: Omit<NewRow<'categories'>, 'name'>[];
  transactions?: Partial<NewRow<'transactions'>>[];
  entries?: (Omit<Partial<NewRow<'entries'>>, 'occurredAt'> & { occurredAt?: string })[];
  budgets?: (Omit<NewRow<'budgets'>, 'createdAt'> & { createdAt: string })[];
  fxRates?: (typeof fxRates.$inferInsert)[];
  customRates?: NewRow<'customRates'>[];
}

const application = await createTestApplication();
const { database } = application;

// The cases reuse row ids and rate dates.
beforeEach(async () => {
  await database.delete(users);
  await database.delete(fxRates);
});
afterAll(() => application.close());

async function createUserWithRows(
  given: GivenRows,
  mainCurrency: string,
  timeZone = 'UTC',
): Promise<TestUser> {
  const user = await createTestUser(application, { mainCurrency, timeZone });
  for (const account of given.accounts ?? []) {
    await createAccount(user, account);
  }
  for (const category of given.categories ?? []) {
    await createRecord(user, 'categories', { name: 'Custom', ...category });
  }
  for (const transaction of given.transactions ?? []) {
    await createTransaction(user, transaction);
  }
  for (const { occurredAt, ...entry } of given.entries ?? []) {
    await createEntry(user, occurredAt ? { ...entry, occurredAt: new Date(occurredAt) } : entry);
  }
  for (const budget of given.budgets ?? []) {
    await createRecord(user, 'budgets', { ...budget, createdAt: new Date(budget.createdAt) });
  }
  for (const rate of given.customRates ?? []) {
    await createRecord(user, 'customRates', rate);
  }
  if (given.fxRates) {
    await createRates(application, given.fxRates);
  }
  return user;
}

describe('getBalances', () => {
  it.each(balanceCases)('$name', async ({ given, mainCurrency, expected }) => {
    const user = await createUserWithRows(given as GivenRows, mainCurrency);

    const balances = await getBalances(database, user.id, mainCurrency);

    const accounts = balances.accounts
      .filter(({ id }) => id !== user.defaultAccountId)
      .toSorted((a, b) => a.id.localeCompare(b.id));
    expect({ ...balances, accounts }).toMatchObject(expected);
  });
});

describe('getPeriodTotal', () => {
  it.each(periodTotalCases)('$name', async ({ given, currency, filter, expected }) => {
    const user = await createUserWithRows(given as GivenRows, currency);

    const total = await getPeriodTotal(database, user.id, filter as TransactionFilter, currency);

    expect(total).toEqual(expected);
  });
});

describe('getGoalProgress', () => {
  it.each(goalProgressCases)('$name', async ({ given, goal, today, mainCurrency, expected }) => {
    const user = await createUserWithRows(given as GivenRows, mainCurrency);
    const storedGoal = await createRecord(user, 'goals', {
      title: 'Goal',
      ...goal,
    } as NewRow<'goals'>);

    const progress = await getGoalProgress(database, storedGoal, today, mainCurrency);

    expect(progress).toMatchObject(expected);
  });
});

describe('getBudgetStatus', () => {
  it.each(budgetStatusCases)('$name', async ({ given, month, categoryId, expected }) => {
    const user = await createUserWithRows(given as GivenRows, 'EUR');

    const status = await getBudgetStatus(database, user.id, month, categoryId ?? undefined);

    expect({ status }).toMatchObject({ status: expected });
  });
});

describe('getStreak', () => {
  it.each(streakCases)('$name', async ({ given, today, timeZone, expected }) => {
    const user = await createUserWithRows(given as GivenRows, 'EUR', timeZone);

    const streak = await getStreak(database, user.id, today);

    expect(streak).toMatchObject(expected);
  });
});

describe('getNextOccurrence', () => {
  it.each(scheduleCases)('$name', ({ schedule: { interval, anchorDay }, expected }) => {
    const schedule = { interval: interval as RecurringInterval, anchorDay };

    const nextDates = expected.slice(0, -1).map((date) => getNextOccurrence(date, schedule));

    expect(nextDates).toEqual(expected.slice(1));
  });
});
