import { LOCALES } from '../../common/enums.js';
import { normalizeText } from '../../common/text.js';

// Bank apps format dates with the Unicode CLDR data, so the names come from the same data.

type NameStyle = 'long' | 'short';

/** Folds a word, and the `ii` that a model without Turkish letters reads for `ü`. */
export function foldDateWord(word: string): string {
  return normalizeText(word).replaceAll('ii', 'u').replaceAll(/['.]/g, '');
}

/** 1 January 2024 is a Monday, so day N of that month is ISO weekday N. */
function listNames(field: 'month' | 'weekday', style: NameStyle): [string, number][] {
  return LOCALES.flatMap((locale) => {
    const format = new Intl.DateTimeFormat(locale, { [field]: style, timeZone: 'UTC' });
    return Array.from({ length: field === 'month' ? 12 : 7 }, (_, index): [string, number] => {
      const time = field === 'month' ? Date.UTC(2024, index, 1) : Date.UTC(2024, 0, index + 1);
      return [foldDateWord(format.format(time)), index + 1];
    });
  });
}

export const MONTHS = new Map([
  ...listNames('month', 'long'),
  ...listNames('month', 'short'),
  ['sept', 9],
  ['fev', 2],
  ['aou', 8],
]);

export const WEEKDAYS = new Map(listNames('weekday', 'long'));

export const SHORT_WEEKDAYS = new Set(listNames('weekday', 'short').map(([name]) => name));

export const DAYS_AGO = new Map([
  ['today', 0],
  ['yesterday', 1],
  ['aujourdhui', 0],
  ['hier', 1],
  ['avanthier', 2],
  ['bugun', 0],
  ['dun', 1],
]);

/** Words that may stand beside a date without making it part of a sentence. */
export const DATE_FILLER_WORDS = new Set([
  'on',
  'at',
  'of',
  'le',
  'a',
  'st',
  'nd',
  'rd',
  'th',
  'er',
]);
