import type { Locale } from '@/lib/i18n/languages';

import { getSuggestedCurrency, POPULAR_CURRENCIES, searchCurrencies } from './currencies';

export interface CurrencySection {
  key: 'suggested' | 'selected' | 'popular' | 'all' | 'results';
  currencies: string[];
}

interface SectionOptions {
  query: string;
  locale: Locale;
  /** Listed first while there is no query. */
  pinnedCurrency: string | null;
}

/** Groups the currencies of a picker. Each appears once, and no section is empty. */
export function getCurrencySections({
  query,
  locale,
  pinnedCurrency,
}: SectionOptions): CurrencySection[] {
  const matches = searchCurrencies(query, locale);
  if (query.trim() !== '') {
    return matches.length > 0 ? [{ key: 'results', currencies: matches }] : [];
  }
  const isUnpinned = (code: string): boolean => code !== pinnedCurrency;
  const sections: CurrencySection[] = [
    { key: 'popular', currencies: POPULAR_CURRENCIES.filter(isUnpinned) },
    {
      key: 'all',
      currencies: matches.filter((code) => isUnpinned(code) && !POPULAR_CURRENCIES.includes(code)),
    },
  ];
  if (pinnedCurrency === null) {
    return sections;
  }
  return [
    {
      key: pinnedCurrency === getSuggestedCurrency(locale) ? 'suggested' : 'selected',
      currencies: [pinnedCurrency],
    },
    ...sections,
  ];
}
