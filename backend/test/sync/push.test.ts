import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import {
  createAccount,
  createRecurringPayment,
  createTransaction,
  listRecords,
} from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { buildDelete, buildExpense, buildUpsert, TestDevice } from '../support/test-device.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createTestApplication();
let user: TestUser;
let device: TestDevice;

beforeEach(async () => {
  user = await createTestUser(application, { timeZone: 'Europe/Istanbul' });
  device = new TestDevice(user);
});
afterAll(() => application.close());

describe('a new row', () => {
  it('takes its currency, account amount and category from defaults', async () => {
    await device.push(buildExpense(user, { amountMinor: 460 }));

    expect(await listRecords(user, 'transactions')).toMatchObject([
      {
        currency: 'USD',
        accountAmountMinor: 460,
        categoryId: BUILT_IN_CATEGORY_IDS.other_expense,
        source: 'manual',
      },
    ]);
  });

  it('may refer to a row from earlier in the same batch', async () => {
    const account = buildUpsert('accounts', { name: 'Wallet', kind: 'cash', currency: 'EUR' });

    await device.push(account, buildExpense(user, { accountId: account.id }));

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { accountId: account.id, currency: 'EUR' },
    ]);
  });

  it('credits a transfer in one currency with the same amount', async () => {
    const cash = await createAccount(user);

    await device.push(buildExpense(user, { type: 'transfer', toAccountId: cash.id }));

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { toAmountMinor: 1000, categoryId: null },
    ]);
  });

  it('credits a foreign transfer at its rate', async () => {
    const lira = await createAccount(user, { currency: 'TRY' });

    await device.push(
      buildExpense(user, {
        type: 'transfer',
        amountMinor: 3333,
        toAccountId: lira.id,
        rate: '47.125',
      }),
    );

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { accountAmountMinor: 3333, toAmountMinor: 157_068 },
    ]);
  });

  it("dates an entry in the user's time zone", async () => {
    await device.push(
      buildUpsert('entries', {
        kind: 'note',
        title: 'Late tea',
        occurredAt: '2027-05-31T21:20:00Z',
      }),
    );

    expect(await listRecords(user, 'entries')).toMatchObject([{ date: '2027-06-01' }]);
  });

  it('places an entry that has only a date at local noon', async () => {
    await device.push(buildUpsert('entries', { kind: 'note', title: 'Tea', date: '2027-06-01' }));

    expect(await listRecords(user, 'entries')).toMatchObject([
      { occurredAt: new Date('2027-06-01T09:00:00Z') },
    ]);
  });

  it('anchors a recurring payment to the day of its next date', async () => {
    await device.push(
      buildUpsert('recurringPayments', {
        name: 'Rent',
        type: 'expense',
        amountMinor: 90_000,
        accountId: user.defaultAccountId,
        interval: 'monthly',
        nextDate: '2027-03-31',
      }),
    );

    expect(await listRecords(user, 'recurringPayments')).toMatchObject([{ anchorDay: 31 }]);
  });
});

describe('an edit', () => {
  it('merges with an edit of another field from another device', async () => {
    const { id } = await createTransaction(user);
    await device.push(
      buildUpsert('transactions', { categoryId: BUILT_IN_CATEGORY_IDS.coffee }, id),
    );

    await new TestDevice(user).push(buildUpsert('transactions', { note: 'Flat white' }, id));

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { categoryId: BUILT_IN_CATEGORY_IDS.coffee, note: 'Flat white' },
    ]);
  });

  it('wins over an earlier edit of the same field', async () => {
    const { id } = await createTransaction(user);

    await device.push(
      buildUpsert('transactions', { note: 'First' }, id),
      buildUpsert('transactions', { note: 'Second' }, id),
    );

    expect(await listRecords(user, 'transactions')).toMatchObject([{ note: 'Second' }]);
  });

  it('is dropped without a rejection when another device deleted the row', async () => {
    const { id } = await createTransaction(user);
    await device.push(buildDelete('transactions', id));

    const rejected = await new TestDevice(user).push(
      buildUpsert('transactions', { note: 'Late' }, id),
    );

    expect(rejected).toEqual([]);
    expect(await listRecords(user, 'transactions')).toEqual([]);
  });

  it('of the amount moves the account by the new amount', async () => {
    const { id } = await createTransaction(user);

    await device.push(buildUpsert('transactions', { amountMinor: 250 }, id));

    expect(await listRecords(user, 'transactions')).toMatchObject([{ accountAmountMinor: 250 }]);
  });

  it('of the note keeps the converted amount of a foreign expense', async () => {
    const { id } = await createTransaction(user, { currency: 'EUR', accountAmountMinor: 1100 });

    await device.push(buildUpsert('transactions', { note: 'Museum' }, id));

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { note: 'Museum', accountAmountMinor: 1100 },
    ]);
  });

  it('from transfer to expense clears the receiving side', async () => {
    const cash = await createAccount(user);
    const { id } = await createTransaction(user, { type: 'transfer', toAccountId: cash.id });

    await device.push(buildUpsert('transactions', { type: 'expense' }, id));

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { toAccountId: null, toAmountMinor: null },
    ]);
  });

  it('of the next date to the end of a short month keeps the anchor day', async () => {
    const { id } = await createRecurringPayment(user, { nextDate: '2027-03-31' });

    await device.push(buildUpsert('recurringPayments', { nextDate: '2027-04-30' }, id));

    expect(await listRecords(user, 'recurringPayments')).toMatchObject([{ anchorDay: 31 }]);
  });

  it('that archives an account pauses its recurring payments', async () => {
    await createRecurringPayment(user);

    await device.push(buildUpsert('accounts', { archived: true }, user.defaultAccountId));

    expect(await listRecords(user, 'recurringPayments')).toMatchObject([{ active: false }]);
  });
});

describe('a replayed batch', () => {
  it('does not undo a later edit from another device', async () => {
    const expense = buildExpense(user, { note: 'First' });
    await device.push(expense);
    await new TestDevice(user).push(buildUpsert('transactions', { note: 'Second' }, expense.id));

    await device.resendLastBatch();

    expect(await listRecords(user, 'transactions')).toMatchObject([{ note: 'Second' }]);
  });

  it('gets the same rejections', async () => {
    const rejected = await device.push(buildExpense(user), buildExpense(user, { amountMinor: 0 }));

    expect(await device.resendLastBatch()).toEqual(rejected);
  });

  it('applies once when it races with the original', async () => {
    const { latestCursor } = await device.pull();

    await Promise.all([device.push(buildExpense(user)), device.resendLastBatch()]);

    expect((await device.pull()).latestCursor).toBe(latestCursor + 1);
  });
});

describe('the batch size', () => {
  it('may be 1,000 changes', async () => {
    await device.push(...Array.from({ length: 1000 }, () => buildExpense(user)));

    expect(await listRecords(user, 'transactions')).toHaveLength(1000);
  });

  it('is refused above 1,000 changes', async () => {
    const changes = Array.from({ length: 1001 }, (_, sequence) => ({
      ...buildExpense(user),
      sequence,
    }));

    const response = await user.api.post('/sync').send({ deviceId: 'phone', changes });

    expect(response.body.code).toBe('too_many_changes');
  });
});
