import { createTestStore } from '@/test/test-store';

import { listUnsentMessages } from './chat-messages';
import { keepUnsentMessage } from './send-message';

const SENT_AT = '2027-01-13T12:00:00.000Z';

async function pullMessage(pulledId: string) {
  const fields = { role: 'user', text: 'My PIN is ••••', createdAt: SENT_AT };
  const store = await createTestStore({
    pullChanges: async () => ({
      changes: [{ table: 'messages', id: pulledId, deleted: false, fields }],
      cursor: 1,
      latestCursor: 1,
      epoch: 'epoch',
      hasMore: false,
    }),
  });
  await keepUnsentMessage(store.database, {
    id: 'unsent',
    text: 'My PIN is 4821',
    sentAt: SENT_AT,
    timeZone: 'UTC',
    previousMessageId: null,
  });
  await store.pullChanges();
  return store.database.reader;
}

it("removes an unsent message when a pull brings the server's copy", async () => {
  const database = await pullMessage('unsent');

  expect(await listUnsentMessages(database)).toEqual([]);
});

it('keeps an unsent message when a pull brings another one', async () => {
  const database = await pullMessage('other');

  expect(await listUnsentMessages(database)).toHaveLength(1);
});
