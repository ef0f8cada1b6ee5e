import { transactions } from '@/lib/database/schema';
import { addAccount, addTransaction, createTestStore } from '@/test/test-store';

import { countOutboxChanges, discardRejectedChange, listRejectedChanges } from './outbox-status';
import { readRowFields } from './stored-rows';
import type { PushedChange, ServerChange } from './sync-transport';

async function createSyncedStore() {
  const pushChanges = jest.fn().mockResolvedValue([]);
  const pullChanges = jest.fn();
  const store = await createTestStore({ pushChanges, pullChanges });
  const accountId = await addAccount(store);
  const transactionId = await addTransaction(store, { accountId, note: 'Lunch' });
  await store.pushChanges();
  pushChanges.mockClear();
  const readTransaction = () => readRowFields(store.database.reader, 'transactions', transactionId);
  const serverRow = (await readTransaction())!;

  return {
    store,
    accountId,
    transactionId,
    serverRow,
    pushChanges,
    pullChanges,
    readTransaction,
    getLastBatch: (): PushedChange[] => pushChanges.mock.lastCall[1],
    editTransaction: (edits: object) =>
      store.write((writer) => writer.update('transactions', transactionId, edits)),
    deleteTransaction: () => store.write((writer) => writer.delete('transactions', transactionId)),
    async pullTransaction(change: Partial<ServerChange>) {
      const changes = [{ table: 'transactions', id: transactionId, deleted: false, ...change }];
      pullChanges.mockResolvedValueOnce({ changes, cursor: 9, latestCursor: 9, hasMore: false });
      await store.pullChanges();
    },
    async rejectNextBatch(currentRow: object | null) {
      pushChanges.mockImplementationOnce(async (_deviceId, changes: PushedChange[]) =>
        changes.map(({ sequence }) => ({ sequence, code: 'invalid_change', currentRow })),
      );
      await store.pushChanges();
    },
  };
}

describe('push', () => {
  it('sends only the field that changed', async () => {
    const { store, editTransaction, getLastBatch } = await createSyncedStore();

    await editTransaction({ note: 'Dinner', amountMinor: 1000 });
    await store.pushChanges();

    expect(getLastBatch().map(({ fields }) => fields)).toEqual([{ note: 'Dinner' }]);
  });

  it('sends an amount together with its currency and account', async () => {
    const { store, accountId, editTransaction, getLastBatch } = await createSyncedStore();

    await editTransaction({ amountMinor: 800, accountAmountMinor: 800 });
    await store.pushChanges();

    expect(getLastBatch()[0]?.fields).toMatchObject({
      amountMinor: 800,
      currency: 'USD',
      accountId,
    });
  });

  it('repeats the same batch after a lost response', async () => {
    const { store, editTransaction, pushChanges } = await createSyncedStore();
    await editTransaction({ note: 'Dinner' });
    pushChanges.mockRejectedValueOnce(new Error('timeout'));
    await store.pushChanges().catch(() => undefined);

    await store.pushChanges();

    expect(pushChanges.mock.calls[1]).toEqual(pushChanges.mock.calls[0]);
  });

  it('splits the outbox into batches of at most 1,000 changes', async () => {
    const { store, pushChanges } = await createSyncedStore();
    await store.write(async (writer) => {
      for (let index = 0; index < 1001; index++) {
        await writer.insert('people', { name: `Person ${index}` });
      }
    });

    await store.pushChanges();

    expect(pushChanges.mock.calls.map(([, changes]) => changes.length)).toEqual([1000, 1]);
  });
});

describe('pull', () => {
  it('merges a server edit with a field that is still in the outbox', async () => {
    const { serverRow, editTransaction, pullTransaction, readTransaction } =
      await createSyncedStore();
    await editTransaction({ note: 'Dinner' });

    await pullTransaction({ fields: { ...serverRow, date: '2026-12-01' } });

    expect(await readTransaction()).toMatchObject({ note: 'Dinner', date: '2026-12-01' });
  });

  it('lets a server delete win over an unsent edit', async () => {
    const { editTransaction, pullTransaction, readTransaction } = await createSyncedStore();
    await editTransaction({ note: 'Dinner' });

    await pullTransaction({ deleted: true });

    expect(await readTransaction()).toBeNull();
  });

  it('does not bring back a row whose delete is unsent', async () => {
    const { serverRow, deleteTransaction, pullTransaction, readTransaction } =
      await createSyncedStore();
    await deleteTransaction();

    await pullTransaction({ fields: serverRow });

    expect(await readTransaction()).toBeNull();
  });

  it('follows the cursor through every page', async () => {
    const { store, pullChanges } = await createSyncedStore();
    pullChanges
      .mockResolvedValueOnce({ changes: [], cursor: 4, latestCursor: 8, hasMore: true })
      .mockResolvedValueOnce({ changes: [], cursor: 8, latestCursor: 8, hasMore: false });

    await store.pullChanges();

    expect(pullChanges.mock.calls).toEqual([[0], [4]]);
  });

  it('requests the next page before it has stored the current one', async () => {
    const { store, pullChanges } = await createSyncedStore();
    pullChanges
      .mockResolvedValueOnce({ changes: [], cursor: 4, latestCursor: 8, hasMore: true })
      .mockResolvedValueOnce({ changes: [], cursor: 8, latestCursor: 8, hasMore: false });
    const requestCountsAtCommit: number[] = [];
    store.database.subscribe(() => requestCountsAtCommit.push(pullChanges.mock.calls.length));

    await store.pullChanges();

    expect(requestCountsAtCommit).toEqual([2, 2]);
  });

  it('lets a query of several statements finish between two pages', async () => {
    const { store, pullChanges, readTransaction } = await createSyncedStore();
    pullChanges
      .mockResolvedValueOnce({ changes: [], cursor: 4, latestCursor: 8, hasMore: true })
      .mockResolvedValueOnce({ changes: [], cursor: 8, latestCursor: 8, hasMore: false });
    const events: string[] = [];
    store.database.subscribe(async () => {
      events.push('commit');
      for (let index = 0; index < 20; index += 1) {
        await readTransaction();
      }
      events.push('result');
    });

    await store.pullChanges();

    expect(events.slice(0, 3)).toEqual(['commit', 'result', 'commit']);
  });

  it('discards a page that was requested before a push', async () => {
    const { store, pullChanges, editTransaction } = await createSyncedStore();
    await editTransaction({ note: 'Dinner' });
    pullChanges
      .mockResolvedValueOnce({ changes: [], cursor: 4, latestCursor: 8, hasMore: true })
      .mockResolvedValue({ changes: [], cursor: 8, latestCursor: 8, hasMore: false });

    await store.pullChanges(() => void store.pushChanges());

    expect(pullChanges.mock.calls).toEqual([[0], [4], [4]]);
  });

  it('downloads everything again after the server restores a backup', async () => {
    const { store, pullChanges } = await createSyncedStore();
    const page = { changes: [], cursor: 9, latestCursor: 9, hasMore: false };
    pullChanges.mockResolvedValueOnce({ ...page, epoch: 'original' });
    await store.pullChanges();
    pullChanges.mockResolvedValue({ ...page, epoch: 'restored' });

    await store.pullChanges();

    expect(pullChanges.mock.calls).toEqual([[0], [9], [0]]);
  });

  it('repeats a pull that finished while another response was under way', async () => {
    const { store, serverRow, pullChanges, pullTransaction } = await createSyncedStore();
    await store.applyRequest(async () => {
      await pullTransaction({ fields: serverRow });
      return { changes: [] };
    });

    await pullTransaction({ fields: serverRow });

    expect(pullChanges.mock.calls).toEqual([[0], [0]]);
  });
});

describe('undo', () => {
  it('holds a delete back while it can be undone', async () => {
    const { store, deleteTransaction, pushChanges } = await createSyncedStore();
    await deleteTransaction();

    await store.pushChanges();

    expect(pushChanges).not.toHaveBeenCalled();
  });

  it('restores the row under its own id', async () => {
    const { store, serverRow, deleteTransaction, readTransaction } = await createSyncedStore();
    const deletedRow = await deleteTransaction();

    await store.write((writer) => writer.restore(deletedRow));

    expect(await readTransaction()).toEqual(serverRow);
  });

  it('restores the row under a new id once the delete has been sent', async () => {
    const { store, transactionId, deleteTransaction } = await createSyncedStore();
    const deletedRow = await deleteTransaction();
    await store.flushChanges();

    await store.write((writer) => writer.restore(deletedRow));

    const rows = await store.database.reader.select().from(transactions);
    expect(rows).toMatchObject([{ note: 'Lunch', id: expect.not.stringContaining(transactionId) }]);
  });
});

describe('rejection', () => {
  it('reports a rejected insert and lets the change that refers to it wait', async () => {
    const { store, rejectNextBatch } = await createSyncedStore();
    await addTransaction(store, { accountId: await addAccount(store) });

    await rejectNextBatch(null);

    expect(await countOutboxChanges(store.database.reader)).toEqual({
      rejectedCount: 1,
      pendingCount: 1,
    });
  });

  it('sends a fixed insert before the change that waited for it', async () => {
    const { store, pushChanges, rejectNextBatch } = await createSyncedStore();
    const accountId = await addAccount(store);
    await addTransaction(store, { accountId });
    await rejectNextBatch(null);
    pushChanges.mockClear();

    await store.write((writer) => writer.update('accounts', accountId, { name: 'Savings' }));
    await store.pushChanges();

    expect(pushChanges.mock.calls.flatMap(([, changes]) => changes)).toMatchObject([
      { table: 'accounts', fields: { name: 'Savings', kind: 'bank' } },
      { table: 'transactions' },
    ]);
  });

  it("puts the server's row back when a rejected edit is discarded", async () => {
    const { store, serverRow, editTransaction, rejectNextBatch, readTransaction } =
      await createSyncedStore();
    await editTransaction({ note: 'Dinner' });
    await rejectNextBatch(serverRow);
    const [change] = await listRejectedChanges(store.database.reader);

    await store.database.transact((transaction) => discardRejectedChange(transaction, change!));

    expect(await readTransaction()).toEqual(serverRow);
  });
});
