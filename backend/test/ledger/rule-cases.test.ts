import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { fxRates } from '../../src/database/schema/money.js';
import { users } from '../../src/database/schema/users.js';
import { getBalances } from '../../src/ledger/balances.js';
import type { TransactionFilter } from '../../src/ledger/filters.js';
import { getGoalProgress } from '../../src/ledger/goal-progress.js';
import { getPeriodTotal } from '../../src/ledger/transaction-totals.js';
import type { NewRow } from '../../src/sync/sync-tables.js';
import balanceCases from '../rule-cases/balance.json' with { type: 'json' };
import goalProgressCases from '../rule-cases/goal-progress.json' with { type: 'json' };
import periodTotalCases from '../rule-cases/period-total.json' with { type: 'json' };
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
  entries?: Partial<NewRow<'entries'>>[];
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

async function createUserWithRows(given: GivenRows, mainCurrency: string): Promise<TestUser> {
  const user = await createTestUser(application, { mainCurrency });
  for (const account of given.accounts ?? []) {
    await createAccount(user, account);
  }
  for (const category of given.categories ?? []) {
    await createRecord(user, 'categories', { name: 'Custom', ...category });
  }
  for (const transaction of given.transactions ?? []) {
    await createTransaction(user, transaction);
  }
  for (const entry of given.entries ?? []) {
    await createEntry(user, entry);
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
