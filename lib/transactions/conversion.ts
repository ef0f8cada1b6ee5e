import {
  applyRate,
  getImpliedRate,
  isRateInRange,
  parseRate,
  type RateError,
} from '@/lib/accounts/exchange-rates';
import type { Locale } from '@/lib/i18n/languages';
import { MAX_AMOUNT_MINOR } from '@/lib/money/money';
import { parseAmount, type AmountError } from '@/lib/money/parse-amount';

/** The user types either the rate or the converted amount, and the other one follows. */
export interface ConversionInput {
  field: 'rate' | 'convertedAmount';
  text: string;
}

export interface Conversion {
  toCurrency: string;
  input: ConversionInput;
  /** Null while it cannot be derived. */
  rate: string | null;
  convertedMinor: number | null;
  /** Belongs to the field of `input`. */
  error: AmountError | RateError | null;
}

interface ConversionSource {
  /** Undefined while the typed amount is not valid. */
  amountMinor: number | undefined;
  currency: string;
}

export function resolveConversion(
  { amountMinor, currency }: ConversionSource,
  toCurrency: string,
  input: ConversionInput,
  locale: Locale,
): Conversion {
  const conversion = { toCurrency, input, rate: null, convertedMinor: null, error: null };
  const source = amountMinor === undefined ? null : { amountMinor, currency };

  if (input.field === 'convertedAmount') {
    const { amountMinor: convertedMinor, error } = parseAmount(input.text, toCurrency, locale);
    if (error !== undefined) {
      return { ...conversion, error };
    }
    const target = { amountMinor: convertedMinor, currency: toCurrency };
    const impliedRate = source && getImpliedRate(source, target);
    return impliedRate === null || isRateInRange(impliedRate)
      ? { ...conversion, convertedMinor, rate: impliedRate }
      : { ...conversion, error: 'rate_out_of_range' };
  }

  const { rate = null, error = null } = parseRate(input.text, locale);
  if (rate === null || source === null) {
    return { ...conversion, rate, error };
  }
  const convertedMinor = applyRate(source, rate, toCurrency);
  if (convertedMinor === 0 || convertedMinor > MAX_AMOUNT_MINOR) {
    return { ...conversion, rate, error: 'rate_out_of_range' };
  }
  return { ...conversion, rate, convertedMinor };
}
