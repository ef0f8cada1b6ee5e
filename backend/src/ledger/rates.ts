import { and, eq, gte, inArray, lte, or, sql, type SQL } from 'drizzle-orm';
import { convertAmount, type Money } from '../common/money.js';
import type { Database } from '../database/database.js';
import { customRates, fxRates } from '../database/schema/money.js';

/** Follows every date, so it selects the latest stored rate. */
export const LATEST_RATE_DATE = '9999-12-31';

interface DatedRate {
  currency: string;
  date: string;
  perEur: string;
}

/** The stored rates of some currencies. */
export class RateTable {
  private readonly ratesByCurrency = new Map<string, DatedRate[]>();

  /** `rates` is in ascending date order within each currency. */
  constructor(rates: DatedRate[]) {
    for (const currency of new Set(rates.map((rate) => rate.currency))) {
      this.ratesByCurrency.set(
        currency,
        rates.filter((rate) => rate.currency === currency),
      );
    }
  }

  /** Returns the units per euro: the latest rate on or before `date`, else the earliest. */
  findRate(currency: string, date: string): string | null {
    if (currency === 'EUR') {
      return '1';
    }
    const rates = this.ratesByCurrency.get(currency) ?? [];
    return rates[findRateIndex(rates, date)]?.perEur ?? null;
  }

  /** Returns minor units of `toCurrency`, or null when either currency has no rate. */
  convertMoney(money: Money, toCurrency: string, date: string): number | null {
    if (money.currency === toCurrency) {
      return money.amountMinor;
    }
    const fromRate = this.findRate(money.currency, date);
    const toRate = this.findRate(toCurrency, date);
    if (fromRate === null || toRate === null) {
      return null;
    }
    return convertAmount(
      money.amountMinor,
      { currency: money.currency, rate: fromRate },
      { currency: toCurrency, rate: toRate },
    );
  }
}

/** A binary search, since a total over years converts thousands of dates. */
function findRateIndex(rates: DatedRate[], date: string): number {
  let low = 0;
  let high = rates.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((rates[middle]?.date ?? date) <= date) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Matches every feed rate of `currency` that can apply from the first to the last of `dates`. */
function matchApplicableRates(currency: string, dates: string[]): SQL | undefined {
  const sortedDates = dates.toSorted();
  const isCurrency = eq(fxRates.currency, currency);
  const earliestDate = sql`(select min(date) from ${fxRates} where ${isCurrency})`;
  const dateInEffect = sql`(select max(date) from ${fxRates} where ${isCurrency} and date <= ${sortedDates[0]})`;
  return and(
    isCurrency,
    gte(fxRates.date, sql`coalesce(${dateInEffect}, ${earliestDate})`),
    lte(fxRates.date, sql`greatest(${sortedDates.at(-1)}, ${earliestDate})`),
  );
}

/**
 * The table converts on any date from the first to the last of `dates`. Runs no query when
 * `currencies` holds a single currency, since nothing then needs a rate.
 */
export async function loadRateTable(
  database: Database,
  userId: string,
  currencies: string[],
  dates: string[],
): Promise<RateTable> {
  const distinctCurrencies = [...new Set(currencies)];
  if (distinctCurrencies.length < 2) {
    return new RateTable([]);
  }
  const feedRates = await database
    .select()
    .from(fxRates)
    .where(or(...distinctCurrencies.map((currency) => matchApplicableRates(currency, dates))))
    .orderBy(fxRates.date);
  const userRates = await database
    .select()
    .from(customRates)
    .where(and(eq(customRates.userId, userId), inArray(customRates.currency, distinctCurrencies)))
    .orderBy(customRates.date, customRates.version);
  const feedCurrencies = new Set(feedRates.map((rate) => rate.currency));
  return new RateTable([
    ...feedRates,
    ...userRates.filter((rate) => !feedCurrencies.has(rate.currency)),
  ]);
}

/** Converts one amount at the rate of `date`. Returns null when either currency has no rate. */
export async function convertMoneyOnDate(
  database: Database,
  userId: string,
  money: Money,
  toCurrency: string,
  date: string,
): Promise<number | null> {
  const rates = await loadRateTable(database, userId, [money.currency, toCurrency], [date]);
  return rates.convertMoney(money, toCurrency, date);
}
