import Papa from 'papaparse';

import { BUILT_IN_CATEGORY_IDS } from '@/lib/categories/built-in-categories';
import { SYNCED_TABLES } from '@/lib/database/synced-tables';
import { i18n } from '@/lib/i18n/i18n';
import { storeRows } from '@/lib/sync/stored-rows';
import { addAccount, addEntry, addTransaction, createTestStore } from '@/test/test-store';

import { exportEntriesCsv, exportTransactionsCsv } from './export-csv';
import { exportJson } from './export-json';

function parseCsv(csv: string) {
  return Papa.parse<Record<string, unknown>>(csv, { header: true, dynamicTyping: true }).data;
}

async function exportExpense(fields: Partial<Parameters<typeof addTransaction>[1]>) {
  const store = await createTestStore();
  await addTransaction(store, { accountId: await addAccount(store), ...fields });
  return exportTransactionsCsv(store.database.reader);
}

beforeEach(() => i18n.changeLanguage('en'));

describe('the transactions CSV', () => {
  it.each(['=2+3', '@home', '+tip', '-5', '=SUM(A1)\nsecond line'])(
    'keeps the note %j as text',
    async (note) => {
      const csv = await exportExpense({ note });

      expect(parseCsv(csv)).toMatchObject([{ Note: `'${note}` }]);
    },
  );

  it('keeps a negative amount as a number', async () => {
    const csv = await exportExpense({ amountMinor: 1250 });

    expect(parseCsv(csv)).toMatchObject([{ Amount: -12.5, Currency: 'USD' }]);
  });

  it('starts with a UTF-8 byte order mark', async () => {
    const csv = await exportExpense({});

    expect([...Buffer.from(csv).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('parses accents, commas and quotes back unchanged', async () => {
    const note = 'Çiğ köfte, crème "brûlée"';

    const csv = await exportExpense({ note });

    expect(parseCsv(csv)).toMatchObject([{ Note: note }]);
  });

  it('names the account and the category', async () => {
    const csv = await exportExpense({ categoryId: BUILT_IN_CATEGORY_IDS.groceries });

    expect(parseCsv(csv)).toMatchObject([{ Account: 'Everyday', Category: 'Groceries' }]);
  });

  it('gives both sides of a transfer between currencies', async () => {
    const store = await createTestStore();
    const accountId = await addAccount(store);
    const toAccountId = await addAccount(store, { name: 'Tokyo', currency: 'JPY' });
    await addTransaction(store, {
      type: 'transfer',
      accountId,
      toAccountId,
      amountMinor: 1000,
      toAmountMinor: 1500,
    });

    const csv = await exportTransactionsCsv(store.database.reader);

    expect(parseCsv(csv)).toMatchObject([
      {
        Amount: -10,
        'To account': 'Tokyo',
        Category: null,
        Subcategory: null,
        'Foreign amount': 1500,
        'Foreign currency': 'JPY',
      },
    ]);
  });

  it('lists the oldest first', async () => {
    const store = await createTestStore();
    const accountId = await addAccount(store);
    for (const date of ['2026-12-02', '2026-12-03', '2026-12-01']) {
      await addTransaction(store, { accountId, date });
    }

    const csv = await exportTransactionsCsv(store.database.reader);

    expect(csv.match(/2026-12-\d\d/g)).toEqual(['2026-12-01', '2026-12-02', '2026-12-03']);
  });
});

describe('the entries CSV', () => {
  it('names the people and the place', async () => {
    const store = await createTestStore();
    const personId = await store.write((writer) => writer.insert('people', { name: 'İrem' }));
    const placeId = await store.write((writer) => writer.insert('places', { label: 'Blue Door' }));
    await addEntry(store, { kind: 'social', title: 'Coffee', personIds: [personId], placeId });

    const csv = await exportEntriesCsv(store.database.reader);

    expect(parseCsv(csv)).toMatchObject([
      { Time: '12:00', Type: 'Social', Title: 'Coffee', People: 'İrem', Place: 'Blue Door' },
    ]);
  });

  it('holds each row once when they span several pages', async () => {
    const store = await createTestStore();
    const rows = Array.from({ length: 4500 }, (_, index) => ({
      id: `entry-${index}`,
      kind: 'note',
      title: `Note ${index}`,
      date: '2026-12-16',
      occurredAt: '2026-12-16T12:00:00.000Z',
    }));
    await storeRows(store.database.reader, 'entries', rows);

    const csv = await exportEntriesCsv(store.database.reader);

    expect(
      parseCsv(csv)
        .map((row) => row.Title)
        .sort(),
    ).toEqual(rows.map((row) => row.title).sort());
  });
});

describe('the JSON export', () => {
  it('has every synced table', async () => {
    const store = await createTestStore();

    const data = JSON.parse(await exportJson(store.database.reader, 'alex@example.com'));

    expect(Object.keys(data)).toEqual(expect.arrayContaining(Object.keys(SYNCED_TABLES)));
  });

  it('has a row’s own fields without the search index', async () => {
    const store = await createTestStore();
    const id = await addEntry(store, { title: 'Slept well' });

    const { entries } = JSON.parse(await exportJson(store.database.reader, 'alex@example.com'));

    expect(entries).toMatchObject([{ id, title: 'Slept well' }]);
    expect(entries[0]).not.toHaveProperty('searchText');
  });
});
