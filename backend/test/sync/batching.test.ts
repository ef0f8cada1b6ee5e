import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import type { WireFields } from '../../src/sync/sync-change.js';
import { createTestApplication } from '../support/test-application.js';
import { buildDelete, buildUpsert, TestDevice, type UnsentChange } from '../support/test-device.js';
import { createTestUser } from '../support/test-user.js';

const application = await createTestApplication();

/** Each run replaces this prefix, since a row id belongs to one user. */
const ID_PREFIX = 'ffffffff';
const TABLES = ['accounts', 'categories', 'people', 'entries', 'transactions'];
const IDS = [1, 2, 3].map((index) => `${ID_PREFIX}-0000-4000-8000-00000000000${index}`);

const INITIAL_CHANGES = IDS.flatMap((id) => [
  buildUpsert('accounts', { name: 'Cash', kind: 'cash', currency: 'USD' }, id),
  buildUpsert('categories', { name: 'Market', type: 'expense' }, id),
  buildUpsert('people', { name: 'Sam' }, id),
  buildUpsert('entries', { kind: 'social', title: 'Tea', date: '2027-03-17', personIds: [id] }, id),
  buildUpsert(
    'transactions',
    {
      type: 'expense',
      amountMinor: 100,
      accountId: id,
      categoryId: id,
      entryId: id,
      date: '2027-03-17',
    },
    id,
  ),
]);

const anyId = fc.constantFrom(...IDS);

function generateUpsert(
  table: string,
  fields: Record<string, fc.Arbitrary<unknown>>,
): fc.Arbitrary<UnsentChange> {
  return fc
    .tuple(fc.record<WireFields>(fields, { requiredKeys: [] }), anyId)
    .map(([values, id]) => buildUpsert(table, values, id));
}

const anyChange = fc.oneof(
  generateUpsert('accounts', { currency: fc.constantFrom('USD', 'EUR') }),
  generateUpsert('categories', { parentId: fc.option(anyId) }),
  generateUpsert('entries', { personIds: fc.subarray(IDS) }),
  generateUpsert('transactions', { accountId: anyId, categoryId: anyId, entryId: anyId }),
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.constantFrom(...TABLES), anyId, fc.option(anyId))
      .map(([table, id, replacedById]) => buildDelete(table, id, { replacedById })),
  },
);

/** Pushes `batches` for a new user, and returns the rejections and the live rows. */
async function getOutcome(batches: UnsentChange[][]): Promise<unknown> {
  const device = new TestDevice(await createTestUser(application));
  const prefix = randomUUID().slice(0, ID_PREFIX.length);
  const rejections: string[] = [];
  for (const batch of [INITIAL_CHANGES, ...batches]) {
    const changes: UnsentChange[] = JSON.parse(JSON.stringify(batch).replaceAll(ID_PREFIX, prefix));
    const rejected = await device.push(...changes);
    rejections.push(...rejected.map(({ sequence, code }) => `${sequence} ${code}`));
  }
  const rows = (await device.pull()).changes
    .filter(({ id, deleted }) => id.startsWith(prefix) && !deleted)
    .map((change) => JSON.stringify(change).replaceAll(prefix, ID_PREFIX));
  return { rejections, rows: rows.toSorted() };
}

afterAll(() => application.close());

describe('POST /sync', () => {
  it('gives one batch the same outcome as its changes pushed one at a time', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(anyChange, { minLength: 15, maxLength: 25 }), async (changes) => {
        const expected = await getOutcome(changes.map((change) => [change]));

        expect(await getOutcome([changes])).toEqual(expected);
      }),
      { numRuns: 10, endOnFailure: true },
    );
  });
});
