import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { createAccount, createTransaction, listRecords } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import {
  buildDelete,
  buildExpense,
  buildUpsert,
  TestDevice,
  type UnsentChange,
} from '../support/test-device.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createTestApplication();
let user: TestUser;
let device: TestDevice;

beforeEach(async () => {
  user = await createTestUser(application, { timeZone: 'Europe/Istanbul' });
  device = new TestDevice(user);
});
afterAll(() => application.close());

describe('an invalid change', () => {
  it.each([
    ['an unknown field', { colour: 'red' }, 'unknown_field'],
    ['an owner field', { userId: randomUUID() }, 'unknown_field'],
    ['a NUL byte', { note: 'a\0b' }, 'invalid_field'],
    ['an unpaired surrogate', { note: '\ud83d' }, 'invalid_field'],
    ['an impossible date', { date: '2027-02-30' }, 'invalid_field'],
    ['the year 0', { date: '0000-01-01' }, 'invalid_field'],
    ['a zero amount', { amountMinor: 0 }, 'invalid_field'],
    ['a fractional amount', { amountMinor: 780.5 }, 'invalid_field'],
    ['an amount over the limit', { amountMinor: 10 ** 13 + 1 }, 'amount_too_large'],
    ['an unknown currency', { currency: 'ABC' }, 'invalid_field'],
    ['a foreign currency with no conversion', { currency: 'EUR' }, 'missing_field'],
    ['an account amount that differs in one currency', { accountAmountMinor: 1 }, 'invalid_field'],
    ['no date', { date: undefined }, 'missing_field'],
    ['an unknown account', { accountId: randomUUID() }, 'invalid_reference'],
    ['an income category', { categoryId: BUILT_IN_CATEGORY_IDS.salary }, 'category_type_mismatch'],
    ['a transfer to nowhere', { type: 'transfer' }, 'missing_field'],
  ])('is rejected for a transaction with %s', async (_name, fields, code) => {
    const rejected = await device.push(buildExpense(user, fields));

    expect(rejected).toEqual([{ sequence: 1, code, currentRow: null }]);
  });

  it.each<[string, UnsentChange, string]>([
    ['an unknown table', buildUpsert('users', {}), 'unknown_table'],
    ['an inherited property as its table', buildUpsert('constructor', {}), 'unknown_table'],
    ['a malformed id', buildUpsert('people', { name: 'Sam' }, 'sam'), 'invalid_id'],
    ['an unknown action', { ...buildUpsert('people', {}), action: 'merge' }, 'invalid_action'],
    ['a blank name', buildUpsert('people', { name: ' ' }), 'invalid_field'],
    ['a second settings row', buildUpsert('settings', { locale: 'fr' }), 'invalid_id'],
    ['a message', buildUpsert('messages', { text: 'Hello' }), 'read_only'],
    ['a memory note', buildUpsert('memoryNotes', { text: 'Runs daily' }), 'read_only'],
    ['a built-in category', buildDelete('categories', BUILT_IN_CATEGORY_IDS.rent), 'read_only'],
    [
      'a third category level',
      buildUpsert('categories', { name: 'Espresso', parentId: BUILT_IN_CATEGORY_IDS.coffee }),
      'invalid_reference',
    ],
    [
      'a mood above 5',
      buildUpsert('entries', { kind: 'mood', title: 'Great', date: '2027-03-17', quantity: 6 }),
      'invalid_field',
    ],
  ])('is rejected for %s', async (_name, change, code) => {
    expect(await device.push(change)).toEqual([{ sequence: 1, code, currentRow: null }]);
  });

  it('is rejected for a transfer to the same account', async () => {
    const transfer = buildExpense(user, { type: 'transfer', toAccountId: user.defaultAccountId });

    expect(await device.push(transfer)).toMatchObject([{ code: 'same_account_transfer' }]);
  });

  it.each(['Mars/Olympus', 'IST'])('is rejected for the time zone %s', async (timeZone) => {
    const change = buildUpsert('settings', { timeZone }, user.id);

    expect(await device.push(change)).toMatchObject([{ code: 'invalid_field' }]);
  });

  it('leaves the rest of its batch to apply', async () => {
    await device.push(
      buildExpense(user),
      buildExpense(user, { date: 'today' }),
      buildExpense(user),
    );

    expect(await listRecords(user, 'transactions')).toHaveLength(2);
  });

  it("is answered with the server's current row", async () => {
    const { id } = await createTransaction(user, { amountMinor: 600 });

    const rejected = await device.push(buildUpsert('transactions', { amountMinor: -1 }, id));

    expect(rejected).toMatchObject([{ currentRow: { amountMinor: 600 } }]);
  });
});

describe('an account with transactions', () => {
  it('cannot be deleted', async () => {
    const cash = await createAccount(user);
    await createTransaction(user, { type: 'transfer', toAccountId: cash.id });

    expect(await device.push(buildDelete('accounts', cash.id))).toMatchObject([
      { code: 'account_in_use' },
    ]);
  });

  it('cannot change currency, even when the transaction is in the same batch', async () => {
    const rejected = await device.push(
      buildExpense(user),
      buildUpsert('accounts', { currency: 'EUR' }, user.defaultAccountId),
    );

    expect(rejected).toMatchObject([{ sequence: 2, code: 'account_in_use' }]);
  });

  it('can be deleted after its transactions in the same batch', async () => {
    const { id } = await createTransaction(user);

    await device.push(
      buildDelete('transactions', id),
      buildDelete('accounts', user.defaultAccountId),
    );

    expect(await listRecords(user, 'accounts')).toEqual([]);
  });
});
