import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { draftValue } from '@/lib/chat/draft';
import { entries, transactions } from '@/lib/database/schema';
import * as localTime from '@/lib/dates/local-time';
import { storeRows } from '@/lib/sync/stored-rows';
import { renderScreen } from '@/test/render-screen';
import { createServerAccount } from '@/test/server-account';
import { addEntry, addTransaction } from '@/test/test-store';

import { ChatScreen } from './chat-screen';

const TODAY = '2026-12-16';

function setLocalTime(time: string) {
  jest.spyOn(localTime, 'getLocalNow').mockReturnValue({ date: TODAY, time });
}

async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

function renderReply({ isDuplicate = false } = {}) {
  return renderScreen(ChatScreen, {
    async seed(store, accountId) {
      const recordIds = [await addTransaction(store, { accountId, amountMinor: 600 })];
      const details = {
        answerCards: [],
        savedMemoryNotes: [],
        duplicateRecordIds: isDuplicate ? recordIds : [],
      };
      await storeRows(store.database.reader, 'messages', [
        {
          id: 'reply',
          role: 'assistant',
          text: 'Saved.',
          recordIds,
          details,
          createdAt: `${TODAY}T12:00:00.000Z`,
        },
      ]);
    },
  });
}

beforeEach(() => setLocalTime('10:00'));

describe('composer', () => {
  it('fills the input with an example without sending it', async () => {
    await renderScreen(ChatScreen);

    fireEvent.press(await screen.findByText('Spent $64 on groceries'));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Spent $64 on groceries');
  });

  it('starts with the draft of the previous launch', async () => {
    await renderScreen(ChatScreen, {
      seed: (store) => draftValue.write(store.database.reader, 'Lunch with'),
    });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Lunch with');
  });

  it('refuses to send more than 4,000 characters', async () => {
    await renderScreen(ChatScreen);

    fireEvent.changeText(await screen.findByLabelText('Message'), 'a'.repeat(4001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('shows how many questions are left', async () => {
    const account = createServerAccount();
    account.usage.questionCount = 7;

    await renderScreen(ChatScreen, { routes: { 'GET /account': () => account } });

    expect(await screen.findByText('3 questions left today')).toBeOnTheScreen();
  });
});

describe('failed message', () => {
  it('is sent again with its original id and time', async () => {
    const requestBodies: unknown[] = [];
    async function failRequest(request: Request) {
      requestBodies.push(await request.json());
      throw new TypeError('Network request failed');
    }
    await renderScreen(ChatScreen, {
      routes: { 'POST /sync': () => ({ rejected: [] }), 'POST /messages': failRequest },
    });
    await sendText('Taxi 12');

    fireEvent.press(await screen.findByRole('button', { name: 'Not sent – Try again' }));

    await waitFor(() => expect(requestBodies).toHaveLength(2));
    expect(requestBodies[1]).toEqual(requestBodies[0]);
  });

  it('returns to the input for editing', async () => {
    await renderScreen(ChatScreen);
    await sendText('Taxi 12');
    fireEvent.press(await screen.findByRole('button', { name: 'Taxi 12' }));

    fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));

    expect(await screen.findByDisplayValue('Taxi 12')).toBeOnTheScreen();
  });
});

describe('reply', () => {
  it("opens a record's sheet from its chip", async () => {
    const { listNavigations } = await renderReply();

    fireEvent.press(await screen.findByRole('button', { name: '$6.00, Groceries' }));

    expect(listNavigations()).toMatchObject([{ name: 'TransactionSheet' }]);
  });

  it('removes a likely duplicate with one tap', async () => {
    const { store } = await renderReply({ isDuplicate: true });

    fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

    await screen.findByText('Duplicate removed');
    expect(await store.database.reader.select().from(transactions)).toEqual([]);
  });
});

describe('evening card', () => {
  it('does not show before 19:00', async () => {
    setLocalTime('18:59');

    await renderScreen(ChatScreen);

    expect(await screen.findByText('What happened today?')).toBeOnTheScreen();
  });

  it('does not show once something has been logged today', async () => {
    setLocalTime('20:00');

    await renderScreen(ChatScreen, { seed: (store) => addEntry(store, { date: TODAY }) });

    expect(await screen.findByText('What happened today?')).toBeOnTheScreen();
  });

  it('shows when only a recurring payment was posted today', async () => {
    setLocalTime('19:00');

    await renderScreen(ChatScreen, {
      seed: (store, accountId) =>
        addTransaction(store, { accountId, date: TODAY, source: 'recurring' }),
    });

    expect(await screen.findByText('How was your day?')).toBeOnTheScreen();
  });

  it('saves a mood offline', async () => {
    setLocalTime('20:00');
    const { store } = await renderScreen(ChatScreen);

    fireEvent.press(await screen.findByRole('button', { name: 'Great' }));

    await screen.findByText(/Mood saved/);
    expect(await store.database.reader.select().from(entries)).toMatchObject([
      { kind: 'mood', quantity: 5, date: TODAY },
    ]);
  });

  it('can be dismissed', async () => {
    setLocalTime('20:00');
    await renderScreen(ChatScreen);

    fireEvent.press(await screen.findByRole('button', { name: 'Not today' }));

    expect(await screen.findByText('What happened today?')).toBeOnTheScreen();
  });
});
