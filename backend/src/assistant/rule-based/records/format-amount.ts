import { getMinorDigits, MoneyDecimal } from '../../../common/money.js';
import type { InterpreterContext } from '../../interpreter.js';
import type { AmountReading } from '../readers/span.js';

/** Above this, a JavaScript number no longer holds every minor unit. */
const MAX_AMOUNT = 1e11;

export function isStorableAmount(
  { value, currency }: AmountReading,
  context: InterpreterContext,
): boolean {
  return value < MAX_AMOUNT && value * 10 ** getMinorDigits(currency ?? context.mainCurrency) >= 1;
}

/** Rounds to the currency's minor unit, which a split bill can exceed. */
export function formatAmount(
  { value, currency }: AmountReading,
  { mainCurrency }: InterpreterContext,
): { amount: string; currency?: string } {
  const digits = getMinorDigits(currency ?? mainCurrency);
  return { amount: new MoneyDecimal(value).toDecimalPlaces(digits).toFixed(), currency };
}
