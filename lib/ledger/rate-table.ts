import { asc, inArray } from 'drizzle-orm';
import type { Database } from '@/lib/database/local-database';
import { customRates, fxRates, type DatedRate } from '@/lib/database/schema';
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

export class RateTable {
  private constructor(
    private readonly ratesByCurrency: ReadonlyMap<string, readonly DatedRate[]>,
  ) {}

  /** Loads what converts among `currencies`. The user's own rates serve a currency that the feed lacks. */
  static async load(database: Database, currencies: readonly string[]): Promise<RateTable> {
    const distinctCurrencies = [...new Set(currencies)];
    if (distinctCurrencies.length < 2) {
      return new RateTable(new Map());
    }
    const [feedRates, userRates] = await Promise.all([
      database
        .select()
        .from(fxRates)
        .where(inArray(fxRates.currency, distinctCurrencies))
        .orderBy(asc(fxRates.currency), asc(fxRates.date)),
      database.select().from(customRates).orderBy(asc(customRates.date), asc(customRates.id)),
    ]);
    return new RateTable(
      new Map(
        distinctCurrencies.map((currency) => {
          const rates = feedRates.filter((rate) => rate.currency === currency);
          return [
            currency,
            rates.length > 0 ? rates : userRates.filter((rate) => rate.currency === currency),
          ];
        }),
      ),
    );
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
