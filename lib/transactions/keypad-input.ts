import type { Locale } from '@/lib/i18n/languages';
import { formatMoney, formatNumber, getDecimalSeparator } from '@/lib/money/format-money';
import { getMinorDigits, MAX_AMOUNT_MINOR } from '@/lib/money/money';

const MAX_WHOLE_DIGITS = String(MAX_AMOUNT_MINOR).length;

/**
 * Appends a digit or the decimal separator. One decimal more than `currency` has is accepted, so
 * that validation reports it: dropping the separator would turn 780.5 yen into 7805.
 */
export function appendKey(text: string, key: string, currency: string, locale: Locale): string {
  const separator = getDecimalSeparator(locale);
  const [whole = '', decimals] = text.split(separator);
  if (key === separator) {
    return decimals === undefined ? `${whole || '0'}${separator}` : text;
  }
  if (decimals !== undefined) {
    return decimals.length > getMinorDigits(currency) ? text : text + key;
  }
  if (whole === '0') {
    return key;
  }
  return whole.length < MAX_WHOLE_DIGITS ? text + key : text;
}

interface TypedAmountParts {
  /** The grouped digits, after the currency symbol if the locale puts it first. */
  whole: string;
  /** The separator and the decimals, exactly as typed. */
  decimals: string;
  /** The currency symbol, if the locale puts it last. */
  suffix: string;
}

export function formatTypedAmount(
  text: string,
  currency: string,
  locale: Locale,
): TypedAmountParts {
  const [whole = ''] = text.split(getDecimalSeparator(locale));
  const formattedZero = formatMoney({ amountMinor: 0, currency }, locale, {
    trimsZeroDecimals: true,
  });
  const [prefix = '', suffix = ''] = formattedZero.split('0');
  return {
    whole: prefix + formatNumber(Number(whole), locale),
    decimals: text.slice(whole.length),
    suffix,
  };
}
