import { afterAll, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { getMonthlyReport } from '../support/insights.js';
import { sendMessage } from '../support/messages.js';
import {
  createAccount,
  createEntry,
  createRates,
  createRecord,
  createTransaction,
} from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser } from '../support/test-user.js';

const application = await createTestApplication();
const { coffee, eating_out: eatingOut, groceries } = BUILT_IN_CATEGORY_IDS;
const date = '2027-02-10';

afterAll(() => application.close());

describe('GET /reports/monthly', () => {
  it("states the same total as the chat's answer for that month", async () => {
    const user = await createTestUser(application, { mainCurrency: 'EUR' });
    const { id: accountId } = await createAccount(user, { currency: 'GBP' });
    await createRates(application, [{ currency: 'GBP', date: '2027-01-01', perEur: '0.85' }]);
    await createTransaction(user, { date: '2027-02-01', amountMinor: 4200 });
    await createTransaction(user, {
      date: '2027-02-28',
      amountMinor: 999,
      currency: 'GBP',
      accountId,
    });
    await createTransaction(user, { date: '2027-03-01', amountMinor: 7000 });

    const { cards } = await getMonthlyReport(user, '2027-02');
    const { reply } = await sendMessage(user, 'How much did I spend last month?');

    expect(cards.spending.spentMinor).toBe(5375);
    expect(reply.details.answerCards[0]?.figure).toMatchObject({ amountMinor: 5375 });
  });

  it('does not count a transfer as spending', async () => {
    const user = await createTestUser(application);
    const card = await createAccount(user, { kind: 'card' });
    await createTransaction(user, { date, amountMinor: 8000, accountId: card.id });
    await createTransaction(user, {
      date,
      amountMinor: 8000,
      type: 'transfer',
      toAccountId: card.id,
    });

    const { cards } = await getMonthlyReport(user, '2027-02');

    expect(cards.spending.spentMinor).toBe(8000);
  });

  it('ranks categories with their subcategories included', async () => {
    const user = await createTestUser(application);
    await createTransaction(user, { date, amountMinor: 500, categoryId: groceries });
    await createTransaction(user, { date, amountMinor: 400, categoryId: eatingOut });
    await createTransaction(user, { date, amountMinor: 300, categoryId: coffee });

    const { cards } = await getMonthlyReport(user, '2027-02');

    expect(cards.spending.topCategories).toEqual([
      { categoryId: eatingOut, amountMinor: 700 },
      { categoryId: groceries, amountMinor: 500 },
    ]);
  });

  it('uses the budget that applied in that month', async () => {
    const user = await createTestUser(application);
    const currency = 'USD';
    await createRecord(user, 'budgets', { amountMinor: 5000, currency, effectiveMonth: '2027-01' });
    await createRecord(user, 'budgets', { amountMinor: 9000, currency, effectiveMonth: '2027-03' });
    await createTransaction(user, { date, amountMinor: 6000 });

    const { cards } = await getMonthlyReport(user, '2027-02');

    expect(cards.spending.budget).toEqual({ remainingMinor: -1000, currency });
  });

  it('compares the month in progress with as many days of the month before', async () => {
    const user = await createTestUser(application);
    await createTransaction(user, { date: '2027-02-17', amountMinor: 100 });
    await createTransaction(user, { date: '2027-02-18', amountMinor: 900 });

    const { cards } = await getMonthlyReport(user, '2027-03');

    expect(cards.spending.previousSpentMinor).toBe(100);
  });

  it('gives a free user the spending card alone', async () => {
    const user = await createTestUser(application);

    const { cards } = await getMonthlyReport(user, '2027-02');

    expect(Object.keys(cards)).toEqual(['spending']);
  });

  it('ranks places by visits, although location is not shared with the assistant', async () => {
    const user = await createTestUser(application, { tier: 'pro', shareLocationWithAI: false });
    const park = await createRecord(user, 'places', { label: 'Park' });
    const office = await createRecord(user, 'places', { label: 'Office' });
    for (const { id } of [park, office, office]) {
      await createEntry(user, { date, placeId: id });
    }

    const { cards } = await getMonthlyReport(user, '2027-02');

    expect(cards.places?.topItems).toEqual([
      { id: office.id, name: 'Office', entryCount: 2 },
      { id: park.id, name: 'Park', entryCount: 1 },
    ]);
  });

  it('counts each person once', async () => {
    const user = await createTestUser(application, { tier: 'pro' });
    const sam = await createRecord(user, 'people', { name: 'Sam' });
    const maya = await createRecord(user, 'people', { name: 'Maya' });
    await createEntry(user, { date, kind: 'social', personIds: [sam.id, maya.id] });
    await createEntry(user, { date, kind: 'social', personIds: [sam.id] });

    const { cards } = await getMonthlyReport(user, '2027-02');

    expect(cards.people?.itemCount).toBe(2);
  });

  it('selects the most active day by activity minutes, then by entries', async () => {
    const user = await createTestUser(application, { tier: 'pro' });
    const activity = { kind: 'activity', unit: 'min', quantity: 60 } as const;
    await createEntry(user, { ...activity, date: '2027-02-01' });
    await createEntry(user, { date: '2027-02-01' });
    await createEntry(user, { ...activity, date: '2027-02-02' });
    for (const quantity of [480, 30, 20]) {
      await createEntry(user, { kind: 'health', unit: 'min', quantity, date: '2027-02-03' });
    }

    const { cards } = await getMonthlyReport(user, '2027-02');

    expect(cards.mostActiveDay?.day).toMatchObject({ date: '2027-02-01', activeMinutes: 60 });
  });

  it("ignores another user's records", async () => {
    const user = await createTestUser(application);
    await createTransaction(await createTestUser(application), { date });

    const { cards } = await getMonthlyReport(user, '2027-02');

    expect(cards.spending.spentMinor).toBe(0);
  });

  it.each(['2027-04', '2027-13', 'February', ''])('refuses the month "%s"', async (month) => {
    const user = await createTestUser(application);

    const response = await user.api.get('/reports/monthly').query({ month });

    expect(response.body.code).toBe('invalid_request');
  });
});
