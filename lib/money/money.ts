import { data as currencies } from 'currency-codes';
import { Decimal } from 'decimal.js';

export const MAX_AMOUNT_MINOR = 10 ** 13;

/** 40 digits hold the largest amount times any rate exactly, so a conversion rounds once. */
export const MoneyDecimal = Decimal.clone({ precision: 40, rounding: Decimal.ROUND_HALF_UP });

const MINOR_DIGITS_BY_CURRENCY = new Map(currencies.map(({ code, digits }) => [code, digits]));

export interface Money {
  amountMinor: number;
  currency: string;
}

export function isCurrencyCode(code: string): boolean {
  return MINOR_DIGITS_BY_CURRENCY.has(code);
}

export function getMinorDigits(currency: string): number {
  const digits = MINOR_DIGITS_BY_CURRENCY.get(currency);
  if (digits === undefined) {
    throw new RangeError(`currency "${currency}" is not an ISO 4217 code`);
  }
  return digits;
}

/** Returns null when the decimal string `amount` has more decimals than `currency` allows. */
export function convertToMinorUnits(amount: string, currency: string): number | null {
  const amountMinor = new MoneyDecimal(amount).times(10 ** getMinorDigits(currency));
  return amountMinor.isInteger() ? amountMinor.toNumber() : null;
}

export function convertToMajorUnits({ amountMinor, currency }: Money): string {
  const digits = getMinorDigits(currency);
  return new MoneyDecimal(amountMinor).dividedBy(10 ** digits).toFixed(digits);
}

/** A currency with its units per one unit of a base currency, as a decimal string. */
interface CurrencyRate {
  currency: string;
  rate: string;
}

/** Converts between two currencies quoted against one base. Rounds once, half away from zero. */
export function convertAmount(amountMinor: number, from: CurrencyRate, to: CurrencyRate): number {
  const converted = new MoneyDecimal(amountMinor)
    .times(to.rate)
    .times(10 ** getMinorDigits(to.currency))
    .dividedBy(new MoneyDecimal(from.rate).times(10 ** getMinorDigits(from.currency)))
    .round();
  // A small negative amount rounds to -0, which formats with a minus sign.
  return converted.isZero() ? 0 : converted.toNumber();
}
