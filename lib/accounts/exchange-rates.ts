import { z } from 'zod';

import type { Locale } from '@/lib/i18n/languages';
import { translateErrorCode } from '@/lib/i18n/translate-error';
import { getDecimalSeparator } from '@/lib/money/format-money';
import { convertAmount, convertToMajorUnits, MoneyDecimal, type Money } from '@/lib/money/money';
import { parseDecimal } from '@/lib/money/parse-amount';

// Any product or quotient of two such rates still fits the server's 15 whole digits.
const MIN_RATE = 1e-7;
const MAX_RATE = 1e7;
const MAX_RATE_DECIMALS = 30;
const IMPLIED_RATE_DIGITS = [6, 10, 20];

/** Keys of the `errors` translations. */
export type RateError = 'rate_required' | 'rate_invalid' | 'rate_out_of_range';

type ParsedRate = { rate: string; error?: never } | { rate?: never; error: RateError };

export function isRateInRange(rate: string): boolean {
  return Number(rate) >= MIN_RATE && Number(rate) <= MAX_RATE;
}

/** Rates often have three decimals, so a lone separator of either kind marks the decimals. */
export function parseRate(text: string, locale: Locale): ParsedRate {
  if (text.trim() === '') {
    return { error: 'rate_required' };
  }
  const separatorCount = text.replace(/[^.,]/g, '').length;
  const localText = separatorCount === 1 ? text.replace(/[.,]/, getDecimalSeparator(locale)) : text;
  const rate = parseDecimal(localText, locale);
  if (rate === null || Number(rate) <= 0) {
    return { error: 'rate_invalid' };
  }
  return isRateInRange(rate)
    ? { rate: new MoneyDecimal(rate).toDecimalPlaces(MAX_RATE_DECIMALS).toFixed() }
    : { error: 'rate_out_of_range' };
}

/** Validates a form that has one typed rate for each currency code. */
export function createRatesSchema(
  locale: Locale,
): z.ZodType<Record<string, string>, Record<string, string>> {
  const rateSchema = z.string().transform((text, context) => {
    const { rate, error } = parseRate(text, locale);
    if (error !== undefined) {
      context.addIssue(translateErrorCode(error));
      return z.NEVER;
    }
    return rate;
  });
  return z.record(z.string(), rateSchema);
}

/** `parseRate` reads the result back to the same rate. */
export function formatRateInput(rate: string | null, locale: Locale): string {
  return rate?.replace('.', getDecimalSeparator(locale)) ?? '';
}

/** Reads "1 USD = 1.36 CAD". */
export function formatRate(
  rate: string,
  currency: string,
  toCurrency: string,
  locale: Locale,
): string {
  const rounded = new MoneyDecimal(rate).toSignificantDigits(5);
  const shortRate = rounded.toFixed(Math.max(2, rounded.decimalPlaces()));
  return `1 ${currency} = ${formatRateInput(shortRate, locale)} ${toCurrency}`;
}

/** `rate` is the units of `toCurrency` for one unit of the money's currency. */
export function applyRate(
  { amountMinor, currency }: Money,
  rate: string,
  toCurrency: string,
): number {
  return convertAmount(amountMinor, { currency, rate: '1' }, { currency: toCurrency, rate });
}

/** Returns a short rate for which `applyRate` turns `source` into exactly `target`. */
export function getImpliedRate(source: Money, target: Money): string {
  const quotient = new MoneyDecimal(convertToMajorUnits(target)).dividedBy(
    convertToMajorUnits(source),
  );
  const shortRate = IMPLIED_RATE_DIGITS.map((digits) =>
    quotient.toSignificantDigits(digits).toFixed(),
  ).find((rate) => applyRate(source, rate, target.currency) === target.amountMinor);
  return shortRate ?? quotient.toFixed(MAX_RATE_DECIMALS);
}
