import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DemoModule } from '../../dev/demo/demo.module.js';
import { DEMO_EMAIL, DemoService } from '../../dev/demo/demo.service.js';
import { addDays } from '../../src/common/dates.js';
import { addMilliseconds, DAY_MS } from '../../src/common/durations.js';
import type { Locale } from '../../src/common/enums.js';
import { users } from '../../src/database/schema/users.js';
import { getStreak } from '../../src/ledger/streak.js';
import { getToday, listRecords } from '../support/records.js';
import { createTestApplication, type TestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

let application: TestApplication;

beforeAll(async () => {
  application = await createTestApplication({ extraModules: [DemoModule] });
});
afterAll(() => application.close());

async function seedUser(user: TestUser, locale: Locale): Promise<TestUser> {
  const { email, timeZone } = user;
  await application.api.post('/dev/demo').send({ email, locale, timeZone }).expect(204);
  return user;
}

async function getDemoSyncCounter(): Promise<number | undefined> {
  const [user] = await application.database.select().from(users).where(eq(users.email, DEMO_EMAIL));
  return user?.syncCounter;
}

describe('POST /dev/demo', () => {
  let user: TestUser;

  beforeAll(async () => {
    user = await seedUser(await createTestUser(application), 'tr');
  });

  it('uses the main currency that fits the language', async () => {
    const settings = await listRecords(user, 'settings');

    expect(settings).toMatchObject([{ locale: 'tr', mainCurrency: 'TRY' }]);
  });

  it('creates entries of every kind', async () => {
    const entries = await listRecords(user, 'entries');

    expect(new Set(entries.map(({ kind }) => kind)).size).toBe(6);
  });

  it('leaves a streak that includes today', async () => {
    const streak = await getStreak(application.database, user.id, getToday(user));

    expect(streak).toMatchObject({ currentDayCount: 23, lastLoggedDate: getToday(user) });
  });

  it('leaves one friend unseen for 40 days', async () => {
    const friend = (await listRecords(user, 'people')).find(({ name }) => name === 'Burak');

    const meetings = (await listRecords(user, 'entries')).filter(({ personIds }) =>
      personIds.some((id) => id === friend?.id),
    );

    expect(meetings.at(-1)?.date).toBe(addDays(getToday(user), -40));
  });

  it('creates rows that a device can pull', async () => {
    const response = await user.api.get('/sync?since=0&limit=5000');

    expect(response.body).toMatchObject({ hasMore: false });
  });

  it('replaces the records of an earlier call', async () => {
    const otherUser = await seedUser(await createTestUser(application), 'en');

    await seedUser(otherUser, 'fr');

    expect(await listRecords(otherUser, 'accounts')).toHaveLength(6);
  });

  it('creates the user if the address is new', async () => {
    const email = `${randomUUID()}@deftera.test`;

    await application.api.post('/dev/demo').send({ email, locale: 'en' }).expect(204);

    expect(await application.database.$count(users, eq(users.email, email))).toBe(1);
  });
});

describe('the demo account', () => {
  it('is kept by a restart on the same day', async () => {
    const syncCounter = await getDemoSyncCounter();

    await application.nest.get(DemoService).onApplicationBootstrap();

    expect(await getDemoSyncCounter()).toBe(syncCounter);
  });

  it('is rebuilt by a restart on a later day', async () => {
    const syncCounter = (await getDemoSyncCounter()) ?? 0;
    application.clock.set(addMilliseconds(application.clock.now(), DAY_MS).toISOString());

    await application.nest.get(DemoService).onApplicationBootstrap();

    expect(await getDemoSyncCounter()).toBeGreaterThan(syncCounter);
  });
});
