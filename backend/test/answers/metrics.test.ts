import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { Query } from '../../src/assistant/query.js';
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
import { answerQuery, FEBRUARY, MARCH, MARCH_SPENDING } from './answer-query.js';

const { salary } = BUILT_IN_CATEGORY_IDS;

const application = await createTestApplication();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

describe('single records and rankings', () => {
  it('ranks the largest expense by its converted amount', async () => {
    const account = await createAccount(user, { currency: 'JPY' });
    await createRates(application, [
      { currency: 'JPY', date: '2027-01-04', perEur: '165' },
      { currency: 'USD', date: '2027-01-04', perEur: '1.10' },
    ]);
    await createTransaction(user, { amountMinor: 3000, currency: 'JPY', accountId: account.id });
    await createTransaction(user, { amountMinor: 2500, note: 'Lamp' });

    const { text } = await answerQuery(user, { ...MARCH_SPENDING, metric: 'largest' });

    expect(text).toBe('This month, your biggest expense was $25.00. It was “Lamp”, on March 17.');
  });

  it('takes no future entry for the last time', async () => {
    await createEntry(user, { kind: 'activity', activityKey: 'swim', date: '2027-03-12' });
    await createEntry(user, { kind: 'activity', activityKey: 'swim', date: '2027-03-20' });

    const { text } = await answerQuery(user, {
      metric: 'last_time',
      subject: 'entry',
      activityKey: 'swim',
    });

    expect(text).toBe('The last time you swam was on March 12, 2027 (5 days ago).');
  });

  it('finds an activity that has a title but no key', async () => {
    await createEntry(user, { kind: 'activity', title: 'Morning run', quantity: 5, unit: 'km' });

    const { text } = await answerQuery(user, {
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

    const { card } = await answerQuery(user, {
      metric: 'top',
      subject: 'entry',
      groupBy: 'person',
    });

    expect(card).toMatchObject({ figure: { name: 'Maya' }, caption: '2 times' });
  });
});

describe('standing figures', () => {
  it('states the total balance', async () => {
    await createAccount(user, { openingBalanceMinor: 5000 });
    await createTransaction(user, { amountMinor: 1200 });

    expect((await answerQuery(user, { metric: 'balance', subject: 'expense' })).text).toMatch(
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

    expect((await answerQuery(user, { metric: 'budget_left', subject: 'expense' })).text).toMatch(
      /^You’re \$5.00 over budget this month/,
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

    const { card } = await answerQuery(user, {
      metric: 'budget_left',
      subject: 'expense',
      period: FEBRUARY,
    });

    expect(card?.figure).toMatchObject({ amountMinor: 1000 });
  });

  it('subtracts spending from income', async () => {
    await createTransaction(user, { type: 'income', amountMinor: 9000, categoryId: salary });
    await createTransaction(user, { amountMinor: 2500 });

    expect((await answerQuery(user, { ...MARCH_SPENDING, metric: 'net' })).text).toMatch(
      /^You saved \$65.00 this month/,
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

    const { text } = await answerQuery(user, { metric: 'goal_progress', subject: 'entry' });

    expect(text).toBe('You’re at 12 km of 20 km for “Running” this week. 8 km to go.');
  });
});

describe('share flags', () => {
  it.each<[string, Partial<Query>]>([
    ['health', { measure: 'sleep' }],
    ['location', { metric: 'top', groupBy: 'place' }],
  ])('names the %s switch and counts no question while it is off', async (name, fields) => {
    const answer = await answerQuery(user, { metric: 'total', subject: 'entry', ...fields });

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

    const { text } = await answerQuery(user, { metric: 'list', subject: 'entry', period: MARCH });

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

    const { text } = await answerQuery(sharingUser, {
      metric: 'total',
      subject: 'entry',
      measure: 'steps',
      period: MARCH,
    });

    expect(text).toBe('You walked 9,200 steps this month.');
  });
});

describe('languages', () => {
  it.each([
    ['fr', MARCH, 'Vous avez couru 5,5 km ce mois-ci.'],
    ['tr', MARCH, 'Bu ay 5,5 km koştun.'],
    ['fr', { from: '2027-03-01', to: '2027-03-20' }, 'Vous avez couru 5,5 km du 1er au 20 mars.'],
    ['tr', { from: '2027-03-01', to: '2027-03-20' }, '5,5 km koştun (1–20 Mart arasında).'],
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

      const { text } = await answerQuery(runner, {
        metric: 'total',
        subject: 'entry',
        activityKey: 'run',
        period,
      });

      expect(text).toBe(expected);
    },
  );
});
