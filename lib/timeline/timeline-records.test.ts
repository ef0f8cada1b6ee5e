import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { CategoryCatalog } from '@/lib/categories/category-catalog';
import { addAccount, addEntry, addTransaction, createTestStore } from '@/test/test-store';

import { findRecalledDay } from './day-summaries';
import { listTimelineRecords, type TimelineFilter, type TimelineRecord } from './timeline-records';

const { categories } = new CategoryCatalog([], (key) => key);

async function createJournal() {
  const store = await createTestStore();
  const accountId = await addAccount(store);
  const personId = await store.write((writer) => writer.insert('people', { name: 'İrem' }));
  const placeId = await store.write((writer) => writer.insert('places', { label: 'Café Luna' }));
  await addEntry(store, { kind: 'meal', title: 'Crème brûlée', date: '2026-12-14', placeId });
  await addTransaction(store, {
    accountId,
    note: 'FIRIN 100%',
    date: '2026-12-15',
    categoryId: BUILT_IN_CATEGORY_IDS.coffee,
  });
  await addEntry(store, {
    kind: 'social',
    title: 'Cinema',
    date: '2026-12-16',
    personIds: [personId],
  });

  const listPage = (filter: TimelineFilter, lastRecord: TimelineRecord | null = null, limit = 10) =>
    listTimelineRecords(store.database.reader, { filter, categories, lastRecord, limit });
  const listDays = async (filter: TimelineFilter) =>
    (await listPage(filter)).map(({ date }) => date.slice(8));
  return { store, listPage, listDays };
}

it('lists entries and transactions together, newest first', async () => {
  const { listDays } = await createJournal();

  expect(await listDays({})).toEqual(['16', '15', '14']);
});

it('continues a page after its last record', async () => {
  const { listPage } = await createJournal();
  const [, lastRecord] = await listPage({}, null, 2);

  expect(await listPage({}, lastRecord, 2)).toMatchObject([{ date: '2026-12-14' }]);
});

it.each([
  [{ kind: 'meal' }, ['14']],
  [{ kind: 'money' }, ['15']],
  [{ range: { from: '2026-12-15', to: '2026-12-16' } }, ['16', '15']],
] as const)('filters by %j', async (filter, expected) => {
  const { listDays } = await createJournal();

  expect(await listDays(filter)).toEqual(expected);
});

it.each([
  ['a title without its accents', 'CREME brulee', ['14']],
  ['a note in Turkish lower case', 'fırın', ['15']],
  ["a person's name", 'irem', ['16']],
  ['a place', 'luna', ['14']],
  ['a parent category', 'eating', ['15']],
  ['a percent sign as text', '%', ['15']],
])('finds %s', async (_name, search, expected) => {
  const { listDays } = await createJournal();

  expect(await listDays({ search })).toEqual(expected);
});

it('recalls the same date of an earlier year', async () => {
  const { store } = await createJournal();

  expect(await findRecalledDay(store.database.reader, '2028-12-16')).toEqual({
    date: '2026-12-16',
    titles: ['Cinema'],
  });
});
