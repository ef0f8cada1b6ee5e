import { fxRates } from '@/lib/database/schema';
import { createTestStore } from '@/test/test-store';

import { LATEST_RATE_DATE, RateTable } from './rate-table';

async function loadRates(range?: { from: string; to: string }) {
  const { reader } = (await createTestStore()).database;
  await reader.insert(fxRates).values([
    { currency: 'USD', date: '2026-03-01', perEur: '1.1' },
    { currency: 'USD', date: '2026-06-01', perEur: '1.2' },
    { currency: 'USD', date: '2026-09-01', perEur: '1.3' },
  ]);
  return RateTable.load(reader, ['USD', 'EUR'], range);
}

it('loads the latest rate by default', async () => {
  const rates = await loadRates();

  expect(rates.getPerEur('USD', LATEST_RATE_DATE)).toBe('1.3');
});

it('loads the rate that was in effect at the start of the range', async () => {
  const rates = await loadRates({ from: '2026-08-01', to: '2026-09-30' });

  expect(rates.getPerEur('USD', '2026-08-01')).toBe('1.2');
});

it('loads the earliest rate for a range that precedes every rate', async () => {
  const rates = await loadRates({ from: '2025-01-01', to: '2025-12-31' });

  expect(rates.getPerEur('USD', '2025-06-15')).toBe('1.1');
});
