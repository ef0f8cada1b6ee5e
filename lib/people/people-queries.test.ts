import { getPeriodTotals } from '@/lib/ledger/period-totals';
import { addAccount, addEntry, addTransaction, createTestStore } from '@/test/test-store';

import { listPersonSummaries } from './people-queries';

const TODAY = '2026-12-16';

async function createFriends() {
  const store = await createTestStore();
  const samId = await store.write((writer) => writer.insert('people', { name: 'Sam' }));
  const sammyId = await store.write((writer) => writer.insert('people', { name: 'Sammy' }));
  return { store, samId, sammyId };
}

it('keeps the newer date as last seen when an older meeting is logged later', async () => {
  const { store, samId } = await createFriends();
  await addEntry(store, { date: '2026-12-10', personIds: [samId] });

  await addEntry(store, { date: '2026-11-01', personIds: [samId] });

  expect(await listPersonSummaries(store.database.reader, TODAY)).toMatchObject([
    { name: 'Sam', lastSeenDate: '2026-12-10', entryCount: 2 },
    { name: 'Sammy', lastSeenDate: null, entryCount: 0 },
  ]);
});

it('counts an entry that names both people once after they are merged', async () => {
  const { store, samId, sammyId } = await createFriends();
  await addEntry(store, { personIds: [samId, sammyId] });

  await store.write((writer) => writer.replace('people', sammyId, samId));

  expect(await listPersonSummaries(store.database.reader, TODAY)).toMatchObject([
    { name: 'Sam', entryCount: 1 },
  ]);
});

it("sums only the costs of a person's entries", async () => {
  const { store, samId } = await createFriends();
  const accountId = await addAccount(store);
  await addTransaction(store, {
    accountId,
    amountMinor: 600,
    entryId: await addEntry(store, { personIds: [samId] }),
  });
  await addTransaction(store, { accountId, amountMinor: 5000 });

  const totals = await getPeriodTotals(store.database.reader, {
    type: 'expense',
    from: TODAY,
    to: TODAY,
    currency: 'USD',
    personId: samId,
  });

  expect(totals.amountMinor).toBe(600);
});
