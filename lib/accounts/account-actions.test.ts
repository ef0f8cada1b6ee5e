import { recurringPayments, settings } from '@/lib/database/schema';
import { storeRows } from '@/lib/sync/stored-rows';
import { getCashFlow } from '@/lib/transactions/cash-flow';
import {
  addAccount,
  addRecurringPayment,
  addTransaction,
  createTestStore,
} from '@/test/test-store';

import { archiveAccount, setCurrentBalance } from './account-actions';

async function createBankAndCard() {
  const store = await createTestStore();
  const bankId = await addAccount(store);
  const cardId = await addAccount(store, { name: 'Card', kind: 'card' });
  return { store, database: store.database.reader, bankId, cardId };
}

it('pauses the recurring payments from and to an archived account', async () => {
  const { store, database, bankId, cardId } = await createBankAndCard();
  await addRecurringPayment(store, { accountId: cardId });
  await addRecurringPayment(store, { type: 'transfer', accountId: bankId, toAccountId: cardId });
  const unrelatedId = await addRecurringPayment(store, { accountId: bankId });

  await store.write((writer) => archiveAccount(writer, cardId));

  const payments = await database.select().from(recurringPayments);
  expect(payments.filter(({ active }) => active)).toMatchObject([{ id: unrelatedId }]);
});

it('moves the default away from an archived account', async () => {
  const { store, database, bankId, cardId } = await createBankAndCard();
  await storeRows(database, 'settings', [
    { id: 'user', locale: 'en', mainCurrency: 'USD', timeZone: 'UTC', defaultAccountId: cardId },
  ]);

  await store.write((writer) => archiveAccount(writer, cardId));

  expect(await database.select().from(settings)).toMatchObject([{ defaultAccountId: bankId }]);
});

it('refuses to archive the last active account', async () => {
  const { store, bankId, cardId } = await createBankAndCard();
  await store.write((writer) => archiveAccount(writer, cardId));

  const archiving = store.write((writer) => archiveAccount(writer, bankId));

  await expect(archiving).rejects.toMatchObject({ code: 'last_active_account' });
});

it('does not count a balance correction as spending', async () => {
  const { store, database, bankId } = await createBankAndCard();
  await addTransaction(store, { accountId: bankId, amountMinor: 1000 });

  await store.write((writer) => setCurrentBalance(writer, bankId, -5000));

  expect(await getCashFlow(database, {}, 'USD')).toMatchObject({ netMinor: -1000 });
});
