import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { addDays } from '../../src/common/dates.js';
import { DAY_MS } from '../../src/common/durations.js';
import type { Tip } from '../../src/insights/insights.dto.js';
import { getInsights } from '../support/insights.js';
import {
  createAccount,
  createEntry,
  createRecord,
  createRecurringPayment,
  createTransaction,
} from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { TEST_START_INSTANT } from '../support/test-clock.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createTestApplication();
const { clock } = application;
const RUN = { kind: 'activity', activityKey: 'run', unit: 'km' } as const;

async function getTip(user: TestUser): Promise<Tip> {
  return (await getInsights(user)).tip;
}

async function createBudget(
  user: TestUser,
  spentMinor: number,
  categoryId = BUILT_IN_CATEGORY_IDS.other_expense,
) {
  const budget = { amountMinor: 100_000, currency: 'USD', effectiveMonth: '2027-03' };
  await createRecord(user, 'budgets', budget);
  await createTransaction(user, { amountMinor: spentMinor, categoryId });
}

async function createRunningGoal(user: TestUser, quantity: number) {
  const goal = { title: 'Run 20 km', metric: 'distance', target: 20, period: 'week' } as const;
  await createRecord(user, 'goals', { ...goal, activityKey: 'run' });
  await createEntry(user, { ...RUN, quantity });
}

async function createSpendingLimit(user: TestUser) {
  const goal = { title: 'Spend less', metric: 'amount', target: 10_000, period: 'month' } as const;
  await createRecord(user, 'goals', { ...goal, direction: 'at_most', currency: 'USD' });
  await createTransaction(user, { amountMinor: 9000 });
}

async function createUnseenFriend(user: TestUser, remindersMuted = false) {
  const { id } = await createRecord(user, 'people', { name: 'Sam', remindersMuted });
  await createEntry(user, { kind: 'social', date: '2027-02-05', personIds: [id] });
  return id;
}

async function createSpendingChange(user: TestUser, amountMinor: number) {
  await createTransaction(user, { date: '2027-02-01', amountMinor: 4000 });
  await createTransaction(user, { amountMinor });
}

async function createEntries(user: TestUser, daysAgo: number[], values = {}) {
  for (const dayCount of daysAgo) {
    await createEntry(user, { ...values, date: addDays('2027-03-17', -dayCount) });
  }
}

function createShortNights(user: TestUser) {
  return createEntries(user, [0, 2, 4], { kind: 'health', unit: 'min', quantity: 330 });
}

const CASES: [text: string, screen: string, arrange: (user: TestUser) => Promise<unknown>][] = [
  [
    'Rent ($900.00) is due on March 19',
    'recurring',
    (user) => createRecurringPayment(user, { nextDate: '2027-03-19' }),
  ],
  ['$50.00 over this month’s budget', 'budget', (user) => createBudget(user, 105_000)],
  ['85% of your budget. Keep to $10.00 a day', 'budget', (user) => createBudget(user, 85_000)],
  ['on track: $750.00 left, or $50.00 a day', 'budget', (user) => createBudget(user, 25_000)],
  [
    'on track: $150.00 left',
    'budget',
    (user) => createBudget(user, 85_000, BUILT_IN_CATEGORY_IDS.rent),
  ],
  [
    '$60.00 in the last 30 days, up from $40.00',
    'stats',
    (user) => createSpendingChange(user, 6000),
  ],
  ['fell to $10.00 in the last 30 days', 'stats', (user) => createSpendingChange(user, 1000)],
  ['within reach this week: 8 km to go', 'goal', (user) => createRunningGoal(user, 12)],
  ['You reached “Run 20 km” this week, with 21 km', 'goal', (user) => createRunningGoal(user, 21)],
  ['close to its limit this month, with $10.00 left', 'goal', createSpendingLimit],
  ['You last saw Sam 40 days ago', 'person', createUnseenFriend],
  [
    '3 days in a row, and you have never done better',
    'goals',
    (user) => createEntries(user, [0, 1, 2]),
  ],
  ['Your best is 4', 'goals', (user) => createEntries(user, [0, 1, 2, 4, 5, 6, 7])],
  [
    'Running was last in your journal on March 5',
    'chat',
    (user) => createEntries(user, [12, 14, 16, 18], RUN),
  ],
  ['average 5.5 hours', 'timeline', createShortNights],
  [
    'habit you told me about: “Swims”',
    'memory',
    (user) => createRecord(user, 'memoryNotes', { group: 'habit', text: 'Swims' }),
  ],
  [
    'You told me: “Learn Greek”',
    'memory',
    (user) => createRecord(user, 'memoryNotes', { group: 'goal', text: 'Learn Greek' }),
  ],
];

afterEach(() => clock.set(TEST_START_INSTANT));
afterAll(() => application.close());

describe('the daily tip', () => {
  it.each(CASES)('says "%s" and opens %s', async (text, screen, arrange) => {
    const user = await createTestUser(application, { shareHealthWithAI: true });
    await arrange(user);

    const tip = await getTip(user);

    expect(tip).toMatchObject({ text: expect.stringContaining(text), target: { screen } });
  });

  it('shows a new user how to log a day', async () => {
    const user = await createTestUser(application);

    expect(await getTip(user)).toMatchObject({ kind: 'logDay', target: { screen: 'chat' } });
  });

  it("is worded in the user's language", async () => {
    const user = await createTestUser(application, { locale: 'tr' });
    await createUnseenFriend(user);

    expect((await getTip(user)).text).toContain('Sam ile en son 40 gün önce');
  });

  it('never names a muted friend', async () => {
    const user = await createTestUser(application);
    await createUnseenFriend(user, true);

    expect((await getTip(user)).kind).toBe('logDay');
  });

  it('says nothing of a budget whose spending includes an amount with no rate', async () => {
    const user = await createTestUser(application);
    const { id: accountId } = await createAccount(user, { currency: 'MAD' });
    await createTransaction(user, { accountId, currency: 'MAD', amountMinor: 2_000_000 });
    await createBudget(user, 25_000);

    expect((await getTip(user)).kind).toBe('logDay');
  });

  it('leaves out sleep unless health data is shared', async () => {
    const user = await createTestUser(application, { shareHealthWithAI: false });
    await createShortNights(user);

    expect((await getTip(user)).kind).toBe('logDay');
  });

  it('stays the same until local midnight, although a more urgent tip arises', async () => {
    const user = await createTestUser(application, { timeZone: 'America/New_York' });
    const morningTip = await getTip(user);
    await createBudget(user, 105_000);

    clock.set('2027-03-18T03:59:00Z');

    expect(await getTip(user)).toEqual(morningTip);
  });

  it('is replaced once it has become untrue', async () => {
    const user = await createTestUser(application);
    const personId = await createUnseenFriend(user);
    await getTip(user);

    await createEntry(user, { kind: 'social', personIds: [personId] });

    expect((await getTip(user)).kind).not.toBe('friendNotSeen');
  });

  it('repeats no kind within a week, even with a single personal tip', async () => {
    const user = await createTestUser(application);
    await createUnseenFriend(user);

    const kinds: string[] = [];
    while (kinds.length < 24) {
      kinds.push((await getTip(user)).kind);
      clock.advance(DAY_MS);
    }

    const repeatedKinds = kinds.filter((kind, index) =>
      kinds.slice(index + 1, index + 8).includes(kind),
    );
    expect(repeatedKinds).toEqual([]);
  });
});
