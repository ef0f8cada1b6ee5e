import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { buildMessageRequest, sendMessage } from '../support/messages.js';
import { buildExpense, buildMeeting, buildRun } from '../support/operations.js';
import { listRecords } from '../support/records.js';
import {
  createScriptedApplication,
  getInterpreter,
  sendOperations,
} from '../support/scripted-interpreter.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createScriptedApplication();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

describe('POST /messages', () => {
  it('returns both messages and the new rows as changes', async () => {
    const { changes } = await sendOperations(user, [buildMeeting(), buildExpense()]);

    expect(changes.map(({ table }) => table)).toEqual([
      'messages',
      'people',
      'entries',
      'transactions',
      'messages',
    ]);
  });

  it('returns the stored reply and rows for a repeated id', async () => {
    const id = randomUUID();
    const first = await sendOperations(user, [buildExpense()], { id });

    const second = await sendOperations(user, [buildRun(5)], { id });

    expect(second.reply).toEqual(first.reply);
    expect(new Set(second.changes)).toEqual(new Set(first.changes));
  });

  it('saves the records once when requests with one id race', async () => {
    const id = randomUUID();

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => sendOperations(user, [buildExpense()], { id })),
    );

    expect(new Set(responses.map(({ reply }) => reply.id)).size).toBe(1);
    expect(await listRecords(user, 'transactions')).toHaveLength(1);
  });

  it("refuses the id of another user's message", async () => {
    const id = randomUUID();
    await sendOperations(await createTestUser(application), [buildExpense()], { id });

    const response = await user.api.post('/messages').send(buildMessageRequest(user, 'Hi', { id }));

    expect(response.body).toEqual({ code: 'message_id_conflict', message: expect.any(String) });
  });

  it("ignores a previous message that is another user's", async () => {
    const { reply } = await sendOperations(await createTestUser(application), [buildExpense()]);

    await sendOperations(user, [], { previousMessageId: reply.id });

    expect(getInterpreter(user).lastContext?.previousTurn).toBeNull();
  });

  it('dates a record by the time zone of the message', async () => {
    await sendOperations(user, [buildRun(5)], {
      sentAt: '2027-03-16T21:20:00Z',
      timeZone: 'Europe/Istanbul',
    });

    expect(await listRecords(user, 'entries')).toMatchObject([{ date: '2027-03-17' }]);
  });

  it('removes characters that PostgreSQL cannot store', async () => {
    await sendMessage(user, 'cof\0fee \ud83d🙂');

    const [message] = await listRecords(user, 'messages');
    expect(message?.text).toBe('coffee 🙂');
  });

  it.each([
    { fields: { text: 'a'.repeat(4001) }, status: 413, code: 'message_too_long' },
    { fields: { text: ' \0 ' }, status: 400, code: 'invalid_request' },
    { fields: { id: '1' }, status: 400, code: 'invalid_request' },
    { fields: { sentAt: '2027-02-30T10:00:00Z' }, status: 400, code: 'invalid_request' },
    { fields: { sentAt: '2999-12-31T23:59:59.999Z' }, status: 400, code: 'invalid_request' },
    { fields: { timeZone: 'Mars/Olympus' }, status: 400, code: 'invalid_request' },
    { fields: { timeZone: 'PST' }, status: 400, code: 'invalid_request' },
  ])('answers $status $code to invalid request %#', async ({ fields, status, code }) => {
    const response = await user.api.post('/messages').send(buildMessageRequest(user, 'Hi', fields));

    expect(response).toMatchObject({ status, body: { code } });
  });
});
