import { getMinorDigits, MoneyDecimal } from '../../../common/money.js';
import type { AmountReading } from '../readers/span.js';

/** Above this, a JavaScript number no longer holds every minor unit. */
const MAX_AMOUNT = 1e11;
const MAX_DECIMAL_COUNT = 4;

export function isStorableAmount({ value, isAmbiguous }: AmountReading): boolean {
  const decimalCount = new MoneyDecimal(value).toSignificantDigits(15).decimalPlaces();
  return !isAmbiguous && value > 0 && value < MAX_AMOUNT && decimalCount <= MAX_DECIMAL_COUNT;
}

/** Keeps the stated decimals, so that validation refuses "780.5 yen" instead of rounding it. */
export function formatAmount({ value, currency }: AmountReading): {
  amount: string;
  currency?: string;
} {
  return { amount: new MoneyDecimal(value).toDecimalPlaces(MAX_DECIMAL_COUNT).toFixed(), currency };
}

/** For a computed amount, such as a third of a bill. */
export function roundToMinorUnit(value: number, currency: string): number {
  return new MoneyDecimal(value).toDecimalPlaces(getMinorDigits(currency)).toNumber();
}
