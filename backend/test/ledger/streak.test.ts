import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { getStreak } from '../../src/ledger/streak.js';
import { createEntry, createTransaction } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const TODAY = '2027-03-05';

const application = await createTestApplication();
const { database } = application;
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

async function logMarchDays(...days: number[]): Promise<void> {
  for (const day of days) {
    await createEntry(user, { date: `2027-03-0${day}` });
  }
}

describe('getStreak', () => {
  it('is zero with no records', async () => {
    expect(await getStreak(database, user.id, TODAY)).toEqual({
      currentDayCount: 0,
      bestDayCount: 0,
      lastLoggedDate: null,
    });
  });

  it('restarts after a missed day and keeps the best run', async () => {
    await logMarchDays(1, 2, 3, 5);

    expect(await getStreak(database, user.id, TODAY)).toMatchObject({
      currentDayCount: 1,
      bestDayCount: 3,
    });
  });

  it('counts a day that has only a transaction', async () => {
    await logMarchDays(1, 2, 3, 5);
    await createTransaction(user, { date: '2027-03-04' });

    expect(await getStreak(database, user.id, TODAY)).toMatchObject({ currentDayCount: 5 });
  });

  it('continues while yesterday is logged', async () => {
    await logMarchDays(3, 4);

    expect(await getStreak(database, user.id, TODAY)).toMatchObject({ currentDayCount: 2 });
  });

  it('ends once yesterday is missed', async () => {
    await logMarchDays(2, 3);

    expect(await getStreak(database, user.id, TODAY)).toMatchObject({ currentDayCount: 0 });
  });

  it('ignores a posted recurring payment', async () => {
    await createTransaction(user, { date: TODAY, source: 'recurring' });

    expect(await getStreak(database, user.id, TODAY)).toMatchObject({ currentDayCount: 0 });
  });

  it('ignores future dates', async () => {
    await logMarchDays(5, 6, 7);

    expect(await getStreak(database, user.id, TODAY)).toMatchObject({ currentDayCount: 1 });
  });
});
