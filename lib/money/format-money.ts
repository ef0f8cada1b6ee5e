import type { Locale } from '@/lib/i18n/languages';

import { convertToMajorUnits, getMinorDigits, type Money } from './money';

const MINUS_SIGN = '−';

export interface MoneyFormatOptions {
  /** Puts a plus sign before a positive amount. */
  showsPlus?: boolean;
  /** Omits the decimals of a whole amount. */
  trimsZeroDecimals?: boolean;
}

const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(locale: Locale, currency: string, digits: number): Intl.NumberFormat {
  const key = `${locale}.${currency}.${digits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter;
}

export function getDecimalSeparator(locale: Locale): string {
  return locale === 'en' ? '.' : ',';
}

export function formatMoney(
  { amountMinor, currency }: Money,
  locale: Locale,
  options: MoneyFormatOptions = {},
): string {
  const minorDigits = getMinorDigits(currency);
  const amount = Math.abs(amountMinor) / 10 ** minorDigits;
  const digits = options.trimsZeroDecimals && Number.isInteger(amount) ? 0 : minorDigits;
  // Hermes on iOS lacks `signDisplay`.
  const plusSign = options.showsPlus && amountMinor > 0 ? '+' : '';
  return (
    (amountMinor < 0 ? MINUS_SIGN : plusSign) +
    getFormatter(locale, currency, digits).format(amount)
  );
}

/** Splits "$18.50" into "$18" and ".50", and "18,50 €" into "18" and ",50 €". */
export function splitAtDecimals(
  formattedMoney: string,
  locale: Locale,
): [whole: string, decimals: string] {
  const separatorIndex = formattedMoney.search(
    new RegExp(`[${getDecimalSeparator(locale)}]\\d+\\D*$`),
  );
  return separatorIndex < 0
    ? [formattedMoney, '']
    : [formattedMoney.slice(0, separatorIndex), formattedMoney.slice(separatorIndex)];
}

/** The text that an amount field starts with. `parseAmount` reads it back to the same amount. */
export function formatAmountInput(money: Money, locale: Locale): string {
  return convertToMajorUnits(money).replace(/\.0+$/, '').replace('.', getDecimalSeparator(locale));
}

export function formatNumber(value: number, locale: Locale, maximumFractionDigits = 1): string {
  return value.toLocaleString(locale, { maximumFractionDigits });
}

export function formatPercent(fraction: number, locale: Locale): string {
  return fraction.toLocaleString(locale, { style: 'percent' });
}
