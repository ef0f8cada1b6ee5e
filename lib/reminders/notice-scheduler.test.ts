import type { HabitReminder } from '@/lib/database/schema';
import { addGoal, addRun } from '@/test/goals';
import { createTestPush } from '@/test/test-push';
import { addAccount, addEntry, addTransaction, createTestStore } from '@/test/test-store';

import { NoticeScheduler, type RefreshOptions } from './notice-scheduler';
import { REMINDER_KINDS } from './reminder-switches';

const NOW = '2027-03-17T12:00Z';
const TODAY = '2027-03-17';

async function createPhone({ isStopped = false } = {}) {
  const store = await createTestStore();
  const accountId = await addAccount(store);
  const push = createTestPush();
  const scheduler = new NoticeScheduler(store.database.reader, push, () => isStopped);
  const addMeeting = (personId: string, date: string) =>
    addEntry(store, { kind: 'social', personIds: [personId], date });

  return {
    store,
    push,
    addMeeting,
    refreshNotices: (now = NOW, options: Partial<RefreshOptions> = {}) =>
      scheduler.refreshNotices({
        now: new Date(now),
        timeZone: 'UTC',
        locale: 'en',
        mainCurrency: 'USD',
        enabledKinds: REMINDER_KINDS,
        ...options,
      }),
    listFireTimes: () =>
      push.listPending().map(({ fireAt }) => new Date(fireAt!).toISOString().slice(0, 16)),
    listDeliveredTitles: () => push.delivered.map(({ title }) => title),
    addExpense: (amountMinor: number, date = TODAY) =>
      addTransaction(store, { accountId, amountMinor, date }),
    addBudget: () =>
      store.write((writer) =>
        writer.insert('budgets', {
          amountMinor: 10_000,
          currency: 'USD',
          effectiveMonth: '2027-03',
          createdAt: NOW,
        }),
      ),
    addHabit: (fields: Partial<HabitReminder> = {}) =>
      store.write((writer) =>
        writer.insert('habitReminders', {
          title: 'Read',
          time: '20:00',
          weekdays: [1, 2, 3, 4, 5, 6, 7],
          ...fields,
        }),
      ),
    async addFriend(lastSeenDate: string) {
      const personId = await store.write((writer) => writer.insert('people', { name: 'Sam' }));
      await addMeeting(personId, lastSeenDate);
      return personId;
    },
  };
}

describe('habit reminders', () => {
  it('keep their local time across a daylight saving change', async () => {
    const phone = await createPhone();
    await phone.addHabit();

    await phone.refreshNotices('2027-03-27T10:00Z', { timeZone: 'Europe/Paris' });

    expect(phone.listFireTimes().slice(0, 2)).toEqual(['2027-03-27T19:00', '2027-03-28T18:00']);
  });

  it('fall only on the chosen weekdays that lie ahead', async () => {
    const phone = await createPhone();
    await phone.addHabit({ time: '08:00', weekdays: [3, 7] });

    await phone.refreshNotices();

    expect(phone.listFireTimes().slice(0, 2)).toEqual(['2027-03-21T08:00', '2027-03-24T08:00']);
  });

  it('follow the phone to another time zone', async () => {
    const phone = await createPhone();
    await phone.addHabit();
    await phone.refreshNotices();

    await phone.refreshNotices(NOW, { timeZone: 'Europe/Istanbul' });

    expect(phone.listFireTimes()[0]).toBe('2027-03-17T17:00');
  });

  it('are limited to the soonest 64', async () => {
    const phone = await createPhone();
    await phone.addHabit({ time: '21:00' });
    await phone.addHabit();

    await phone.refreshNotices();

    expect(phone.listFireTimes()).toHaveLength(64);
    expect(phone.listFireTimes().at(-1)).toBe('2027-04-17T21:00');
  });

  it('are not scheduled while paused', async () => {
    const phone = await createPhone();
    await phone.addHabit({ active: false });

    await phone.refreshNotices();

    expect(phone.listFireTimes()).toEqual([]);
  });

  it('are cancelled by their switch', async () => {
    const phone = await createPhone();
    await phone.addHabit();
    await phone.refreshNotices();

    await phone.refreshNotices(NOW, { enabledKinds: ['goal'] });

    expect(phone.listFireTimes()).toEqual([]);
  });

  it('are not scheduled again while unchanged', async () => {
    const phone = await createPhone();
    await phone.addHabit();
    await phone.refreshNotices();
    phone.push.schedule.mockClear();

    await phone.refreshNotices();

    expect(phone.push.schedule).not.toHaveBeenCalled();
  });

  it('are not scheduled once the session has ended', async () => {
    const phone = await createPhone({ isStopped: true });
    await phone.addHabit();

    await phone.refreshNotices();

    expect(phone.listFireTimes()).toEqual([]);
  });
});

describe('friend reminders', () => {
  it('start on the 31st day and repeat monthly', async () => {
    const phone = await createPhone();
    await phone.addFriend('2027-02-15');

    await phone.refreshNotices();

    expect(phone.listFireTimes()).toEqual(['2027-03-18T18:00', '2027-04-18T18:00']);
  });

  it('wait a month after one was delivered', async () => {
    const phone = await createPhone();
    await phone.addFriend('2027-01-01');
    await phone.refreshNotices();

    await phone.refreshNotices('2027-03-19T12:00Z');

    expect(phone.listFireTimes()[0]).toBe('2027-04-17T18:00');
  });

  it('come one a day when several are overdue', async () => {
    const phone = await createPhone();
    await phone.addFriend('2027-01-01');
    await phone.addFriend('2027-01-02');

    await phone.refreshNotices();

    expect(phone.listFireTimes().slice(0, 2)).toEqual(['2027-03-17T18:00', '2027-03-18T18:00']);
  });

  it('move to 31 days after the newest meeting, whatever the order of logging', async () => {
    const phone = await createPhone();
    const personId = await phone.addFriend('2027-01-01');
    await phone.refreshNotices();

    await phone.addMeeting(personId, '2027-03-16');
    await phone.addMeeting(personId, '2027-02-01');
    await phone.refreshNotices();

    expect(phone.listFireTimes().sort()).toEqual(['2027-04-16T18:00', '2027-05-16T18:00']);
  });

  it('are cancelled when the person is muted', async () => {
    const phone = await createPhone();
    const personId = await phone.addFriend('2027-01-01');
    await phone.refreshNotices();

    await phone.store.write((writer) =>
      writer.update('people', personId, { remindersMuted: true }),
    );
    await phone.refreshNotices();

    expect(phone.listFireTimes()).toEqual([]);
  });
});

describe('budget alerts', () => {
  async function createBudgetPhone() {
    const phone = await createPhone();
    await phone.addBudget();
    await phone.refreshNotices();
    return phone;
  }

  it('come once for each threshold', async () => {
    const phone = await createBudgetPhone();

    for (const amountMinor of [8000, 1000, 2000, 1000]) {
      await phone.addExpense(amountMinor);
      await phone.refreshNotices();
    }

    expect(phone.listDeliveredTitles()).toEqual(['Close to your budget', 'Over budget']);
  });

  it('give no warning when spending falls back under the limit', async () => {
    const phone = await createBudgetPhone();
    await phone.addExpense(9000);
    const transactionId = await phone.addExpense(2000);
    await phone.refreshNotices();

    await phone.store.write((writer) => writer.delete('transactions', transactionId));
    await phone.refreshNotices();

    expect(phone.listDeliveredTitles()).toEqual(['Over budget']);
  });

  it('come again in the next month', async () => {
    const phone = await createBudgetPhone();
    await phone.addExpense(11_000);
    await phone.refreshNotices();

    await phone.addExpense(11_000, '2027-04-01');
    await phone.refreshNotices('2027-04-01T12:00Z');

    expect(phone.listDeliveredTitles()).toEqual(['Over budget', 'Over budget']);
  });
});

it('celebrates a goal once a period', async () => {
  const phone = await createPhone();
  const goalId = await addGoal(phone.store);
  await phone.refreshNotices();

  for (const distanceKm of [20, 5]) {
    await addRun(phone.store, distanceKm, TODAY);
    await phone.refreshNotices();
  }

  expect(phone.push.delivered).toMatchObject([
    { body: 'You reached “Run 20 km”. Well done!', target: { screen: 'goal', goalId } },
  ]);
});

it('announces nothing that was already true when the switches were turned on', async () => {
  const phone = await createPhone();
  await addGoal(phone.store);
  await addRun(phone.store, 20, TODAY);
  await phone.addBudget();
  await phone.addExpense(11_000);
  await phone.refreshNotices(NOW, { enabledKinds: [] });

  await phone.refreshNotices();
  await phone.refreshNotices();

  expect(phone.push.delivered).toEqual([]);
});
