import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { useSession } from '@/hooks/use-session';
import { habitReminders } from '@/lib/database/schema';
import { reminderSwitchesValue } from '@/lib/reminders/reminder-switches';
import type { NoticeTarget } from '@/lib/services/push';
import type { RecordStore } from '@/lib/sync/record-store';
import { storeRows } from '@/lib/sync/stored-rows';
import { renderScreen } from '@/test/render-screen';
import { createTestPush } from '@/test/test-push';

import { HabitFormScreen } from './habit-form-screen';
import { ReminderTriggers } from './reminder-triggers';
import { RemindersScreen } from './reminders-screen';

const getHabitSwitch = () => screen.getByRole('switch', { name: /Habit reminders/ });

function addHabit(store: RecordStore) {
  return store.write((writer) =>
    writer.insert('habitReminders', { title: 'Read', time: '20:00', weekdays: [1] }),
  );
}

async function renderReminders() {
  const push = createTestPush();
  const Subject = () => (
    <>
      <ReminderTriggers />
      <RemindersScreen />
    </>
  );
  const rendered = await renderScreen(Subject, { services: { push }, seed: addHabit });
  await screen.findByText('Read');
  return { ...rendered, push };
}

async function renderWithPendingNotices() {
  const rendered = await renderReminders();
  await fireEventAsync.press(getHabitSwitch());
  await waitFor(() => expect(rendered.push.listPending()).not.toEqual([]));
  return rendered;
}

it('leaves the switch off and explains when the permission is denied', async () => {
  const { push } = await renderReminders();
  push.isGranted = false;

  await fireEventAsync.press(getHabitSwitch());

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  expect(getHabitSwitch()).not.toBeChecked();
});

it('turns the switch off when the permission is withdrawn later', async () => {
  const { push, store } = await renderWithPendingNotices();
  push.isGranted = false;

  await act(() => addHabit(store));

  await waitFor(() => expect(getHabitSwitch()).not.toBeChecked(), { timeout: 10_000 });
});

it.each([null, 'account_deleted'] as const)(
  'cancels every notice when the session ends with %s',
  async (endCode) => {
    const push = createTestPush();
    // Like the main tabs, it renders only while signed in.
    const Subject = () => (useSession().userData ? <ReminderTriggers /> : null);
    const { sessionStore } = await renderScreen(Subject, {
      services: { push },
      async seed(store) {
        await addHabit(store);
        await reminderSwitchesValue.write(store.database.reader, {
          enabledKinds: ['habit'],
          isDenied: false,
        });
      },
    });
    await waitFor(() => expect(push.listPending()).not.toEqual([]));

    await act(() => sessionStore.endSession(endCode));
    // The navigator mounts again, and opens its screen on the next frame.
    await act(() => new Promise(requestAnimationFrame));

    expect(push.listPending()).toEqual([]);
  },
);

it.each<[NoticeTarget, object]>([
  [
    { screen: 'goal', goalId: 'run' },
    { name: 'Goal', params: { goalId: 'run' } },
  ],
  [
    { screen: 'person', personId: 'sam' },
    { name: 'Person', params: { personId: 'sam' } },
  ],
  [{ screen: 'chat' }, { name: 'Tabs', params: { screen: 'Chat' } }],
])('opens the screen of a tap on %j', async (target, expected) => {
  const { push, listNavigations } = await renderReminders();

  act(() => push.tapNotice(target));

  expect(listNavigations()).toMatchObject([expected]);
});

it('saves a reminder for a remembered habit', async () => {
  const note = { id: 'note', group: 'habit', text: 'Stretches daily', updatedAt: '' };
  const { store } = await renderScreen(HabitFormScreen, {
    seed: ({ database }) => storeRows(database.reader, 'memoryNotes', [note]),
  });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Stretches daily' }));
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Sunday' }));
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Reminder saved');
  expect(await store.database.reader.select().from(habitReminders)).toMatchObject([
    { title: 'Stretches daily', time: '20:00', weekdays: [1, 2, 3, 4, 5, 6] },
  ]);
});
