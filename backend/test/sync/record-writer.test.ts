import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { RecordWriter } from '../../src/sync/record-writer.js';
import { createEntry, createRecord, createTransaction, listRecords } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { createTestUser, type TestUser } from '../support/test-user.js';

const application = await createTestApplication();
const writer = application.nest.get(RecordWriter);
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(application);
});
afterAll(() => application.close());

describe('RecordWriter', () => {
  it('stores the row that it returns', async () => {
    const transaction = await createTransaction(user, { note: 'Çiğ köfte "🌯"', rate: '47.125' });

    expect(await listRecords(user, 'transactions')).toEqual([transaction]);
  });

  it('gives concurrent writes distinct versions', async () => {
    const entries = await Promise.all(Array.from({ length: 10 }, () => createEntry(user)));

    expect(new Set(entries.map(({ version }) => version)).size).toBe(10);
  });

  it('saves nothing when the action throws', async () => {
    const write = writer.write(user.id, async (batch) => {
      await batch.insert('people', { name: 'Sam' });
      throw new Error('action failed');
    });

    await expect(write).rejects.toThrow('action failed');
    expect(await listRecords(user, 'people')).toEqual([]);
  });

  it('reports a deletion together with the rows that lost a reference', async () => {
    const entry = await createEntry(user);
    const transaction = await createTransaction(user, { entryId: entry.id });

    const changes = await writer.write(user.id, async (batch) => {
      await batch.delete('entries', [entry.id]);
      return batch.getChanges();
    });

    expect(changes).toMatchObject([
      { table: 'transactions', id: transaction.id, fields: { entryId: null } },
      { table: 'entries', id: entry.id, deleted: true },
    ]);
  });

  it("refuses to insert over another user's row", async () => {
    const person = await createRecord(await createTestUser(application), 'people', { name: 'Sam' });

    const insert = createRecord(user, 'people', { id: person.id, name: 'Alex' });

    await expect(insert).rejects.toThrow('belongs to another user');
  });
});
