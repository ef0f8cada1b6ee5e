import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { OperationOf } from '../../src/assistant/operations.js';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { CoachingService } from '../../src/coaching/coaching.service.js';
import { LOCALES } from '../../src/common/enums.js';
import { createEntry, createRecord, createTransaction, getToday } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const TOPICS = ['saving', 'overview', 'activity', 'social', 'wellbeing'] as const;
const { rent, restaurant } = BUILT_IN_CATEGORY_IDS;

const application = await createTestApplication();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

async function getAdvice(
  topic: OperationOf<'give_coaching'>['topic'],
  asker = user,
): Promise<string> {
  const { text } = await application.nest
    .get(CoachingService)
    .giveCoaching(application.database, asker.id, topic, { ...asker, today: getToday(asker) });
  return text;
}

describe('CoachingService', () => {
  it('proposes a saving in the largest flexible category, not in rent', async () => {
    await createTransaction(user, { amountMinor: 90_000, categoryId: rent });
    await createTransaction(user, { amountMinor: 20_000, categoryId: restaurant });

    expect(await getAdvice('saving')).toContain(
      'eating out: $200.00 in the last 30 days. Cutting it by a fifth would save $40.00 a month',
    );
  });

  it('gives a daily amount when the budget is going too fast', async () => {
    await createRecord(user, 'budgets', {
      amountMinor: 100_000,
      currency: 'USD',
      effectiveMonth: '2027-03',
    });
    await createTransaction(user, { amountMinor: 85_000 });

    expect(await getAdvice('overview')).toContain('Keep to $10.00 a day');
  });

  it('quotes a goal from memory', async () => {
    await createRecord(user, 'memoryNotes', { group: 'goal', text: 'Saving for Japan' });

    expect(await getAdvice('saving')).toContain('“Saving for Japan”');
  });

  it('names a friend not seen lately', async () => {
    const person = await createRecord(user, 'people', { name: 'Marco' });
    await createEntry(user, { kind: 'social', personIds: [person.id], date: '2027-01-20' });

    expect(await getAdvice('social')).toContain('You haven’t seen Marco since January 20.');
  });

  it.each([true, false])(
    'uses sleep only when health is shared (%s)',
    async (shareHealthWithAI) => {
      const sleeper = await createTestUser(application, { shareHealthWithAI });
      await createEntry(sleeper, { kind: 'health', quantity: 330, unit: 'min' });

      expect((await getAdvice('wellbeing', sleeper)).includes('5.5 hours')).toBe(shareHealthWithAI);
    },
  );

  it('keeps a free answer within 150 words', async () => {
    await createTransaction(user, { categoryId: restaurant });
    await createRecord(user, 'memoryNotes', { group: 'goal', text: 'a '.repeat(139).trim() });

    expect((await getAdvice('saving')).split(/\s+/).length).toBeLessThanOrEqual(150);
  });

  it.each(LOCALES.flatMap((locale) => TOPICS.map((topic) => ({ locale, topic }))))(
    'gives a new user a first step on $topic in $locale',
    async ({ locale, topic }) => {
      const advice = await getAdvice(topic, await createTestUser(application, { locale }));

      expect(advice).toMatch(/^[^{}]{60,}$/);
    },
  );
});
