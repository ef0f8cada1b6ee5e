import { addAccount, addTransaction, createTestStore } from '@/test/test-store';

import { listTransactions } from './transaction-queries';

it('pages through transactions of one instant without skipping or repeating any', async () => {
  const store = await createTestStore();
  const accountId = await addAccount(store);
  const ids = await Promise.all([1, 2, 3].map(() => addTransaction(store, { accountId })));

  const firstPage = await listTransactions(store.database.reader, {}, null, 2);
  const secondPage = await listTransactions(store.database.reader, {}, firstPage[1]!, 2);

  expect([...firstPage, ...secondPage].map(({ id }) => id).sort()).toEqual(ids.sort());
});
