import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { Operation, OperationOf } from '../../src/assistant/operations.js';
import type { MessageResponse } from '../../src/messages/messages.dto.js';
import { RecordWriter } from '../../src/sync/record-writer.js';
import { buildExpense, buildMeeting, buildRun } from '../support/operations.js';
import { createRecord, listRecords } from '../support/records.js';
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

type Correction = Omit<OperationOf<'correct_record'>, 'operation' | 'recordId'>;

/** Logs `operation`, and then corrects its record in a second message. */
async function logAndCorrect(
  operation: Operation,
  correction: Correction,
): Promise<MessageResponse> {
  const { reply } = await sendOperations(user, [operation]);
  const corrections = reply.recordIds.map((recordId): Operation => ({
    operation: 'correct_record',
    recordId,
    ...correction,
  }));
  return sendOperations(user, corrections, { previousMessageId: reply.id });
}

/** Logs `operations`, and then deletes their first `recordCount` records in a second message. */
async function logAndDelete(operations: Operation[], recordCount = 1): Promise<MessageResponse> {
  const { reply } = await sendOperations(user, operations);
  const deletions = reply.recordIds
    .slice(0, recordCount)
    .map((recordId): Operation => ({ operation: 'delete_record', recordId }));
  return sendOperations(user, deletions, { previousMessageId: reply.id });
}

describe('a correction', () => {
  it('changes the amount and what the account moved by', async () => {
    await logAndCorrect(buildExpense(), { amount: '8' });

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { amountMinor: 800, accountAmountMinor: 800 },
    ]);
  });

  it('keeps the stated number when only the currency changes', async () => {
    await logAndCorrect(buildExpense(), { currency: 'JPY' });

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { amountMinor: 6, currency: 'JPY' },
    ]);
  });

  it('changes both sides of a transfer', async () => {
    await logAndCorrect({ operation: 'create_transfer', amount: '60' }, { amount: '80' });

    expect(await listRecords(user, 'transactions')).toMatchObject([
      { accountAmountMinor: 8000, toAmountMinor: 8000 },
    ]);
  });

  it("moves an entry's date and time together", async () => {
    await logAndCorrect(buildRun(5), { date: '2027-03-16' });

    expect(await listRecords(user, 'entries')).toMatchObject([
      { date: '2027-03-16', occurredAt: new Date('2027-03-16T12:00:00Z') },
    ]);
  });

  it('leaves the record open to a further correction', async () => {
    const { reply } = await logAndCorrect(buildExpense(), { amount: '8' });

    await sendOperations(user, [], { previousMessageId: reply.id });

    expect(getInterpreter(user).lastContext?.previousTurn?.records).toMatchObject([
      { amount: '8.00' },
    ]);
  });
});

describe('POST /messages/:id/undo', () => {
  it('reverts a correction', async () => {
    const { reply } = await logAndCorrect(buildRun(5), { quantity: 8, date: '2027-03-16' });

    await user.api.post(`/messages/${reply.id}/undo`).expect(200);

    expect(await listRecords(user, 'entries')).toMatchObject([{ quantity: 5, date: '2027-03-17' }]);
  });

  it('restores a deleted record under a new id', async () => {
    const { reply, changes } = await logAndDelete([buildExpense()]);

    const response = await user.api.post(`/messages/${reply.id}/undo`);

    const [restored] = await listRecords(user, 'transactions');
    expect(response.body.reply).toMatchObject({
      recordIds: [restored?.id],
      details: { undoStatus: 'undone' },
    });
    expect(changes.map(({ id }) => id)).not.toContain(restored?.id);
  });

  it.each([1, 2])('links a cost to its restored entry after %i deletions', async (recordCount) => {
    const { reply } = await logAndDelete(
      [buildMeeting(), buildExpense({ entryIndex: 0 })],
      recordCount,
    );

    await user.api.post(`/messages/${reply.id}/undo`).expect(200);

    const [entry] = await listRecords(user, 'entries');
    expect(await listRecords(user, 'transactions')).toMatchObject([{ entryId: entry?.id }]);
  });

  it('drops a reference to a person who was deleted since', async () => {
    const sam = await createRecord(user, 'people', { name: 'Sam' });
    const { reply } = await logAndDelete([buildMeeting()]);
    await application.nest
      .get(RecordWriter)
      .write(user.id, (batch) => batch.delete('people', [sam.id]));

    await user.api.post(`/messages/${reply.id}/undo`).expect(200);

    expect(await listRecords(user, 'entries')).toMatchObject([{ personIds: [] }]);
  });

  it('restores a record once when it is called twice', async () => {
    const { reply } = await logAndDelete([buildExpense()]);

    await Promise.all([1, 2].map(() => user.api.post(`/messages/${reply.id}/undo`).expect(200)));

    expect(await listRecords(user, 'transactions')).toHaveLength(1);
  });

  it('refuses a message that changed no record', async () => {
    const { reply } = await sendOperations(user, [buildExpense()]);

    const response = await user.api.post(`/messages/${reply.id}/undo`);

    expect(response.body.code).toBe('undo_unavailable');
  });

  it("does not find another user's message", async () => {
    const { reply } = await logAndDelete([buildExpense()]);
    const otherUser = await createTestUser(application);

    const response = await otherUser.api.post(`/messages/${reply.id}/undo`);

    expect(response.status).toBe(404);
  });
});
