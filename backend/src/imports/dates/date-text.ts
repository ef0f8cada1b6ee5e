import { normalizeText } from '../../common/text.js';
import {
  DATE_FILLER_WORDS,
  DAYS_AGO,
  foldDateWord,
  MONTHS,
  SHORT_WEEKDAYS,
  WEEKDAYS,
} from './date-vocabulary.js';

export type DateExpression =
  | { kind: 'relative'; daysAgo: number }
  | { kind: 'weekday'; weekday: number }
  | { kind: 'calendar'; day: number; month: number; year: number | null }
  /** The page decides whether `first` is the day or the month. */
  | { kind: 'numeric'; first: number; second: number; year: number | null };

export interface DateMatch {
  expression: DateExpression;
  /** True when the text holds nothing but the date, a weekday and a time. */
  isStandalone: boolean;
}

const TIME = /(?<![\d./])\d{1,2} ?[:h] ?\d{2}(?::\d{2})?(?: ?[ap]m\b)?/g;
const ISO_DATE = /(?<!\d)(20\d{2})-(\d{2})-(\d{2})/;
const NUMERIC_DATE =
  /(?<![\d.,/-])(\d{1,2}) ?([/.-]) ?(\d{1,2})(?: ?\2 ?(20\d{2}|\d{2}(?!\d))|(?![\d/-]))/;
const MISREAD_ZERO = /\bo(?=\d\b)|(?<=\b\d)o\b/g;
const YEAR = /^20\d{2}$/;
/** OCR sometimes reads one digit twice. The date then counts as having no year. */
const MISREAD_YEAR = /^20\d{3}$/;

function splitWords(text: string): string[] {
  const joined = text.replace(/aujourd\W*hui/, 'aujourdhui').replace('avant-', 'avant');
  return (joined.match(/[a-z]+|\d+/g) ?? []).map(foldDateWord);
}

function isFiller(word: string): boolean {
  return DATE_FILLER_WORDS.has(word) || WEEKDAYS.has(word) || SHORT_WEEKDAYS.has(word);
}

function createMatch(expression: DateExpression, otherWords: string[]): DateMatch {
  const isStandalone = otherWords.every((word) => isFiller(word) || DAYS_AGO.has(word));
  return { expression, isStandalone };
}

function matchIsoDate(text: string): DateMatch | null {
  const match = ISO_DATE.exec(text);
  if (!match) {
    return null;
  }
  const [year = 0, month = 0, day = 0] = match.slice(1).map(Number);
  return createMatch(
    { kind: 'calendar', day, month, year },
    splitWords(text.replace(ISO_DATE, '')),
  );
}

function matchNumericDate(text: string): DateMatch | null {
  const [, first, separator, second, year] = NUMERIC_DATE.exec(text) ?? [];
  const otherWords = splitWords(text.replace(NUMERIC_DATE, ''));
  // Inside a sentence, "4.10" and "7-11" are a number and a name.
  if (!first || (separator !== '/' && !year && !otherWords.every(isFiller))) {
    return null;
  }
  const fullYear = year ? 2000 + (Number(year) % 100) : null;
  return createMatch(
    { kind: 'numeric', first: Number(first), second: Number(second), year: fullYear },
    otherWords,
  );
}

function matchNamedMonth(allWords: string[]): DateMatch | null {
  const words = allWords.filter((word) => !DATE_FILLER_WORDS.has(word));
  // The month after the day is tried first, since "mar. 15 déc." starts with a Tuesday.
  for (const monthOffset of [1, -1]) {
    for (const [dayIndex, dayWord] of words.entries()) {
      const month = MONTHS.get(words[dayIndex + monthOffset] ?? '');
      if (month && /^\d{1,2}$/.test(dayWord)) {
        const others = words.toSpliced(Math.min(dayIndex, dayIndex + monthOffset), 2);
        const year = others.find((word) => YEAR.test(word));
        return createMatch(
          { kind: 'calendar', day: Number(dayWord), month, year: year ? Number(year) : null },
          others.filter((word) => word !== year && !MISREAD_YEAR.test(word)),
        );
      }
    }
  }
  return null;
}

function matchDayName(words: string[]): DateMatch | null {
  const [daysAgo] = words.flatMap((word) => DAYS_AGO.get(word) ?? []);
  if (daysAgo !== undefined) {
    return createMatch({ kind: 'relative', daysAgo }, words);
  }
  const [weekday] = words.flatMap((word) => WEEKDAYS.get(word) ?? []);
  return weekday ? createMatch({ kind: 'weekday', weekday }, words) : null;
}

/** Finds a date written in English, French or Turkish. */
export function findDate(text: string): DateMatch | null {
  const folded = normalizeText(text).replaceAll(MISREAD_ZERO, '0').replaceAll(TIME, ' ');
  const words = splitWords(folded);
  return (
    matchIsoDate(folded) ??
    matchNamedMonth(words) ??
    matchNumericDate(folded) ??
    matchDayName(words)
  );
}

export function parseStandaloneDate(text: string): DateExpression | null {
  const match = findDate(text);
  return match?.isStandalone ? match.expression : null;
}
