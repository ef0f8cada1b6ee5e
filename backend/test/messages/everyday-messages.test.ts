import { afterAll, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { sendMessage } from '../support/messages.js';
import { createAccount, createRecord, createTransaction, listRecords } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser } from '../support/test-user.js';

const application = await createTestApplication();
afterAll(() => application.close());

describe('POST /messages with the built-in interpreter', () => {
  it('explains an amount with too many decimals, and does not save it rounded', async () => {
    const user = await createTestUser(application, { mainCurrency: 'JPY' });

    const { reply } = await sendMessage(user, 'sushi 780.5 yen');

    expect(reply.text).toContain('more decimals than its currency allows');
    expect(await listRecords(user, 'transactions')).toEqual([]);
  });

  it('turns one sentence into an activity, a meeting and an expense', async () => {
    const user = await createTestUser(application);

    const { reply } = await sendMessage(user, 'Ran 5 km, coffee with Sam was $6');

    const [sam] = await listRecords(user, 'people');
    expect(reply.recordIds).toHaveLength(3);
    expect(sam?.name).toBe('Sam');
    expect(await listRecords(user, 'entries')).toMatchObject([
      { kind: 'activity', quantity: 5, unit: 'km' },
      { kind: 'social', personIds: [sam?.id] },
    ]);
    expect(await listRecords(user, 'transactions')).toMatchObject([
      {
        type: 'expense',
        amountMinor: 600,
        currency: 'USD',
        categoryId: BUILT_IN_CATEGORY_IDS.coffee,
      },
    ]);
  });

  it('answers a question with the total of the stored expenses', async () => {
    const user = await createTestUser(application);
    for (const amountMinor of [2150, 1450, 600]) {
      await createTransaction(user, { amountMinor, categoryId: BUILT_IN_CATEGORY_IDS.restaurant });
    }

    const { reply } = await sendMessage(user, 'How much on eating out this month?');

    expect(reply.text).toContain('$42.00');
  });

  it('links a lower-case Turkish name to the existing person', async () => {
    const user = await createTestUser(application, { locale: 'tr', mainCurrency: 'TRY' });
    const irem = await createRecord(user, 'people', { name: 'İrem' });

    await sendMessage(user, 'irem ile kahve');

    expect(await listRecords(user, 'entries')).toMatchObject([{ personIds: [irem.id] }]);
  });

  it('saves a cash withdrawal as one transfer', async () => {
    const user = await createTestUser(application);
    const cash = await createAccount(user);

    await sendMessage(user, 'Took 60 out of the bank in cash');

    expect(await listRecords(user, 'transactions')).toMatchObject([
      {
        type: 'transfer',
        amountMinor: 6000,
        accountId: user.defaultAccountId,
        toAccountId: cash.id,
        categoryId: null,
      },
    ]);
  });

  it('resolves a relative date against the time of writing after a late retry', async () => {
    const user = await createTestUser(application, {
      locale: 'fr',
      mainCurrency: 'EUR',
      timeZone: 'Europe/Paris',
    });

    await sendMessage(user, 'hier, cinéma 11 €', { sentAt: '2027-02-28T20:00:00+01:00' });

    expect(await listRecords(user, 'transactions')).toMatchObject([{ date: '2027-02-27' }]);
  });

  it('corrects the amount of the previous message', async () => {
    const user = await createTestUser(application);
    const { reply } = await sendMessage(user, 'taxi 6');

    await sendMessage(user, 'actually it was 8', { previousMessageId: reply.id });

    expect(await listRecords(user, 'transactions')).toMatchObject([{ amountMinor: 800 }]);
  });

  it('stores no card number in any row', async () => {
    const user = await createTestUser(application);

    const { changes } = await sendMessage(user, 'my card number is 4111 1111 1111 1111');

    expect(JSON.stringify(changes)).not.toContain('4111 1111');
    expect(await listRecords(user, 'memoryNotes')).toEqual([]);
  });
});
