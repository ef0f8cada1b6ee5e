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

it('restarts at 1 after a gap, and keeps the best', async () => {
  const { getStreakOn } = await createJournal([1, 2, 3, 5]);

  expect(await getStreakOn(5)).toMatchObject({ currentDayCount: 1, bestDayCount: 3 });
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

it('lasts through a day that has no record yet', async () => {
  const { getStreakOn } = await createJournal([1, 2]);

  expect((await getStreakOn(3)).currentDayCount).toBe(2);
});

it('is zero after a whole day with no record', async () => {
  const { getStreakOn } = await createJournal([1, 2]);

  expect((await getStreakOn(4)).currentDayCount).toBe(0);
});

it('leaves out a record with a future date', async () => {
  const { getStreakOn } = await createJournal([1, 2, 3]);

  expect((await getStreakOn(2)).currentDayCount).toBe(2);
});
