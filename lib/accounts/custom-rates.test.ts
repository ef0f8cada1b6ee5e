import { fxRates } from '@/lib/database/schema';
import { RateTable } from '@/lib/ledger/rate-table';
import { createTestStore } from '@/test/test-store';

import { listEditableRates, saveCustomRates, type EnteredRates } from './custom-rates';

async function createStoreWithDollarFeed() {
  const store = await createTestStore();
  const database = store.database.reader;
  await database.insert(fxRates).values({ currency: 'USD', date: '2026-01-01', perEur: '1.1' });
  const enterRates = (mainCurrency: string, date: string, rates: EnteredRates) =>
    store.write((writer) => saveCustomRates(writer, { mainCurrency, date, rates }));
  return { database, enterRates };
}

it.each<[string, string, string, EnteredRates]>([
  ['the account currency', 'MAD', 'USD', { MAD: '0.103' }],
  ['the account currency, for a user in euros', 'MAD', 'EUR', { MAD: '0.093' }],
  ['the main currency', 'USD', 'MAD', { USD: '9.7' }],
  ['the main currency, for an account in euros', 'EUR', 'MAD', { EUR: '10.8' }],
  ['both currencies', 'DZD', 'MAD', { DZD: '0.071', EUR: '10.8' }],
])(
  'reads back the entered rates when the feed lacks %s',
  async (_, currency, mainCurrency, rates) => {
    const { database, enterRates } = await createStoreWithDollarFeed();

    await enterRates(mainCurrency, '2026-06-01', rates);

    const editableRates = await listEditableRates(database, currency, mainCurrency);
    expect(editableRates.map((entry) => [entry.currency, entry.rate])).toEqual(
      Object.entries(rates),
    );
  },
);

it('replaces a rate entered on the same day', async () => {
  const { database, enterRates } = await createStoreWithDollarFeed();
  await enterRates('EUR', '2026-06-01', { MAD: '9' });

  await enterRates('EUR', '2026-06-01', { MAD: '0.09' });

  expect(await listEditableRates(database, 'MAD', 'EUR')).toMatchObject([{ rate: '0.09' }]);
});

it('keeps the earlier rate for earlier dates', async () => {
  const { database, enterRates } = await createStoreWithDollarFeed();
  await enterRates('EUR', '2026-01-10', { MAD: '0.1' });

  await enterRates('EUR', '2026-06-01', { MAD: '0.08' });

  const rates = await RateTable.load(database, ['MAD', 'EUR']);
  expect(rates.getRate('MAD', 'EUR', '2026-02-01')).toBe('0.1');
});
