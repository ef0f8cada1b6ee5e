import { copyFile } from 'node:fs/promises';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import type { NewRow } from '@/lib/database/synced-tables';
import { addAccount, addEntry, addTransaction } from '@/test/test-store';

import { sortById, SyncDevice } from './support/sync-device';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';

let user: TestUser;
let phone: SyncDevice;
let tablet: SyncDevice;

test.beforeEach(async () => {
  user = await TestUser.createOnboarded();
  phone = await SyncDevice.signIn(user);
  tablet = await SyncDevice.signIn(user);
});
test.afterEach(() => Promise.all([phone.stop(), tablet.stop()]));

async function syncDevices() {
  for (const device of [phone, tablet, phone]) {
    await device.sync();
  }
}

function addExpense(fields: Partial<NewRow<'transactions'>> = {}) {
  return addTransaction(phone.store, { accountId: user.defaultAccountId, ...fields });
}

function editExpense(device: SyncDevice, id: string, edits: Partial<NewRow<'transactions'>>) {
  return device.store.write((writer) => writer.update('transactions', id, edits));
}

function addPerson(name: string) {
  return phone.store.write((writer) => writer.insert('people', { name }));
}

test('a delete wins over an offline edit, and edits of different fields merge', async () => {
  const [deletedId, editedId] = [await addExpense(), await addExpense()];
  await syncDevices();

  await phone.store.write((writer) => writer.delete('transactions', deletedId));
  await editExpense(phone, editedId, { categoryId: BUILT_IN_CATEGORY_IDS.coffee });
  await editExpense(tablet, deletedId, { note: 'Too late' });
  await editExpense(tablet, editedId, { note: 'Flat white' });
  await syncDevices();

  for (const copy of [user, phone, tablet]) {
    expect(await copy.listRows('transactions')).toMatchObject([
      { id: editedId, categoryId: BUILT_IN_CATEGORY_IDS.coffee, note: 'Flat white' },
    ]);
  }
});

test('an edit whose response was lost does not hide a later edit', async () => {
  const id = await addExpense();
  await editExpense(phone, id, { note: 'Earlier' });
  await phone.runWithFault('dropResponse', () => phone.store.pushChanges());
  await tablet.sync();
  await editExpense(tablet, id, { note: 'Later' });
  await tablet.sync();

  await phone.store.pullChanges();
  await phone.sync();

  expect(await phone.listRows('transactions')).toMatchObject([{ note: 'Later' }]);
});

test('a phone restored from its own backup still sends new writes', async () => {
  const backupPath = test.info().outputPath('backup.db');
  await addPerson('Before the backup');
  await phone.sync();
  await phone.stop();
  await copyFile(phone.filePath, backupPath);
  await phone.start();
  await addPerson('After the backup');
  await phone.sync();
  await phone.stop();

  await copyFile(backupPath, phone.filePath);
  await phone.start();
  await addPerson('After the restore');
  await phone.sync();

  expect(await user.listRows('people')).toHaveLength(3);
});

test('a change too large for any batch is rejected alone, and can be discarded', async () => {
  const id = await addExpense({ note: 'Lunch' });
  await phone.sync();
  await editExpense(phone, id, { note: 'x'.repeat(2_200_000) });
  await addPerson('Sam');

  await phone.sync();
  const rejections = await phone.listRejections();
  await phone.discardRejections('transactions');

  expect(rejections.map(({ rejectionCode }) => rejectionCode)).toEqual(['payload_too_large']);
  expect(await user.listRows('people')).toMatchObject([{ name: 'Sam' }]);
  expect(await phone.listRows('transactions')).toMatchObject([{ note: 'Lunch' }]);
});

test('discarding a rejected person releases the entry that waited for them', async () => {
  await addEntry(phone.store, { personIds: [await addPerson(' ')] });
  await phone.sync();

  await phone.discardRejections('people');
  await phone.sync();

  expect(await user.listRows('entries')).toMatchObject([{ personIds: [] }]);
});

test('a rejected record that is deleted and restored is still reported as unsent', async () => {
  const id = await addPerson(' ');
  await phone.sync();

  await phone.store.write(async (writer) => writer.restore(await writer.delete('people', id)));

  expect(await phone.listRejections()).toMatchObject([{ rowId: id, action: 'insert' }]);
});

test('a valid edit supersedes a rejected edit of the same field', async () => {
  const id = await addExpense();
  await editExpense(phone, id, { note: 'x'.repeat(5000) });
  await editExpense(phone, id, { note: 'Lunch' });

  await phone.sync();

  expect(await phone.listRejections()).toEqual([]);
});

test('discarding the rejected delete of an account in use brings the account back', async () => {
  const accountId = await addAccount(phone.store);
  await syncDevices();
  await addTransaction(tablet.store, { accountId });
  await tablet.sync();
  await phone.store.write((writer) => writer.delete('accounts', accountId));
  await phone.sync();

  await phone.discardRejections('accounts');

  expect(await phone.listRows('accounts')).toEqual(sortById(await user.listRows('accounts')));
});

test('discarding a rejected merge gives the entries back to their person', async () => {
  const [samId, samuelId] = [await addPerson('Sam'), await addPerson('Samuel')];
  await addEntry(phone.store, { personIds: [samId] });
  await syncDevices();
  await tablet.store.write((writer) => writer.replace('people', samuelId, samId));
  await tablet.sync();
  await phone.store.write((writer) => writer.replace('people', samId, samuelId));
  await phone.sync();

  await phone.discardRejections('people');
  await phone.sync();

  expect(await phone.listRows('entries')).toMatchObject([{ personIds: [samId] }]);
});
