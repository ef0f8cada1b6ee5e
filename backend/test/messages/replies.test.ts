import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { BUILT_IN_CATEGORY_IDS } from '../../src/categories/built-in-categories.js';
import { sendMessage } from '../support/messages.js';
import { buildExpense, buildMeeting, buildRun, SPENDING_QUESTION } from '../support/operations.js';
import {
  createAccount,
  createRecord,
  createRecurringPayment,
  createTransaction,
} from '../support/records.js';
import {
  createScriptedApplication,
  getInterpreter,
  sendOperations,
} from '../support/scripted-interpreter.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const WITHDRAWAL = { operation: 'create_transfer', amount: '60' } as const;

const application = await createScriptedApplication();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

describe('the fact in a reply', () => {
  it("is this week's distance", async () => {
    await sendOperations(user, [buildRun(7)]);

    const { reply } = await sendOperations(user, [buildRun(5)]);

    expect(reply.text).toContain('That’s 12 km this week.');
  });

  it('is the progress of a matching goal', async () => {
    await createRecord(user, 'goals', {
      title: 'Run',
      metric: 'distance',
      target: 20,
      period: 'week',
      activityKey: 'run',
    });

    const { reply } = await sendOperations(user, [buildRun(5)]);

    expect(reply.text).toContain('5 km of your 20 km goal this week');
  });

  it("is this month's number of meetings", async () => {
    await sendOperations(user, [
      buildMeeting({ date: '2027-03-02' }),
      buildMeeting({ date: '2027-02-27' }),
    ]);

    const { reply } = await sendOperations(user, [buildMeeting()]);

    expect(reply.text).toContain('You’ve seen Sam 2 times this month.');
  });

  it("is the top-level category's total", async () => {
    await createTransaction(user, {
      amountMinor: 3600,
      categoryId: BUILT_IN_CATEGORY_IDS.restaurant,
    });

    const { reply } = await sendOperations(user, [buildExpense()]);

    expect(reply.text).toContain('Eating out comes to $42.00 this month.');
  });

  it('is the rest of a budget that is nearly spent', async () => {
    await createRecord(user, 'budgets', {
      amountMinor: 1800,
      currency: 'USD',
      effectiveMonth: '2027-03',
    });
    await createTransaction(user, { amountMinor: 1000, categoryId: BUILT_IN_CATEGORY_IDS.coffee });

    const { reply } = await sendOperations(user, [buildExpense()]);

    expect(reply.text).toContain('$2.00 left');
  });

  it('is absent for a record of an earlier week', async () => {
    await sendOperations(user, [buildRun(7), buildRun(3)]);

    const { reply } = await sendOperations(user, [{ ...buildRun(5), date: '2027-03-10' }]);

    expect(reply.text).not.toContain('km');
  });
});

describe('a likely duplicate', () => {
  it.each([buildExpense(), buildRun(5), buildMeeting(), WITHDRAWAL])(
    'is saved and marked when $operation repeats on one day',
    async (operation) => {
      await sendOperations(user, [operation]);

      const { reply } = await sendOperations(user, [operation]);

      expect(reply.details.duplicateRecordIds).toEqual([reply.recordIds[0]]);
    },
  );

  it('is an expense that matches a recurring payment due soon', async () => {
    await createRecurringPayment(user, {
      nextDate: '2027-03-19',
      categoryId: BUILT_IN_CATEGORY_IDS.rent,
    });

    const { reply } = await sendOperations(user, [
      buildExpense({ amount: '900', category: 'rent' }),
    ]);

    expect(reply.details.duplicateRecordIds).toHaveLength(1);
  });

  it('is not a transfer of the same amount to another account', async () => {
    const savings = await createAccount(user, { name: 'Savings', kind: 'bank' });
    await sendOperations(user, [WITHDRAWAL]);

    const { reply } = await sendOperations(user, [{ ...WITHDRAWAL, toAccountId: savings.id }]);

    expect(reply.details.duplicateRecordIds).toEqual([]);
  });

  it('is not a repetition within one message', async () => {
    const { reply } = await sendOperations(user, [buildExpense(), buildExpense()]);

    expect(reply.details.duplicateRecordIds).toEqual([]);
  });
});

describe('a reply', () => {
  it('includes the records of its own message in an answer', async () => {
    const { reply } = await sendOperations(user, [SPENDING_QUESTION, buildExpense()]);

    expect(reply.details.answerCards).toMatchObject([{ figure: { amountMinor: 600 } }]);
  });

  it('lists a saved memory note', async () => {
    const { reply } = await sendOperations(user, [
      { operation: 'add_memory', group: 'habit', text: 'Swims on Mondays' },
    ]);

    expect(reply.details.savedMemoryNotes).toMatchObject([{ text: 'Swims on Mondays' }]);
  });

  it('says that a sensitive note was refused', async () => {
    const { reply } = await sendOperations(user, [
      { operation: 'add_memory', group: 'habit', text: 'Has diabetes' },
    ]);

    expect(reply.details).toMatchObject({ isMemoryRefused: true, savedMemoryNotes: [] });
  });

  it("gives examples in the user's language for an unsupported question", async () => {
    const frenchUser = await createTestUser(application, { locale: 'fr' });

    const { reply } = await sendOperations(frenchUser, [
      { operation: 'respond', intent: 'unsupported_question' },
    ]);

    expect(reply.text).toContain('Combien ai-je dépensé');
  });

  it('names the switch that hides the health entry to correct', async () => {
    const previous = await sendOperations(user, [
      { operation: 'create_entry', kind: 'health', title: 'Slept' },
    ]);

    const { reply } = await sendOperations(
      user,
      [{ operation: 'ask_for_detail', detail: 'record' }],
      { previousMessageId: previous.reply.id },
    );

    expect(reply.text).toContain('Share health with AI');
  });

  it('quotes the purchase whose amount is missing', async () => {
    getInterpreter(user).operations = [
      { operation: 'ask_for_detail', detail: 'amount', subject: 'shoes' },
    ];

    const { reply } = await sendMessage(user, 'Bought shoes');

    expect(reply.text).toBe('How much was “shoes”?');
  });
});
