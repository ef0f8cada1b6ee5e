import { and, asc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { customRates, fxRates, type DatedRate } from '@/lib/database/schema';
import type { DateRange } from '@/lib/dates/calendar';
import { convertAmount, MoneyDecimal, type Money } from '@/lib/money/money';

/** Sorts after every date, so it selects the latest stored rate. */
export const LATEST_RATE_DATE = '9999-12-31';

/** Returns the latest rate on or before `date`, else the earliest. `rates` is in date order. */
function findRate(rates: readonly DatedRate[], date: string): DatedRate | undefined {
  let low = 0;
  let high = rates.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((rates[middle]?.date ?? '') <= date) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return rates[low];
}

/** Returns, in date order, every rate that `findRate` can select for a date of `range`. */
function listFeedRates(
  database: Database,
  currency: string,
  { from, to }: DateRange,
): Promise<DatedRate[]> {
  const isCurrency = eq(fxRates.currency, currency);
  const earliestDate = sql`(select min(${fxRates.date}) from ${fxRates} where ${isCurrency})`;
  const dateInEffect = sql`(select max(${fxRates.date}) from ${fxRates} where ${isCurrency} and ${fxRates.date} <= ${from})`;
  return database
    .select()
    .from(fxRates)
    .where(
      and(
        isCurrency,
        sql`${fxRates.date} between coalesce(${dateInEffect}, '') and max(${to}, ${earliestDate})`,
      ),
    )
    .orderBy(asc(fxRates.date));
}

function listCustomRates(database: Database, currency: string): Promise<DatedRate[]> {
  return database
    .select()
    .from(customRates)
    .where(eq(customRates.currency, currency))
    .orderBy(asc(customRates.date), asc(customRates.id));
}

export class RateTable {
  private constructor(
    private readonly ratesByCurrency: ReadonlyMap<string, readonly DatedRate[]>,
  ) {}

  /**
   * Loads what converts among `currencies` on the dates of `range`, or by default at the latest rate.
   * The user's own rates serve a currency that the feed lacks.
   */
  static async load(
    database: Database,
    currencies: readonly string[],
    range: DateRange = { from: LATEST_RATE_DATE, to: LATEST_RATE_DATE },
  ): Promise<RateTable> {
    const distinctCurrencies = [...new Set(currencies)];
    const ratesByCurrency = new Map<string, DatedRate[]>();
    if (distinctCurrencies.length > 1) {
      for (const currency of distinctCurrencies) {
        const feedRates = await listFeedRates(database, currency, range);
        ratesByCurrency.set(
          currency,
          feedRates.length > 0 ? feedRates : await listCustomRates(database, currency),
        );
      }
    }
    return new RateTable(ratesByCurrency);
  }

  getPerEur(currency: string, date: string): string | null {
    return currency === 'EUR'
      ? '1'
      : (findRate(this.ratesByCurrency.get(currency) ?? [], date)?.perEur ?? null);
  }

  /** Units of `toCurrency` for one unit of `fromCurrency`, to six significant digits. */
  getRate(fromCurrency: string, toCurrency: string, date: string): string | null {
    const fromRate = this.getPerEur(fromCurrency, date);
    const toRate = this.getPerEur(toCurrency, date);
    return (
      fromRate &&
      toRate &&
      new MoneyDecimal(toRate).dividedBy(fromRate).toSignificantDigits(6).toFixed()
    );
  }

  /** Returns minor units of `toCurrency`, or null when either currency has no rate. */
  convert({ amountMinor, currency }: Money, toCurrency: string, date: string): number | null {
    if (currency === toCurrency) {
      return amountMinor;
    }
    const fromRate = this.getPerEur(currency, date);
    const toRate = this.getPerEur(toCurrency, date);
    if (fromRate === null || toRate === null) {
      return null;
    }
    return convertAmount(
      amountMinor,
      { currency, rate: fromRate },
      { currency: toCurrency, rate: toRate },
    );
  }
}
