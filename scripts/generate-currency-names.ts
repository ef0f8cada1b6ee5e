// Hermes has no Intl.DisplayNames, so the app ships the names and symbols that Node's Intl gives.
import { data as isoCurrencies } from 'currency-codes';
import { writeFileSync } from 'node:fs';

import { LOCALES } from '../lib/i18n/languages';
import { capitalize } from '../lib/text/capitalize';

const OUTPUT_PATH = 'lib/currencies/currency-names.generated.json';

/** ISO 4217 codes for funds, metals, units of account and testing, which no one pays with. */
const NON_CASH_CODES = new Set(
  'BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(
    ' ',
  ),
);

/** At most three characters, from the Latin and Currency Symbols blocks, to suit a tile in Inter. */
const DISPLAYABLE_SYMBOL = /^[!-\u017F\u20A0-\u20BF]{1,3}$/;

const currencies = isoCurrencies.filter(({ code }) => !NON_CASH_CODES.has(code));

function getCurrencyNames(locale: string): Record<string, string> {
  const displayNames = new Intl.DisplayNames(locale, { type: 'currency', fallback: 'none' });
  return Object.fromEntries(
    currencies.map(({ code, currency: isoName }) => [
      code,
      capitalize(displayNames.of(code) ?? isoName, locale),
    ]),
  );
}

function getNarrowSymbol(currency: string): string {
  const formatter = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  });
  const symbol = formatter.formatToParts(0).find(({ type }) => type === 'currency')?.value ?? '';
  return DISPLAYABLE_SYMBOL.test(symbol) ? symbol : currency;
}

const names = Object.fromEntries(LOCALES.map((locale) => [locale, getCurrencyNames(locale)]));
const symbols = Object.fromEntries(currencies.map(({ code }) => [code, getNarrowSymbol(code)]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ names, symbols }, null, 2)}\n`);
