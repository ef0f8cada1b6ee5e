import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { openSqliteDriver } from '@/test/sqlite-driver';

import { LocalDatabase } from './local-database';
import { defineLocalValue } from './local-values';

const draftValue = defineLocalValue('draft', '');

it('keeps its data when the file is opened again', async () => {
  const filePath = join(mkdtempSync(join(tmpdir(), 'deftera-')), 'user.db');
  const firstDatabase = await LocalDatabase.open(openSqliteDriver(filePath));
  await draftValue.write(firstDatabase.reader, 'Ran 5 km');
  await firstDatabase.close();

  const secondDatabase = await LocalDatabase.open(openSqliteDriver(filePath));

  expect(await draftValue.read(secondDatabase.reader)).toBe('Ran 5 km');
});

it('never shows a reader the writes of a transaction that fails', async () => {
  const database = await LocalDatabase.open(openSqliteDriver());

  const failedTransaction = database.transact(async (transaction) => {
    await draftValue.write(transaction, 'uncommitted');
    throw new Error('failure');
  });
  const concurrentRead = draftValue.read(database.reader);

  await expect(failedTransaction).rejects.toThrow('failure');
  expect(await concurrentRead).toBe('');
});
