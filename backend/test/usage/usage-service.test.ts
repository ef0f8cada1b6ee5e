import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { UsageService } from '../../src/usage/usage.service.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createTestApplication();
const usageService = application.nest.get(UsageService);
let user: TestUser;

beforeEach(async () => {
  application.clock.set('2027-03-17T12:00:00Z');
  user = await createTestUser(application, { tier: 'pro', timeZone: 'Europe/Istanbul' });
});
afterAll(() => application.close());

describe('UsageService', () => {
  it('gives a Pro user 100 questions and 20 imports', async () => {
    expect(await usageService.getUsage(user)).toMatchObject({
      questionLimit: 100,
      importLimit: 20,
    });
  });

  it('grants exactly the limit to concurrent calls', async () => {
    const results = await Promise.all(
      Array.from({ length: 30 }, () => usageService.consumeQuota(user, 'import')),
    );

    expect(results.filter(Boolean)).toHaveLength(20);
  });

  it('grants a free user no import', async () => {
    expect(await usageService.consumeQuota({ ...user, tier: 'free' }, 'import')).toBe(false);
  });

  it.each([
    { now: '2027-03-17T20:59:59Z', timeZone: 'Europe/Istanbul', expected: 1 },
    { now: '2027-03-17T21:00:00Z', timeZone: 'Europe/Istanbul', expected: 0 },
    { now: '2027-03-17T12:00:00Z', timeZone: 'Pacific/Kiritimati', expected: 1 },
    { now: '2027-03-17T21:00:00Z', timeZone: 'America/Toronto', expected: 1 },
  ])(
    'counts $expected at $now in $timeZone after one question at noon UTC',
    async ({ now, timeZone, expected }) => {
      await usageService.consumeQuota(user, 'question');
      application.clock.set(now);

      const usage = await usageService.getUsage({ ...user, timeZone });

      expect(usage.questionCount).toBe(expected);
    },
  );
});
