import cases from '@/backend/test/rule-cases/streak.json';
import { loadRuleCase } from '@/test/rule-cases';
import { addEntry, createTestStore } from '@/test/test-store';

import { getStreak } from './streak';

async function createJournal(days: number[]) {
  const store = await createTestStore();
  const logDay = (day: number) => addEntry(store, { date: `2027-03-0${day}` });
  await Promise.all(days.map(logDay));
  return {
    store,
    logDay,
    getStreakOn: (day: number) => getStreak(store.database.reader, `2027-03-0${day}`),
  };
}

it.each(cases)('$name', async ({ given, today, latestDate, expected }) => {
  const database = await loadRuleCase(given);

  expect(await getStreak(database, today, latestDate)).toMatchObject(expected);
});

it('is joined by a backdated record', async () => {
  const { logDay, getStreakOn } = await createJournal([1, 2, 3, 5]);

  await logDay(4);

  expect((await getStreakOn(5)).currentDayCount).toBe(5);
});

it('is split when the joining record is deleted', async () => {
  const { store, logDay, getStreakOn } = await createJournal([1, 2, 3, 5]);
  const entryId = await logDay(4);

  await store.write((writer) => writer.delete('entries', entryId));

  expect((await getStreakOn(5)).currentDayCount).toBe(1);
});
