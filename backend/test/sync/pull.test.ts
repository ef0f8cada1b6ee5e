import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { pullResponseSchema } from '../../src/sync/sync.dto.js';
import {
  createAccount,
  createEntry,
  createRecurringPayment,
  createTransaction,
} from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { buildDelete, buildExpense, TestDevice } from '../support/test-device.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createTestApplication();
let user: TestUser;
let device: TestDevice;

beforeEach(async () => {
  user = await createTestUser(application, { timeZone: 'Europe/Istanbul' });
  device = new TestDevice(user);
});
afterAll(() => application.close());

describe('GET /sync', () => {
  it('returns rows in the documented form', async () => {
    await createEntry(user);
    await createTransaction(user);
    await createRecurringPayment(user);

    const page = await device.pull();

    expect(pullResponseSchema.parse(page)).toEqual(page);
  });

  it('pages through the tables, oldest version first', async () => {
    const { cursor } = await device.pull();
    const ids = [
      (await createTransaction(user)).id,
      (await createEntry(user)).id,
      (await createAccount(user)).id,
    ];

    const first = await device.pull(cursor, 2);
    const second = await device.pull(first.cursor, 2);

    expect([...first.changes, ...second.changes].map(({ id }) => id)).toEqual(ids);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
  });

  it('returns nothing at the latest cursor', async () => {
    const { cursor, epoch } = await device.pull();

    expect(await device.pull(cursor)).toEqual({
      changes: [],
      cursor,
      latestCursor: cursor,
      epoch,
      hasMore: false,
    });
  });

  it('includes every account in the first page, however recent', async () => {
    await device.push(...Array.from({ length: 5 }, () => buildExpense(user)));
    const account = await createAccount(user);

    const { changes } = await device.pull(0, 3);

    expect(changes.map(({ id }) => id)).toContain(account.id);
  });

  it('reports a deleted row without its content', async () => {
    const { cursor } = await device.pull();
    const { id } = await createEntry(user);
    await device.push(buildDelete('entries', id));

    const { changes } = await device.pull(cursor);

    expect(changes).toEqual([{ table: 'entries', id, deleted: true, fields: {} }]);
  });

  it('starts again from a cursor that the server never issued', async () => {
    expect(await device.pull(1_000_000)).toEqual(await device.pull(0));
  });

  it('reports another epoch from another copy of the database', async () => {
    const copy = await createTestApplication();
    onTestFinished(() => copy.close());

    const page = await new TestDevice(await createTestUser(copy)).pull();

    expect(page.epoch).not.toBe((await device.pull()).epoch);
  });

  it('compresses a page', async () => {
    await device.push(...Array.from({ length: 20 }, () => buildExpense(user)));

    const response = await user.api.get('/sync?since=0').set('Accept-Encoding', 'gzip');

    expect(response.headers['content-encoding']).toBe('gzip');
  });

  it('skips no row while several writers commit', async () => {
    let isWriting = true;
    const writing = Promise.all(
      Array.from({ length: 8 }, async (_, writerIndex) => {
        const ids: string[] = [];
        for (let index = 0; index < 15; index += 1) {
          const row = await (writerIndex % 2 === 0 ? createEntry(user) : createTransaction(user));
          ids.push(row.id);
        }
        return ids;
      }),
    ).finally(() => {
      isWriting = false;
    });

    const pulledIds: string[] = [];
    for (let cursor = 0, isDone = false; !isDone;) {
      const hasWritingEnded = !isWriting;
      const page = await device.pull(cursor, 7);
      pulledIds.push(...page.changes.map(({ id }) => id));
      cursor = page.cursor;
      isDone = hasWritingEnded && !page.hasMore;
    }

    expect(pulledIds).toEqual(expect.arrayContaining((await writing).flat()));
  });
});
