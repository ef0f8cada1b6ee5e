import { afterAll, describe, expect, it } from 'vitest';
import { REFERENCES } from '../../src/sync/references.js';
import { getColumns } from '../../src/sync/row-storage.js';
import { SYNC_TABLE_NAMES } from '../../src/sync/sync-tables.js';
import { populateSyncTables } from '../support/populate-tables.js';
import { listRecords } from '../support/records.js';
import { createTestApplication } from '../support/test-application.js';
import { buildDelete, buildUpsert, TestDevice } from '../support/test-device.js';
import { createTestUser } from '../support/test-user.js';

const application = await createTestApplication();
const user = await createTestUser(application);
const otherUser = await createTestUser(application);
const ownIds = await populateSyncTables(user);
const foreignIds = await populateSyncTables(otherUser);
const device = new TestDevice(user);

afterAll(() => application.close());

describe("another user's rows", () => {
  it('are never pulled', async () => {
    const { changes } = await device.pull();

    expect(new Set(changes.map(({ id }) => id))).toEqual(new Set(Object.values(ownIds)));
  });

  it.each(SYNC_TABLE_NAMES)('in %s are neither changed nor revealed by a push', async (name) => {
    const rowsBefore = await listRecords(otherUser, name);

    const rejected = await device.push(
      buildUpsert(name, {}, foreignIds[name]),
      buildDelete(name, foreignIds[name]),
    );

    expect(rejected.map(({ currentRow }) => currentRow)).toEqual([null, null]);
    expect(await listRecords(otherUser, name)).toEqual(rowsBefore);
  });

  it.each(REFERENCES.filter(({ table }) => table !== 'memoryNotes'))(
    'cannot be referred to by $table $field',
    async ({ table, field, target }) => {
      const isList = getColumns(table)[field]?.dataType === 'array';
      const value = isList ? [foreignIds[target]] : foreignIds[target];

      const rejected = await device.push(buildUpsert(table, { [field]: value }, ownIds[table]));

      expect(rejected).toMatchObject([{ code: 'invalid_reference' }]);
    },
  );

  it('cannot replace a deleted row', async () => {
    const rejected = await device.push(
      buildDelete('people', ownIds.people, { replacedById: foreignIds.people }),
    );

    expect(rejected).toMatchObject([{ code: 'invalid_reference' }]);
  });
});

describe('the list of references', () => {
  it('covers every id column that a client can write', () => {
    const idColumns = SYNC_TABLE_NAMES.filter((name) => name !== 'messages').flatMap((name) =>
      Object.entries(getColumns(name))
        .filter(
          ([key, column]) =>
            column.getSQLType().startsWith('uuid') && key !== 'id' && key !== 'userId',
        )
        .map(([key]) => `${name}.${key}`),
    );

    expect(new Set(REFERENCES.map(({ table, field }) => `${table}.${field}`))).toEqual(
      new Set(idColumns),
    );
  });
});
