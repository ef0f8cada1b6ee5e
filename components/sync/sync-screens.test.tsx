import { fireEvent, screen } from '@testing-library/react-native';
import { eq } from 'drizzle-orm';

import { accounts, outbox } from '@/lib/database/schema';
import { RecordStore } from '@/lib/sync/record-store';
import { renderScreen } from '@/test/render-screen';

import { SyncBanner } from './sync-banner';
import { SyncIssuesScreen } from './sync-issues-screen';

async function addRejectedAccount(store: RecordStore) {
  const id = await store.write((writer) =>
    writer.insert('accounts', { name: 'Savings', kind: 'bank', currency: 'USD' }),
  );
  await store.database.reader
    .update(outbox)
    .set({ rejectionCode: 'invalid_field' })
    .where(eq(outbox.rowId, id));
}

describe('SyncBanner', () => {
  it('counts the pending changes while offline', async () => {
    await renderScreen(SyncBanner);

    expect(await screen.findByText('1 change is waiting to sync.')).toBeOnTheScreen();
  });

  it('leads to the rejected changes', async () => {
    const { listNavigations } = await renderScreen(SyncBanner, { seed: addRejectedAccount });

    fireEvent.press(await screen.findByRole('button', { name: 'Review' }));

    expect(listNavigations()).toMatchObject([{ name: 'SyncIssues' }]);
  });
});

describe('SyncIssuesScreen', () => {
  it('names the record and the reason', async () => {
    await renderScreen(SyncIssuesScreen, { seed: addRejectedAccount });

    expect(await screen.findByText('Savings')).toBeOnTheScreen();
    expect(screen.getByText('One of the details isn’t valid.')).toBeOnTheScreen();
  });

  it("opens the record's form to fix it", async () => {
    const { listNavigations } = await renderScreen(SyncIssuesScreen, { seed: addRejectedAccount });

    fireEvent.press(await screen.findByRole('button', { name: 'Fix' }));

    expect(listNavigations()).toMatchObject([
      { name: 'AccountForm', params: { accountId: expect.any(String) } },
    ]);
  });

  it('removes a discarded record that never synced', async () => {
    const { store } = await renderScreen(SyncIssuesScreen, { seed: addRejectedAccount });

    fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
    fireEvent.press(screen.getByRole('button', { name: 'Discard change' }));

    await screen.findByText('Nothing left to fix');
    expect(await store.database.reader.$count(accounts, eq(accounts.name, 'Savings'))).toBe(0);
  });
});
