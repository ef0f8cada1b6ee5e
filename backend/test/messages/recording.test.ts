import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { Operation } from '../../src/assistant/operations.js';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { buildExpense, buildMeeting, buildRun } from '../support/operations.js';
import {
  createAccount,
  createRates,
  createRecurringPayment,
  listRecords,
} from '../support/records.js';
import { createScriptedApplication, sendOperations } from '../support/scripted-interpreter.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createScriptedApplication();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

await createRates(application, [{ currency: 'USD', date: '2027-03-01', perEur: '1.10' }]);

describe('an expense', () => {
  it('links to the entry that it paid for', async () => {
    await sendOperations(user, [buildExpense({ entryIndex: 1 }), buildRun(5), buildMeeting()]);

    const [, meeting] = await listRecords(user, 'entries');
    expect(await listRecords(user, 'transactions')).toMatchObject([{ entryId: meeting?.id }]);
  });

  it.each(['spaceships', 'salary'])('falls back to Other for the category %s', async (category) => {
    await sendOperations(user, [buildExpense({ category })]);

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { categoryId: BUILT_IN_CATEGORY_IDS.other_expense },
    ]);
  });

  it.each([
    { fields: { amount: '0' }, explanation: 'zero or too large' },
    { fields: { amount: '100000000001' }, explanation: 'zero or too large' },
    { fields: { amount: '780.5', currency: 'JPY' }, explanation: 'more decimals' },
    { fields: { currency: 'ZZZ' }, explanation: 'its currency' },
    { fields: { date: '2027-02-30' }, explanation: 'the date' },
  ])('is skipped alone and explained for $fields', async ({ fields, explanation }) => {
    const { reply } = await sendOperations(user, [buildRun(5), buildExpense(fields)]);

    expect(reply.text).toContain(explanation);
    expect(reply.recordIds).toHaveLength(1);
  });

  it('prefers an account in the stated currency', async () => {
    const account = await createAccount(user, { currency: 'EUR' });

    await sendOperations(user, [buildExpense({ currency: 'EUR' })]);

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { accountId: account.id, accountAmountMinor: 600 },
    ]);
  });

  it('is converted into the default account at the stored rate', async () => {
    await sendOperations(user, [buildExpense({ currency: 'EUR' })]);

    expect(await listRecords(user, 'transactions')).toMatchObject([
      {
        amountMinor: 600,
        currency: 'EUR',
        accountId: user.defaultAccountId,
        accountAmountMinor: 660,
      },
    ]);
  });

  it('goes to a new cash account when its currency has no rate', async () => {
    const { reply } = await sendOperations(user, [buildExpense({ currency: 'MAD' })]);

    const [, account] = await listRecords(user, 'accounts');
    expect(await listRecords(user, 'transactions')).toMatchObject([{ accountId: account?.id }]);
    expect(reply.text).toContain('new account: Cash MAD');
  });

  it('avoids an archived account', async () => {
    await createAccount(user, { currency: 'EUR', archived: true });

    await sendOperations(user, [buildExpense({ currency: 'EUR' })]);

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { accountId: user.defaultAccountId },
    ]);
  });
});

describe('an entry', () => {
  it('reuses a person and a place whose spelling differs in case and accents', async () => {
    await sendOperations(user, [buildMeeting({ people: ['Léa'], place: 'Café Luna' })]);

    await sendOperations(user, [buildMeeting({ people: ['lea'], place: 'CAFE LUNA' })]);

    expect(await listRecords(user, 'people')).toHaveLength(1);
    expect(await listRecords(user, 'places')).toHaveLength(1);
  });

  it('is one of at most 100 records of a message', async () => {
    const { reply } = await sendOperations(
      user,
      Array.from({ length: 101 }, () => buildRun(1)),
    );

    expect(reply.recordIds).toHaveLength(100);
    expect(reply.text).toContain('didn’t save all of it');
  });
});

describe('a transfer', () => {
  const transfer: Operation = { operation: 'create_transfer', amount: '11' };

  it('creates the cash account that a withdrawal needs', async () => {
    await sendOperations(user, [transfer]);

    const [, cash] = await listRecords(user, 'accounts');
    expect(await listRecords(user, 'transactions')).toMatchObject([
      { toAccountId: cash?.id, toAmountMinor: 1100 },
    ]);
  });

  it('adds no second cash account for a withdrawal from cash', async () => {
    const cash = await createAccount(user);

    await sendOperations(user, [{ ...transfer, fromAccountId: cash.id }]);

    expect(await listRecords(user, 'accounts')).toHaveLength(2);
  });

  it('credits a foreign account at the stored rate', async () => {
    const account = await createAccount(user, { currency: 'EUR' });

    await sendOperations(user, [{ ...transfer, toAccountId: account.id }]);

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { amountMinor: 1100, toAmountMinor: 1000 },
    ]);
  });

  it('is not saved when no rate links its accounts', async () => {
    const account = await createAccount(user, { currency: 'MAD' });

    const { reply } = await sendOperations(user, [{ ...transfer, toAccountId: account.id }]);

    expect(reply).toMatchObject({
      recordIds: [],
      text: expect.stringContaining('no exchange rate'),
    });
  });

  it('is not saved from an account to itself', async () => {
    const id = user.defaultAccountId;

    const { reply } = await sendOperations(user, [
      { ...transfer, fromAccountId: id, toAccountId: id },
    ]);

    expect(reply.recordIds).toEqual([]);
  });
});

describe('a recurring payment', () => {
  const netflix: Operation = {
    operation: 'create_recurring_payment',
    name: 'Netflix',
    type: 'expense',
    amount: '12',
    category: 'subscriptions',
    interval: 'monthly',
  };

  it.each([
    { statedDate: undefined, expected: '2027-04-17' },
    { statedDate: '2027-03-17', expected: '2027-03-17' },
    { statedDate: '2027-01-31', expected: '2027-03-31' },
  ])(
    'is next due on $expected for the stated date $statedDate',
    async ({ statedDate, expected }) => {
      await sendOperations(user, [{ ...netflix, nextDate: statedDate }]);

      expect(await listRecords(user, 'recurringPayments')).toMatchObject([{ nextDate: expected }]);
    },
  );

  it('skips the occurrence that the same message logged', async () => {
    await sendOperations(user, [
      { ...netflix, nextDate: '2027-03-17' },
      buildExpense({ amount: '12', category: 'subscriptions' }),
    ]);

    expect(await listRecords(user, 'recurringPayments')).toMatchObject([
      { nextDate: '2027-04-17' },
    ]);
  });

  it('keeps an occurrence whose amount an unrelated expense has', async () => {
    await sendOperations(user, [
      { ...netflix, nextDate: '2027-03-17' },
      buildExpense({ amount: '12' }),
    ]);

    expect(await listRecords(user, 'recurringPayments')).toMatchObject([
      { nextDate: '2027-03-17' },
    ]);
  });

  it('updates the payment of the same name and keeps its schedule', async () => {
    await createRecurringPayment(user, { name: 'NETFLIX', nextDate: '2027-04-02' });

    await sendOperations(user, [netflix]);

    expect(await listRecords(user, 'recurringPayments')).toMatchObject([
      { amountMinor: 1200, nextDate: '2027-04-02' },
    ]);
  });
});

describe('a goal', () => {
  const goal: Operation = {
    operation: 'create_goal',
    title: 'Less coffee',
    metric: 'amount',
    target: '40',
    period: 'month',
    direction: 'at_most',
    category: 'coffee',
  };

  it('stores an amount target in minor units', async () => {
    await sendOperations(user, [goal]);

    expect(await listRecords(user, 'goals')).toMatchObject([{ target: 4000, currency: 'USD' }]);
  });

  it('replaces the target of a goal that measures the same thing', async () => {
    await sendOperations(user, [goal]);

    await sendOperations(user, [{ ...goal, target: '30' }]);

    expect(await listRecords(user, 'goals')).toMatchObject([{ target: 3000 }]);
  });
});
