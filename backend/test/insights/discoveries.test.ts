import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { SeededRandom } from '../../dev/demo/seeded-random.js';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { addDays } from '../../src/common/dates.js';
import { RecordWriter } from '../../src/sync/record-writer.js';
import type { NewRow } from '../../src/sync/sync-tables.js';
import { getWeeklySummary } from '../support/insights.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUserOptions } from '../support/test-user.js';

const application = await createTestApplication();
const LAST_MONDAY = '2027-03-08';
const FIRST_MONDAY = addDays(LAST_MONDAY, -77);
const DAY_COUNT = 84;
const JOURNAL_SEEDS = Array.from({ length: 20 }, (_, index) => 20_270_317 * (index + 1));

interface Day {
  mood?: number;
  spentMinor?: number;
  sleepMinutes?: number;
  runKm?: number;
  gymMinutes?: number;
  hasMeetup?: boolean;
  seesSam?: boolean;
  visitsPark?: boolean;
}

/** Logs 12 weeks from a Monday, and returns the discoveries of the last one. */
async function listDiscoveries(buildDay: (index: number) => Day, options: TestUserOptions = {}) {
  const user = await createTestUser(application, { tier: 'pro', ...options });
  await application.nest.get(RecordWriter).write(user.id, async (batch) => {
    const sam = await batch.insert('people', { name: 'Sam' });
    const park = await batch.insert('places', { label: 'The park' });
    const entries: NewRow<'entries'>[] = [];
    const transactions: NewRow<'transactions'>[] = [];
    for (let index = 0; index < DAY_COUNT; index += 1) {
      const day = buildDay(index);
      const date = addDays(FIRST_MONDAY, index);
      const entry = { date, title: 'Entry', occurredAt: new Date(date) };
      const entryId = randomUUID();
      const personIds = day.seesSam ? [sam.id] : [];
      const placeId = day.visitsPark ? park.id : null;
      entries.push({
        ...entry,
        id: entryId,
        kind: day.hasMeetup ? 'social' : 'note',
        personIds,
        placeId,
      });
      const quantityEntries = [
        { kind: 'mood', quantity: day.mood },
        { kind: 'health', unit: 'min', quantity: day.sleepMinutes },
        { kind: 'activity', activityKey: 'run', unit: 'km', quantity: day.runKm },
        { kind: 'activity', activityKey: 'gym', unit: 'min', quantity: day.gymMinutes },
      ] as const;
      entries.push(
        ...quantityEntries.filter(({ quantity }) => quantity).map((row) => ({ ...entry, ...row })),
      );
      if (day.spentMinor) {
        transactions.push({
          type: 'expense',
          amountMinor: day.spentMinor,
          accountAmountMinor: day.spentMinor,
          currency: 'USD',
          accountId: user.defaultAccountId,
          categoryId: BUILT_IN_CATEGORY_IDS[day.gymMinutes ? 'fitness' : 'groceries'],
          date,
          entryId,
        });
      }
    }
    await batch.insertMany('entries', entries);
    await batch.insertMany('transactions', transactions);
  });
  const { discovery, details } = await getWeeklySummary(user, LAST_MONDAY);
  return [discovery, ...(details?.moreDiscoveries ?? [])];
}

/** Builds a journal in which every third day is `matchingDay`. */
function alternateDays(matchingDay: Day, otherDay: Day) {
  return (index: number) => (index % 3 === 0 ? matchingDay : otherDay);
}

function changeLastWeek(lastWeekDay: Day, otherDay: Day) {
  return (index: number) => (index >= DAY_COUNT - 7 ? lastWeekDay : otherDay);
}

const SLEEP_PATTERN = alternateDays({ sleepMinutes: 500, mood: 5 }, { sleepMinutes: 360, mood: 3 });
const PLACE_PATTERN = alternateDays({ visitsPark: true, spentMinor: 400 }, {});

const CASES: [text: string, buildDay: (index: number) => Day][] = [
  [
    'better on days with exercise: 5 out of 5, against 3',
    alternateDays({ runKm: 5, mood: 5 }, { mood: 3 }),
  ],
  ['better on days when you meet up', alternateDays({ hasMeetup: true, mood: 4 }, { mood: 3 })],
  ['lower on days with Sam: 2 out of 5', alternateDays({ seesSam: true, mood: 2 }, { mood: 4 })],
  ['better on days when you slept longer', SLEEP_PATTERN],
  [
    'less on days with exercise',
    alternateDays({ runKm: 5, spentMinor: 500 }, { spentMinor: 3000 }),
  ],
  [
    'more on days with Sam: typically $60.00, against $20.00',
    alternateDays({ seesSam: true, spentMinor: 6000 }, { spentMinor: 2000 }),
  ],
  [
    'more on days when you feel good',
    alternateDays({ mood: 4, spentMinor: 6000 }, { mood: 2, spentMinor: 2000 }),
  ],
  ['more on Saturdays', (index) => ({ spentMinor: index % 7 === 5 ? 9000 : 1000 })],
  ['You covered 21 km', changeLastWeek({ runKm: 3 }, { runKm: 2 })],
  ['active for 420 minutes', changeLastWeek({ gymMinutes: 60 }, { gymMinutes: 30 })],
  ['You spent $7.00, less than', changeLastWeek({ spentMinor: 100 }, { spentMinor: 900 })],
  ['$10.00 per gym visit', (index) => (index < 6 ? { gymMinutes: 45, spentMinor: 1000 } : {})],
  [
    'Sam the most, and spend $8.00',
    (index) => (index < 5 ? { seesSam: true, spentMinor: 800 } : {}),
  ],
  ['The park is your most visited place, at $4.00', PLACE_PATTERN],
];

afterAll(() => application.close());

describe('discoveries', () => {
  it.each(CASES)('finds "%s"', async (text, buildDay) => {
    const options = { shareHealthWithAI: true, shareLocationWithAI: true };

    const [discovery] = await listDiscoveries(buildDay, options);

    expect(discovery?.text).toContain(text);
  });

  it('states the sample that a correlation rests on', async () => {
    const [discovery] = await listDiscoveries(alternateDays({ runKm: 5, mood: 5 }, { mood: 3 }));

    expect(discovery?.evidence).toBe('Average mood on 28 such days and 56 others.');
  });

  it('claims nothing from a perfect pattern over a few days', async () => {
    const buildDay = alternateDays({ runKm: 5, mood: 5 }, { mood: 1 });

    const discoveries = await listDiscoveries((index) => (index < 9 ? buildDay(index) : {}));

    expect(discoveries.filter(({ bars }) => bars.length > 0)).toEqual([]);
  });

  it('reports too little data to a new user', async () => {
    const user = await createTestUser(application);

    const { discovery } = await getWeeklySummary(user, LAST_MONDAY);

    expect(discovery.kind).toBe('insufficientData');
  });

  it('does not call a week that equals the best one a record', async () => {
    const [discovery] = await listDiscoveries(() => ({ runKm: 2.1 }));

    expect(discovery?.kind).toBe('noPattern');
  });

  it.each([
    ['sleep', SLEEP_PATTERN],
    ['places', PLACE_PATTERN],
  ])('leaves out %s unless that data is shared', async (_, buildDay) => {
    const discoveries = await listDiscoveries(buildDay);

    expect(discoveries.map(({ kind }) => kind)).toEqual(['noPattern']);
  });

  it.each(JOURNAL_SEEDS)('claims no correlation in the patternless journal %i', async (seed) => {
    const random = new SeededRandom(seed);
    const drawDay = (): Day => ({
      mood: random.drawInteger(1, 5),
      spentMinor: random.drawBoolean(0.7) ? Math.round(Math.exp(random.drawNumber(5, 10))) : 0,
      sleepMinutes: random.drawInteger(300, 540),
      runKm: random.drawBoolean(0.4) ? 5 : 0,
      hasMeetup: random.drawBoolean(0.3),
      seesSam: random.drawBoolean(0.2),
    });

    const discoveries = await listDiscoveries(drawDay, { shareHealthWithAI: true });

    expect(discoveries.filter(({ kind }) => /^(mood|spending)By/.test(kind))).toEqual([]);
  });
});
