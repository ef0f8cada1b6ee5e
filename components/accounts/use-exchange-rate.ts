import { useLocalQuery } from '@/hooks/use-local-query';
import { LATEST_RATE_DATE, RateTable } from '@/lib/ledger/rate-table';

/** Returns the units of `toCurrency` for one unit of `currency`, or null while none is known. */
export function useExchangeRate(
  currency: string,
  toCurrency: string,
  date: string = LATEST_RATE_DATE,
): string | null {
  const { data, isPlaceholderData } = useLocalQuery(
    ['exchangeRate', currency, toCurrency, date],
    async (database) => {
      const rates = await RateTable.load(database, [currency, toCurrency], {
        from: date,
        to: date,
      });
      return rates.getRate(currency, toCurrency, date);
    },
  );
  // Placeholder data is the rate of the previous pair of currencies.
  return isPlaceholderData ? null : (data ?? null);
}
