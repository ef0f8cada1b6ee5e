import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { sendMessage } from '../support/messages.js';
import { createTransaction } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const { coffee, restaurant } = BUILT_IN_CATEGORY_IDS;

const application = await createTestApplication();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

describe('a question in chat', () => {
  it('is answered from the stored expenses', async () => {
    await createTransaction(user, { amountMinor: 2150, categoryId: restaurant });
    await createTransaction(user, { amountMinor: 1450, categoryId: restaurant });
    await createTransaction(user, { amountMinor: 600, categoryId: coffee });

    const { reply } = await sendMessage(user, 'How much on eating out this month?');

    expect(reply.text).toBe('You spent $42.00 on eating out this month, across 3 expenses.');
  });

  it('keeps its subject in a follow-up', async () => {
    await createTransaction(user, { amountMinor: 450, categoryId: coffee, date: '2027-02-10' });
    const first = await sendMessage(user, 'How much on coffee this month?');

    const { reply } = await sendMessage(user, 'and last month?', {
      previousMessageId: first.reply.id,
    });

    expect(reply.text).toBe('You spent $4.50 on coffee last month.');
  });

  it('gets no figure and saves nothing when it maps to no query', async () => {
    await createTransaction(user);

    const { reply } = await sendMessage(user, 'How much did I spend except rent?');

    expect(reply).toMatchObject({ recordIds: [], details: { answerCards: [] } });
  });
});
