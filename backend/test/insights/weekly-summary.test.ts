import { afterAll, describe, expect, it } from 'vitest';
import { addDays } from '../../src/common/dates.js';
import type { WeekPage } from '../../src/insights/insights.dto.js';
import { getInsights, getWeeklySummary } from '../support/insights.js';
import { sendMessage } from '../support/messages.js';
import { createAccount, createEntry, createTransaction } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser } from '../support/test-user.js';

const application = await createTestApplication();
const THIS_MONDAY = '2027-03-15';
const LAST_MONDAY = '2027-03-08';
const RUN = { kind: 'activity', activityKey: 'run', unit: 'km' } as const;

afterAll(() => application.close());

describe('GET /insights/weeks/:date', () => {
  it("states the same distance as the chat's answer for that week", async () => {
    const user = await createTestUser(application);
    await createEntry(user, { ...RUN, date: LAST_MONDAY, quantity: 5.1 });
    await createEntry(user, { ...RUN, date: '2027-03-14', quantity: 4.2 });
    await createEntry(user, { ...RUN, date: THIS_MONDAY, quantity: 10 });

    const { figures } = await getWeeklySummary(user, LAST_MONDAY);
    const { reply } = await sendMessage(user, 'How many km did I run last week?');

    expect(figures.distanceKm).toBe(9.3);
    expect(reply.details.answerCards[0]?.figure).toMatchObject({ value: 9.3 });
  });

  it('compares the week in progress with the same weekdays of the week before', async () => {
    const user = await createTestUser(application);
    await createTransaction(user, { date: '2027-03-10', amountMinor: 300 });
    await createTransaction(user, { date: '2027-03-11', amountMinor: 5000 });

    const { previousFigures } = await getWeeklySummary(user, THIS_MONDAY);

    expect(previousFigures.spentMinor).toBe(300);
  });

  it('compares a finished week with the whole week before', async () => {
    const user = await createTestUser(application);
    await createTransaction(user, { date: '2027-03-01', amountMinor: 300 });
    await createTransaction(user, { date: '2027-03-07', amountMinor: 5000 });

    const { previousFigures } = await getWeeklySummary(user, LAST_MONDAY);

    expect(previousFigures.spentMinor).toBe(5300);
  });

  it('lists spending from Monday to Sunday', async () => {
    const user = await createTestUser(application);
    await createTransaction(user, { date: '2027-03-09', amountMinor: 300 });
    await createTransaction(user, { date: '2027-03-14', amountMinor: 700 });

    const { spendingByDay } = await getWeeklySummary(user, '2027-03-12');

    expect(spendingByDay.map(({ amountMinor }) => amountMinor)).toEqual([0, 300, 0, 0, 0, 0, 700]);
  });

  it('counts the expenses that have no rate instead of summing them', async () => {
    const user = await createTestUser(application);
    const { id: accountId } = await createAccount(user, { currency: 'MAD' });
    await createTransaction(user, { accountId, currency: 'MAD' });

    const { figures } = await getWeeklySummary(user, THIS_MONDAY);

    expect(figures).toMatchObject({ spentMinor: 0, unconvertedCount: 1 });
  });

  it('gives a Pro user spending by category', async () => {
    const user = await createTestUser(application, { tier: 'pro' });
    await createTransaction(user, { date: THIS_MONDAY, amountMinor: 300 });
    await createTransaction(user, { date: LAST_MONDAY, amountMinor: 200 });

    const { details } = await getWeeklySummary(user, THIS_MONDAY);

    expect(details?.categories).toMatchObject([{ amountMinor: 300, previousAmountMinor: 200 }]);
  });

  it('refuses a week that has not started', async () => {
    const user = await createTestUser(application);

    const response = await user.api.get('/insights/weeks/2027-03-22');

    expect(response.body.code).toBe('invalid_request');
  });
});

describe('GET /insights', () => {
  it('has no summary before the first record', async () => {
    const user = await createTestUser(application);

    expect((await getInsights(user)).summary).toBeNull();
  });

  it('leads with last week and previews the week in progress', async () => {
    const user = await createTestUser(application);
    await createTransaction(user, { date: LAST_MONDAY });
    await createTransaction(user, { date: THIS_MONDAY });

    const { summary, currentWeek } = await getInsights(user);

    expect([summary?.period.from, currentWeek?.period.from]).toEqual([LAST_MONDAY, THIS_MONDAY]);
  });

  it('leads with the periods in progress when the finished ones are empty', async () => {
    const user = await createTestUser(application);
    await createEntry(user);

    const { summary, reportMonth } = await getInsights(user);

    expect([summary?.period.from, reportMonth]).toEqual([THIS_MONDAY, '2027-03']);
  });

  it('withholds the details and the earlier weeks from a free user', async () => {
    const user = await createTestUser(application);
    await createTransaction(user, { date: '2027-03-01' });

    expect(await getInsights(user)).toMatchObject({
      summary: { details: null },
      earlierWeeks: null,
    });
  });
});

describe('the weekly history', () => {
  it.each(['/insights/weeks/2027-03-07', '/insights/weeks?before=2027-03-15'])(
    'refuses %s to a free user',
    async (path) => {
      const user = await createTestUser(application);

      const response = await user.api.get(path);

      expect(response.body.code).toBe('pro_required');
    },
  );

  it('pages through every week that has records, across a long gap', async () => {
    const user = await createTestUser(application, { tier: 'pro' });
    const mondays = [1, 2, 16, 17, 300].map((weekCount) => addDays(THIS_MONDAY, -7 * weekCount));
    for (const date of mondays) {
      await createEntry(user, { date });
    }

    const pages: WeekPage[] = [];
    let before: string | null = THIS_MONDAY;
    while (before !== null) {
      const page: WeekPage = (await user.api.get('/insights/weeks').query({ before })).body;
      pages.push(page);
      before = page.nextBefore;
    }

    expect(pages.flatMap(({ weeks }) => weeks.map(({ period }) => period.from))).toEqual(mondays);
  });
});
