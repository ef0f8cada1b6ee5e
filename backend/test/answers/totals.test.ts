import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import {
  createAccount,
  createEntry,
  createRates,
  createRecord,
  createTransaction,
} from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';
import { answerQuery, FEBRUARY, MARCH_SPENDING } from './answer-query.js';

const { coffee, groceries, rent } = BUILT_IN_CATEGORY_IDS;

const application = await createTestApplication();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

describe('totals', () => {
  it('lists the source records on the card', async () => {
    const { id } = await createTransaction(user);

    const { card } = await answerQuery(user, MARCH_SPENDING);

    expect(card?.sources).toEqual({ recordType: 'expense', recordCount: 1, recordIds: [id] });
  });

  it('draws a bar for each day', async () => {
    await createTransaction(user, { amountMinor: 2150, date: '2027-03-04' });
    await createTransaction(user, { amountMinor: 600, date: '2027-03-16' });

    const { card } = await answerQuery(user, MARCH_SPENDING);

    expect(card?.bars).toEqual([
      { label: 'Mar 4', value: 2150, valueLabel: '$21.50' },
      { label: 'Mar 16', value: 600, valueLabel: '$6.00' },
    ]);
  });

  it("shows what is left of the category's budget", async () => {
    await createRecord(user, 'budgets', {
      amountMinor: 12_000,
      currency: 'USD',
      effectiveMonth: '2027-01',
      categoryId: groceries,
    });
    await createTransaction(user, { amountMinor: 4200, categoryId: groceries });

    const { card } = await answerQuery(user, { ...MARCH_SPENDING, category: 'groceries' });

    expect(card?.caption).toBe('$78.00 left of $120.00');
  });

  it('says plainly that nothing was spent', async () => {
    const { text } = await answerQuery(user, { ...MARCH_SPENDING, category: 'rent' });

    expect(text).toBe('You spent $0.00 on rent this month.');
  });

  it("leaves out another user's records", async () => {
    await createTransaction(await createTestUser(application));

    expect((await answerQuery(user, MARCH_SPENDING)).card?.figure).toMatchObject({
      amountMinor: 0,
    });
  });

  it('does not count a card repayment as spending', async () => {
    const card = await createAccount(user, { kind: 'card' });
    await createTransaction(user, { amountMinor: 8000, accountId: card.id });
    await createTransaction(user, { type: 'transfer', amountMinor: 8000, toAccountId: card.id });

    expect((await answerQuery(user, MARCH_SPENDING)).text).toBe('You spent $80.00 this month.');
  });

  it('keeps past spending at the rate of its date', async () => {
    const euroUser = await createTestUser(application, { mainCurrency: 'EUR' });
    const account = await createAccount(euroUser, { currency: 'TRY' });
    await createRates(application, [
      { currency: 'TRY', date: '2027-01-04', perEur: '40' },
      { currency: 'TRY', date: '2027-03-01', perEur: '50' },
    ]);
    await createTransaction(euroUser, {
      amountMinor: 200_000,
      currency: 'TRY',
      accountId: account.id,
      date: '2027-01-10',
    });

    const { text } = await answerQuery(euroUser, {
      ...MARCH_SPENDING,
      period: { from: '2027-01-01', to: '2027-01-31' },
    });

    expect(text).toBe('You spent €50.00 in January.');
  });

  it('says that an amount with no rate is left out', async () => {
    const account = await createAccount(user, { currency: 'MAD' });
    await createTransaction(user, { currency: 'MAD', accountId: account.id });

    expect((await answerQuery(user, MARCH_SPENDING)).text).toContain(
      'one amount with no exchange rate',
    );
  });

  it('divides a daily average by the days that have elapsed', async () => {
    await createTransaction(user, { amountMinor: 3400 });

    const { text } = await answerQuery(user, {
      ...MARCH_SPENDING,
      metric: 'average',
      averagePer: 'day',
    });

    expect(text).toBe('You spent $2.00 a day on average this month.');
  });

  it('compares two periods', async () => {
    await createTransaction(user, { amountMinor: 3000 });
    await createTransaction(user, { amountMinor: 5000, date: '2027-02-10' });

    const { text } = await answerQuery(user, { ...MARCH_SPENDING, comparisonPeriod: FEBRUARY });

    expect(text).toBe('You spent $30.00 this month. That’s $20.00 less than last month ($50.00).');
  });

  it('sums the costs of the entries with a person', async () => {
    const person = await createRecord(user, 'people', { name: 'İrem' });
    const entry = await createEntry(user, { kind: 'social', personIds: [person.id] });
    await createTransaction(user, { amountMinor: 600, entryId: entry.id });
    await createTransaction(user);

    expect((await answerQuery(user, { ...MARCH_SPENDING, person: 'irem' })).text).toBe(
      'You spent $6.00 with İrem this month.',
    );
  });

  it('adds a breakdown and a trend for Pro', async () => {
    const proUser = await createTestUser(application, { tier: 'pro' });
    await createTransaction(proUser, { amountMinor: 9000, categoryId: rent });
    await createTransaction(proUser, { amountMinor: 1000, categoryId: groceries });
    await createTransaction(proUser, { amountMinor: 4000, date: '2027-02-17' });
    await createTransaction(proUser, { amountMinor: 7000, date: '2027-02-18' });

    const { text } = await answerQuery(proUser, MARCH_SPENDING);

    expect(text).toContain(
      'That’s $60.00 more than at this point last month ($40.00). Mostly Housing ($90.00) and Groceries ($10.00).',
    );
  });

  it('refuses a date that does not exist', async () => {
    const answer = await answerQuery(user, {
      ...MARCH_SPENDING,
      period: { from: '2027-02-01', to: '2027-02-30' },
    });

    expect(answer).toMatchObject({ card: null, isCounted: false });
  });
});

describe('note search', () => {
  it('ignores letter case and accents', async () => {
    await createTransaction(user, { amountMinor: 700, note: 'KÖŞE FIRIN 12' });
    await createTransaction(user, { note: 'Kose fırıncı' });

    const { card } = await answerQuery(user, { ...MARCH_SPENDING, searchText: 'köşe fırın' });

    expect(card?.figure).toMatchObject({ amountMinor: 700 });
  });

  it('states no figure when nothing matches', async () => {
    await createTransaction(user, { note: 'Bakery' });

    expect((await answerQuery(user, { ...MARCH_SPENDING, searchText: '.*' })).card).toBeNull();
  });

  it('says when it falls back to the category', async () => {
    await createTransaction(user, { amountMinor: 600, categoryId: coffee });

    const { text } = await answerQuery(user, {
      ...MARCH_SPENDING,
      searchText: 'latte',
      category: 'coffee',
      hasSearchFallback: true,
    });

    expect(text).toMatch(/^You spent \$6.00 on coffee this month. Nothing mentions “latte”/);
  });
});
