import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/durations.js';
import type { MessageResponse } from '../../src/messages/messages.dto.js';
import { buildExpense, SPENDING_QUESTION } from '../support/operations.js';
import { createScriptedApplication, sendOperations } from '../support/scripted-interpreter.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createScriptedApplication();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

async function askQuestions(asker: TestUser, questionCount: number): Promise<MessageResponse[]> {
  return Promise.all(
    Array.from({ length: questionCount }, () => sendOperations(asker, [SPENDING_QUESTION])),
  );
}

describe('the question quota', () => {
  it('refuses the 11th question of a free user and keeps the counter at 10', async () => {
    await askQuestions(user, 10);

    const { reply, usage } = await sendOperations(user, [SPENDING_QUESTION]);

    expect(reply.details).toMatchObject({ isQuotaExceeded: true, answerCards: [] });
    expect(usage).toMatchObject({ questionCount: 10, questionLimit: 10 });
  });

  it('answers exactly 10 of 25 concurrent questions', async () => {
    const responses = await askQuestions(user, 25);

    expect(responses.filter(({ reply }) => !reply.details.isQuotaExceeded)).toHaveLength(10);
  });

  it('still saves the records of a mixed message', async () => {
    await askQuestions(user, 10);

    const { reply } = await sendOperations(user, [buildExpense(), SPENDING_QUESTION]);

    expect(reply).toMatchObject({
      recordIds: [expect.any(String)],
      details: { isQuotaExceeded: true },
    });
  });

  it('counts coaching', async () => {
    const { usage } = await sendOperations(user, [{ operation: 'give_coaching', topic: 'saving' }]);

    expect(usage.questionCount).toBe(1);
  });

  it('does not count logging or an unsupported question', async () => {
    const { usage } = await sendOperations(user, [
      buildExpense(),
      { operation: 'respond', intent: 'unsupported_question' },
    ]);

    expect(usage.questionCount).toBe(0);
  });

  it('counts a replayed question once', async () => {
    const id = randomUUID();
    await sendOperations(user, [SPENDING_QUESTION], { id });

    const { usage } = await sendOperations(user, [SPENDING_QUESTION], { id });

    expect(usage.questionCount).toBe(1);
  });

  it("ignores the date of the phone's clock", async () => {
    await askQuestions(user, 10);
    const sentAt = new Date(application.clock.now().getTime() + DAY_MS).toISOString();

    const { reply } = await sendOperations(user, [SPENDING_QUESTION], { sentAt });

    expect(reply.details.isQuotaExceeded).toBe(true);
  });
});
