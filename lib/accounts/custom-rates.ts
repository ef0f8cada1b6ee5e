import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '@/lib/database/local-database';
import { customRates, fxRates } from '@/lib/database/schema';
import { LATEST_RATE_DATE, RateTable } from '@/lib/ledger/rate-table';
import { MoneyDecimal } from '@/lib/money/money';
import type { RecordWriter } from '@/lib/sync/record-writer';

const BASE_CURRENCY = 'EUR';
const STORED_DIGITS = 20;

/** Units of the main currency for one unit of each currency that is a key. */
export type EnteredRates = Record<string, string>;

export interface EditableRate {
  currency: string;
  /** Units of the main currency for one unit of `currency`. Null until one is entered. */
  rate: string | null;
}

async function listCurrenciesWithoutFeed(
  database: Database,
  currencies: string[],
): Promise<string[]> {
  const feedRows = await database
    .selectDistinct({ currency: fxRates.currency })
    .from(fxRates)
    .where(inArray(fxRates.currency, currencies));
  const feedCurrencies = [BASE_CURRENCY, ...feedRows.map(({ currency }) => currency)];
  return currencies.filter((currency) => !feedCurrencies.includes(currency));
}

/**
 * Returns the rates that the user must supply to convert `currency` to `mainCurrency`. Rates are
 * stored against the euro, so when the feed lacks both currencies the euro's rate is needed too.
 */
export async function listEditableRates(
  database: Database,
  currency: string,
  mainCurrency: string,
): Promise<EditableRate[]> {
  if (currency === mainCurrency) {
    return [];
  }
  const missingCurrencies = await listCurrenciesWithoutFeed(database, [currency, mainCurrency]);
  const rates = await RateTable.load(database, [currency, mainCurrency]);
  return [currency, BASE_CURRENCY].slice(0, missingCurrencies.length).map((quotedCurrency) => ({
    currency: quotedCurrency,
    rate: rates.getRate(quotedCurrency, mainCurrency, LATEST_RATE_DATE),
  }));
}

async function savePerEur(
  writer: RecordWriter,
  currency: string,
  date: string,
  exactPerEur: string,
): Promise<void> {
  const perEur = new MoneyDecimal(exactPerEur).toSignificantDigits(STORED_DIGITS).toFixed();
  const sameDayRates = await writer.transaction
    .select({ id: customRates.id })
    .from(customRates)
    .where(and(eq(customRates.currency, currency), eq(customRates.date, date)));
  if (sameDayRates.length === 0) {
    await writer.insert('customRates', { currency, date, perEur });
  }
  for (const { id } of sameDayRates) {
    await writer.update('customRates', id, { perEur });
  }
}

interface RateEntry {
  mainCurrency: string;
  /** The rates apply from this date on, so earlier totals keep theirs. */
  date: string;
  rates: EnteredRates;
}

export async function saveCustomRates(
  writer: RecordWriter,
  { mainCurrency, date, rates }: RateEntry,
): Promise<void> {
  const currencies = [mainCurrency, ...Object.keys(rates)];
  const missingCurrencies = await listCurrenciesWithoutFeed(writer.transaction, currencies);
  const storedRates = await RateTable.load(writer.transaction, currencies);
  const entries = Object.entries(rates);

  // A rate against a currency of the feed gives the main currency's own rate.
  const [knownCurrency = mainCurrency, knownRate = '1'] =
    entries.find(([currency]) => !missingCurrencies.includes(currency)) ?? [];
  const knownPerEur = storedRates.getPerEur(knownCurrency, LATEST_RATE_DATE);
  if (knownPerEur === null) {
    throw new RangeError(`rates has no currency that links "${mainCurrency}" to the euro`);
  }
  const mainPerEur = new MoneyDecimal(knownPerEur).times(knownRate);
  for (const currency of missingCurrencies) {
    await savePerEur(writer, currency, date, mainPerEur.dividedBy(rates[currency] ?? 1).toFixed());
  }
}
