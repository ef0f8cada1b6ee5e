import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import {
  createAccount,
  createEntry,
  createRecord,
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

const { groceries, other_expense: otherExpense, salary } = BUILT_IN_CATEGORY_IDS;

describe('deleting a category', () => {
  let categoryId: string;

  beforeEach(async () => {
    ({ id: categoryId } = await createRecord(user, 'categories', {
      name: 'Market',
      type: 'expense',
    }));
  });

  it('sends every reference to other devices with the replacement', async () => {
    await createTransaction(user, { categoryId });
    await createRecurringPayment(user, { categoryId });
    await createRecord(user, 'categoryRules', { pattern: 'market', categoryId });
    await createRecord(user, 'budgets', {
      amountMinor: 100,
      currency: 'USD',
      effectiveMonth: '2027-03',
      categoryId,
    });
    await createRecord(user, 'goals', {
      title: 'Spend less',
      metric: 'amount',
      target: 100,
      period: 'week',
      categoryId,
    });
    await createRecord(user, 'categories', {
      name: 'Fruit',
      type: 'expense',
      parentId: categoryId,
    });
    const { cursor } = await device.pull();

    await device.push(buildDelete('categories', categoryId, { replacedById: groceries }));

    const { changes } = await device.pull(cursor);
    const edits = changes.filter(({ deleted }) => !deleted);
    expect(edits).toHaveLength(6);
    expect(edits.every(({ fields }) => Object.values(fields).includes(groceries))).toBe(true);
  });

  it('moves its records to Other when no replacement is given', async () => {
    await createTransaction(user, { categoryId });

    await device.push(buildDelete('categories', categoryId));

    expect(await listRecords(user, 'transactions')).toMatchObject([{ categoryId: otherExpense }]);
  });

  it('moves a record from earlier in the same batch', async () => {
    await device.push(
      buildExpense(user, { categoryId }),
      buildDelete('categories', categoryId, { replacedById: groceries }),
    );

    expect(await listRecords(user, 'transactions')).toMatchObject([{ categoryId: groceries }]);
  });

  it('redirects a late reference through a chain of replacements', async () => {
    const second = await createRecord(user, 'categories', { name: 'Food', type: 'expense' });
    await device.push(buildDelete('categories', categoryId, { replacedById: second.id }));
    await device.push(buildDelete('categories', second.id, { replacedById: groceries }));

    await new TestDevice(user).push(buildExpense(user, { categoryId }));

    expect(await listRecords(user, 'transactions')).toMatchObject([{ categoryId: groceries }]);
  });

  it('moves its own subcategory to the top level when that replaces it', async () => {
    const child = await createRecord(user, 'categories', {
      name: 'Fruit',
      type: 'expense',
      parentId: categoryId,
    });

    await device.push(buildDelete('categories', categoryId, { replacedById: child.id }));

    expect(await listRecords(user, 'categories')).toMatchObject([{ id: child.id, parentId: null }]);
  });

  it('is rejected for a replacement of the other type', async () => {
    const rejected = await device.push(
      buildDelete('categories', categoryId, { replacedById: salary }),
    );

    expect(rejected).toMatchObject([{ code: 'category_type_mismatch' }]);
  });
});

describe('merging a person into another', () => {
  let samId: string;
  let samuelId: string;

  beforeEach(async () => {
    ({ id: samId } = await createRecord(user, 'people', { name: 'Sam' }));
    ({ id: samuelId } = await createRecord(user, 'people', { name: 'Samuel' }));
  });

  it('lists the remaining person once in an entry that had both', async () => {
    await createEntry(user, { personIds: [samId, samuelId] });

    await device.push(buildDelete('people', samId, { replacedById: samuelId }));

    expect(await listRecords(user, 'entries')).toMatchObject([{ personIds: [samuelId] }]);
  });

  it('keeps one person when two devices merge in opposite directions', async () => {
    await device.push(buildDelete('people', samId, { replacedById: samuelId }));

    await new TestDevice(user).push(buildDelete('people', samuelId, { replacedById: samId }));

    expect(await listRecords(user, 'people')).toMatchObject([{ id: samuelId }]);
  });

  it('drops a late reference once the remaining person is deleted too', async () => {
    await device.push(buildDelete('people', samId, { replacedById: samuelId }));
    await device.push(buildDelete('people', samuelId));

    await device.push(
      buildUpsert('entries', {
        kind: 'social',
        title: 'Tea',
        date: '2027-03-17',
        personIds: [samId],
      }),
    );

    expect(await listRecords(user, 'entries')).toMatchObject([{ personIds: [] }]);
  });
});

describe('deleting another row', () => {
  it('keeps the transactions of a recurring payment', async () => {
    const payment = await createRecurringPayment(user);
    await createTransaction(user, { recurringId: payment.id });

    await device.push(buildDelete('recurringPayments', payment.id));

    expect(await listRecords(user, 'transactions')).toMatchObject([{ recurringId: null }]);
  });

  it('clears a late reference to an entry', async () => {
    const entry = await createEntry(user);
    await device.push(buildDelete('entries', entry.id));

    await new TestDevice(user).push(buildExpense(user, { entryId: entry.id }));

    expect(await listRecords(user, 'transactions')).toMatchObject([{ entryId: null }]);
  });

  it('clears the default account', async () => {
    await device.push(buildDelete('accounts', user.defaultAccountId));

    expect(await listRecords(user, 'settings')).toMatchObject([{ defaultAccountId: null }]);
  });

  it('rejects a late transaction on a deleted account', async () => {
    const cash = await createAccount(user);
    await device.push(buildDelete('accounts', cash.id));

    const rejected = await new TestDevice(user).push(buildExpense(user, { accountId: cash.id }));

    expect(rejected).toMatchObject([{ code: 'invalid_reference' }]);
  });

  it('works for a memory note, which a client cannot edit', async () => {
    const note = await createRecord(user, 'memoryNotes', { group: 'habit', text: 'Swims' });

    await device.push(buildDelete('memoryNotes', note.id));

    expect(await listRecords(user, 'memoryNotes')).toEqual([]);
  });
});
