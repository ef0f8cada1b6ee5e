import { getLocales } from 'expo-localization';

import type { Locale } from '@/lib/i18n/languages';
import { normalizeText } from '@/lib/text/normalize-text';

import currencyNames from './currency-names.generated.json';

const NAMES_BY_LOCALE: Record<Locale, Record<string, string>> = currencyNames.names;
const NARROW_SYMBOLS: Record<string, string> = currencyNames.symbols;
const CURRENCY_CODES = Object.keys(NARROW_SYMBOLS);
const CURRENCIES_BY_LOCALE: Record<Locale, string> = { en: 'USD', fr: 'EUR', tr: 'TRY' };

export const POPULAR_CURRENCIES = ['USD', 'EUR', 'GBP', 'TRY', 'CAD', 'CHF'];

export function getCurrencyName(currency: string, locale: Locale): string {
  return NAMES_BY_LOCALE[locale][currency] ?? currency;
}

/** Several currencies share one narrow symbol, so it is shown only beside the name. */
export function getNarrowSymbol(currency: string): string {
  return NARROW_SYMBOLS[currency] ?? currency;
}

/** Returns the currency of the phone's region. A phone with no region gets one by language. */
export function getSuggestedCurrency(locale: Locale): string {
  const { currencyCode } = getLocales()[0];
  return CURRENCY_CODES.find((code) => code === currencyCode) ?? CURRENCIES_BY_LOCALE[locale];
}

/** Matches the code and the names in `locale` and English. An exact code sorts first, then by name. */
export function searchCurrencies(query: string, locale: Locale): string[] {
  const normalizedQuery = normalizeText(query);
  const words = normalizedQuery.split(' ');
  const collator = new Intl.Collator(locale);
  const getRank = (code: string): number => (normalizeText(code) === normalizedQuery ? 0 : 1);

  return CURRENCY_CODES.filter((code) => {
    const searchText = normalizeText(
      `${code} ${getCurrencyName(code, locale)} ${getCurrencyName(code, 'en')}`,
    );
    return words.every((word) => searchText.includes(word));
  }).sort(
    (first, second) =>
      getRank(first) - getRank(second) ||
      collator.compare(getCurrencyName(first, locale), getCurrencyName(second, locale)),
  );
}
