import type { Locale } from '@/lib/i18n/languages';

import { getDecimalSeparator } from './format-money';
import { convertToMinorUnits, MAX_AMOUNT_MINOR } from './money';

/** Keys of the `errors` translations. */
export type AmountError =
  | 'amount_required'
  | 'amount_invalid'
  | 'amount_not_positive'
  | 'amount_too_many_decimals'
  | 'amount_too_large';

type ParsedAmount =
  { amountMinor: number; error?: never } | { amountMinor?: never; error: AmountError };

const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;

/**
 * Reads a typed or pasted number into a decimal string, or returns null. A keyboard may offer
 * either separator, so the last one marks the decimals, unless it is the locale's grouping
 * separator in front of exactly three digits.
 */
export function parseDecimal(text: string, locale: Locale): string | null {
  const compactText = text.replace(/[\s'’\p{Sc}]/gu, '').replace('−', '-');
  const sign = compactText.startsWith('-') ? '-' : '';
  const digits = compactText.replace(/^[-+]/, '');
  const separators = digits.replace(/\d/g, '');
  if (GROUPED_DIGITS.test(digits) && separators !== getDecimalSeparator(locale)) {
    return sign + digits.replace(/\D/g, '');
  }
  const separatorIndex = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  const whole = separatorIndex < 0 ? digits : digits.slice(0, separatorIndex);
  const decimals = separatorIndex < 0 ? '' : digits.slice(separatorIndex + 1);
  const isWholeValid =
    /^\d*$/.test(whole) ||
    (GROUPED_DIGITS.test(whole) && !whole.includes(digits.charAt(separatorIndex)));
  if (!isWholeValid || !/^\d*$/.test(decimals) || whole + decimals === '') {
    return null;
  }
  return `${sign}${whole.replace(/\D/g, '') || '0'}${decimals && `.${decimals}`}`;
}

/** Reads a balance, which may be zero or negative. */
export function parseSignedAmount(text: string, currency: string, locale: Locale): ParsedAmount {
  if (text.trim() === '') {
    return { error: 'amount_required' };
  }
  const amount = parseDecimal(text, locale);
  if (amount === null) {
    return { error: 'amount_invalid' };
  }
  const amountMinor = convertToMinorUnits(amount, currency);
  if (amountMinor === null) {
    return { error: 'amount_too_many_decimals' };
  }
  // Adding 0 turns -0 into 0.
  return Math.abs(amountMinor) > MAX_AMOUNT_MINOR
    ? { error: 'amount_too_large' }
    : { amountMinor: amountMinor + 0 };
}

export function parseAmount(text: string, currency: string, locale: Locale): ParsedAmount {
  const parsed = parseSignedAmount(text, currency, locale);
  return parsed.error === undefined && parsed.amountMinor <= 0
    ? { error: 'amount_not_positive' }
    : parsed;
}
