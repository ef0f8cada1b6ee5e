import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { answerCardSchema } from '../../src/answers/answer-card.dto.js';
import type { Answer } from '../../src/answers/answer.js';
import { AnswersService } from '../../src/answers/answers.service.js';
import type { Query } from '../../src/assistant/query.js';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import {
  createAccount,
  createEntry,
  createRates,
  createRecord,
  createTransaction,
  getToday,
} from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

// The test clock is at Wednesday 2027-03-17.
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' };
const MARCH_SPENDING: Query = { metric: 'total', subject: 'expense', period: MARCH };
const { coffee, groceries, rent, salary } = BUILT_IN_CATEGORY_IDS;

const application = await createTestApplication();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

async function answerQuery(query: Query, asker = user): Promise<Answer> {
  const answer = await application.nest
    .get(AnswersService)
    .answerQuery(application.database, asker.id, query, { ...asker, today: getToday(asker) });
  return { ...answer, card: answerCardSchema.nullable().parse(answer.card) };
}

describe('totals', () => {
  it('lists the source records on the card', async () => {
    const { id } = await createTransaction(user);

    const { card } = await answerQuery(MARCH_SPENDING);

    expect(card?.sources).toEqual({ recordType: 'expense', recordCount: 1, recordIds: [id] });
  });

  it('draws a bar for each day', async () => {
    await createTransaction(user, { amountMinor: 2150, date: '2027-03-04' });
    await createTransaction(user, { amountMinor: 600, date: '2027-03-16' });

    const { card } = await answerQuery(MARCH_SPENDING);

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

    const { card } = await answerQuery({ ...MARCH_SPENDING, category: 'groceries' });

    expect(card?.caption).toBe('$78.00 left of $120.00');
  });

  it('says plainly that nothing was spent', async () => {
    const { text } = await answerQuery({ ...MARCH_SPENDING, category: 'rent' });

    expect(text).toBe('You spent $0.00 on rent this month. Nothing is recorded for that.');
  });

  it("leaves out another user's records", async () => {
    await createTransaction(await createTestUser(application));

    expect((await answerQuery(MARCH_SPENDING)).card?.figure).toMatchObject({ amountMinor: 0 });
  });

  it('does not count a card repayment as spending', async () => {
    const card = await createAccount(user, { kind: 'card' });
    await createTransaction(user, { amountMinor: 8000, accountId: card.id });
    await createTransaction(user, { type: 'transfer', amountMinor: 8000, toAccountId: card.id });

    expect((await answerQuery(MARCH_SPENDING)).text).toBe('You spent $80.00 this month.');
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

    const { text } = await answerQuery(
      { ...MARCH_SPENDING, period: { from: '2027-01-01', to: '2027-01-31' } },
      euroUser,
    );

    expect(text).toBe('You spent €50.00 in January.');
  });

  it('says that an amount with no rate is left out', async () => {
    const account = await createAccount(user, { currency: 'MAD' });
    await createTransaction(user, { currency: 'MAD', accountId: account.id });

    expect((await answerQuery(MARCH_SPENDING)).text).toContain('One amount has no exchange rate');
  });

  it('divides a daily average by the days that have elapsed', async () => {
    await createTransaction(user, { amountMinor: 3400 });

    const { text } = await answerQuery({ ...MARCH_SPENDING, metric: 'average', averagePer: 'day' });

    expect(text).toBe('You spent $2.00 a day on average this month.');
  });

  it('compares two periods', async () => {
    await createTransaction(user, { amountMinor: 3000 });
    await createTransaction(user, { amountMinor: 5000, date: '2027-02-10' });

    const { text } = await answerQuery({ ...MARCH_SPENDING, comparisonPeriod: FEBRUARY });

    expect(text).toBe('You spent $30.00 this month. That is $20.00 less than last month ($50.00).');
  });

  it('sums the costs of the entries with a person', async () => {
    const person = await createRecord(user, 'people', { name: 'İrem' });
    const entry = await createEntry(user, { kind: 'social', personIds: [person.id] });
    await createTransaction(user, { amountMinor: 600, entryId: entry.id });
    await createTransaction(user);

    expect((await answerQuery({ ...MARCH_SPENDING, person: 'irem' })).text).toBe(
      'You spent $6.00 with İrem this month.',
    );
  });

  it('adds a breakdown and a trend for Pro', async () => {
    const proUser = await createTestUser(application, { tier: 'pro' });
    await createTransaction(proUser, { amountMinor: 9000, categoryId: rent });
    await createTransaction(proUser, { amountMinor: 1000, categoryId: groceries });
    await createTransaction(proUser, { amountMinor: 4000, date: '2027-02-17' });
    await createTransaction(proUser, { amountMinor: 7000, date: '2027-02-18' });

    const { text } = await answerQuery(MARCH_SPENDING, proUser);

    expect(text).toContain(
      'Housing ($90.00) and Groceries ($10.00). That is $60.00 more than from February 1 to February 17 ($40.00).',
    );
  });

  it('refuses a date that does not exist', async () => {
    const answer = await answerQuery({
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

    const { card } = await answerQuery({ ...MARCH_SPENDING, searchText: 'köşe fırın' });

    expect(card?.figure).toMatchObject({ amountMinor: 700 });
  });

  it('states no figure when nothing matches', async () => {
    await createTransaction(user, { note: 'Bakery' });

    expect((await answerQuery({ ...MARCH_SPENDING, searchText: '.*' })).card).toBeNull();
  });

  it('says when it falls back to the category', async () => {
    await createTransaction(user, { amountMinor: 600, categoryId: coffee });

    const { text } = await answerQuery({
      ...MARCH_SPENDING,
      searchText: 'latte',
      category: 'coffee',
      hasSearchFallback: true,
    });

    expect(text).toMatch(/^You spent \$6.00 on coffee this month. No record mentions “latte”/);
  });
});

describe('single records and rankings', () => {
  it('ranks the largest expense by its converted amount', async () => {
    const account = await createAccount(user, { currency: 'JPY' });
    await createRates(application, [
      { currency: 'JPY', date: '2027-01-04', perEur: '165' },
      { currency: 'USD', date: '2027-01-04', perEur: '1.10' },
    ]);
    await createTransaction(user, { amountMinor: 3000, currency: 'JPY', accountId: account.id });
    await createTransaction(user, { amountMinor: 2500, note: 'Lamp' });

    const { text } = await answerQuery({ ...MARCH_SPENDING, metric: 'largest' });

    expect(text).toBe('Your largest expense was $25.00 this month. It was “Lamp”, on March 17.');
  });

  it('takes no future entry for the last time', async () => {
    await createEntry(user, { kind: 'activity', activityKey: 'swim', date: '2027-03-12' });
    await createEntry(user, { kind: 'activity', activityKey: 'swim', date: '2027-03-20' });

    const { text } = await answerQuery({
      metric: 'last_time',
      subject: 'entry',
      activityKey: 'swim',
    });

    expect(text).toBe('The last time you swam was on March 12, 2027 (5 days ago).');
  });

  it('finds an activity that has a title but no key', async () => {
    await createEntry(user, { kind: 'activity', title: 'Morning run', quantity: 5, unit: 'km' });

    const { text } = await answerQuery({
      metric: 'total',
      subject: 'entry',
      activityKey: 'run',
      period: MARCH,
    });

    expect(text).toBe('You ran 5 km this month.');
  });

  it('names the person seen most', async () => {
    const sam = await createRecord(user, 'people', { name: 'Sam' });
    const maya = await createRecord(user, 'people', { name: 'Maya' });
    await createEntry(user, { kind: 'social', personIds: [sam.id, maya.id] });
    await createEntry(user, { kind: 'social', personIds: [maya.id] });

    const { card } = await answerQuery({ metric: 'top', subject: 'entry', groupBy: 'person' });

    expect(card).toMatchObject({ figure: { name: 'Maya' }, caption: '2 times' });
  });
});

describe('standing figures', () => {
  it('states the total balance', async () => {
    await createAccount(user, { openingBalanceMinor: 5000 });
    await createTransaction(user, { amountMinor: 1200 });

    expect((await answerQuery({ metric: 'balance', subject: 'expense' })).text).toMatch(
      /^You have \$38.00 in total/,
    );
  });

  it('states by how much the budget is exceeded', async () => {
    await createRecord(user, 'budgets', {
      amountMinor: 1000,
      currency: 'USD',
      effectiveMonth: '2027-03',
    });
    await createTransaction(user, { amountMinor: 1500 });

    expect((await answerQuery({ metric: 'budget_left', subject: 'expense' })).text).toMatch(
      /^You are \$5.00 over your budget this month/,
    );
  });

  it('measures a past month against the budget of that month', async () => {
    await createRecord(user, 'budgets', {
      amountMinor: 1000,
      currency: 'USD',
      effectiveMonth: '2027-01',
    });
    await createRecord(user, 'budgets', {
      amountMinor: 9000,
      currency: 'USD',
      effectiveMonth: '2027-03',
    });

    const { card } = await answerQuery({
      metric: 'budget_left',
      subject: 'expense',
      period: FEBRUARY,
    });

    expect(card?.figure).toMatchObject({ amountMinor: 1000 });
  });

  it('subtracts spending from income', async () => {
    await createTransaction(user, { type: 'income', amountMinor: 9000, categoryId: salary });
    await createTransaction(user, { amountMinor: 2500 });

    expect((await answerQuery({ ...MARCH_SPENDING, metric: 'net' })).text).toMatch(
      /^You kept \$65.00 this month/,
    );
  });

  it('states the progress of a goal', async () => {
    await createRecord(user, 'goals', {
      title: 'Running',
      metric: 'distance',
      target: 20,
      period: 'week',
      activityKey: 'run',
    });
    await createEntry(user, { kind: 'activity', activityKey: 'run', quantity: 12, unit: 'km' });

    const { text } = await answerQuery({ metric: 'goal_progress', subject: 'entry' });

    expect(text).toBe('You are at 12 km against 20 km for “Running” this week. 8 km to go.');
  });
});

describe('share flags', () => {
  it.each<[string, Partial<Query>]>([
    ['health', { measure: 'sleep' }],
    ['location', { metric: 'top', groupBy: 'place' }],
  ])('names the %s switch and counts no question while it is off', async (name, fields) => {
    const answer = await answerQuery({ metric: 'total', subject: 'entry', ...fields });

    expect(answer).toEqual({
      text: expect.stringContaining(`“Share ${name}`),
      card: null,
      isCounted: false,
    });
  });

  it('lists no health entry and no place name while the switches are off', async () => {
    const place = await createRecord(user, 'places', { label: 'Café Luna' });
    await createEntry(user, { kind: 'health', title: 'Migraine' });
    await createEntry(user, { kind: 'meal', title: 'Lunch at Café Luna', placeId: place.id });

    const { text } = await answerQuery({ metric: 'list', subject: 'entry', period: MARCH });

    expect(text).toBe('You logged 1 entry this month.\n• Mar 17 · Meals');
  });

  it("counts a device's steps in place of the entry of that day", async () => {
    const sharingUser = await createTestUser(application, { shareHealthWithAI: true });
    await createEntry(sharingUser, { kind: 'health', quantity: 8000, unit: 'steps' });
    await createEntry(sharingUser, {
      kind: 'health',
      quantity: 1000,
      unit: 'steps',
      date: '2027-03-16',
    });
    await createRecord(sharingUser, 'healthSamples', { date: '2027-03-17', steps: 8200 });

    const { text } = await answerQuery(
      { metric: 'total', subject: 'entry', measure: 'steps', period: MARCH },
      sharingUser,
    );

    expect(text).toBe('You walked 9,200 steps this month.');
  });
});

describe('languages', () => {
  it.each([
    ['fr', MARCH, 'Vous avez couru 5,5 km ce mois-ci.'],
    ['tr', MARCH, 'Bu ay 5,5 km koştun.'],
    [
      'fr',
      { from: '2027-03-01', to: '2027-03-20' },
      'Vous avez couru 5,5 km du 1er mars au 20 mars.',
    ],
    ['tr', { from: '2027-03-01', to: '2027-03-20' }, '5,5 km koştun (1 Mart – 20 Mart arasında).'],
  ] as const)(
    'states the figure before any date in %s for %o',
    async (locale, period, expected) => {
      const runner = await createTestUser(application, { locale });
      await createEntry(runner, {
        kind: 'activity',
        activityKey: 'run',
        quantity: 5.5,
        unit: 'km',
      });

      const { text } = await answerQuery(
        { metric: 'total', subject: 'entry', activityKey: 'run', period },
        runner,
      );

      expect(text).toBe(expected);
    },
  );
});
