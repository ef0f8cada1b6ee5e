import { Temporal } from 'temporal-polyfill';
import { addMonths, countDaysBetween } from '../../../common/dates.js';
import { hasMarker } from '../lexicon/term.js';
import {
  findGovernor,
  getNumber,
  isAttached,
  isContentWord,
  isIntegerBetween,
  type ReaderContext,
  type ReaderMatch,
  type Span,
} from './span.js';

interface DateParts {
  day: number;
  month?: number;
  year?: number;
  spanCount: number;
}

const ORDINAL_SUFFIX = /^(?:st|nd|rd|th|er)$/;
const NUMERIC_DATE =
  /^([0-9]{1,2})(?:\/([0-9]{1,2})(?:\/([0-9]{2}|[0-9]{4}))?|\.([0-9]{1,2})\.([0-9]{4}))$/;
const ISO_DATE = /^([0-9]{4})-([0-9]{2})-([0-9]{2})$/;
/** A date with no year that is at most this far ahead lies in the future, not in the past year. */
const MAX_DAYS_AHEAD = 150;
/** "8/10" is more often a rating than a date, unless that date is recent. */
const MAX_NUMERIC_DATE_AGE_DAYS = 62;

/** Reads "Dec 3rd", "le 1er décembre", "5 Aralık'ta", "on the 3rd" and "12/03". */
export function readCalendarDate(
  spans: readonly Span[],
  index: number,
  context: ReaderContext,
): ReaderMatch | null {
  const numericParts = readNumericParts(spans[index], context);
  const parts =
    numericParts ??
    readMonthFirst(spans, index) ??
    readDayFirst(spans, index, context) ??
    readDayOfMonth(spans, index);
  const date = parts && resolveDate(parts, context.today);
  if (!parts || !date) {
    return null;
  }
  const isFraction =
    numericParts !== null &&
    parts.year === undefined &&
    Math.abs(countDaysBetween(date, context.today)) > MAX_NUMERIC_DATE_AGE_DAYS;
  return isFraction ? null : createDateMatch(spans, index, parts.spanCount, date, context.today);
}

/** A date that a record is for ("tickets for Friday") or since is not the date of that record. */
export function createDateMatch(
  spans: readonly Span[],
  index: number,
  spanCount: number,
  date: string,
  today: string,
): ReaderMatch {
  const [last, next] = [spans[index + spanCount - 1], spans[index + spanCount]];
  const isReference =
    hasMarker(findGovernor(spans, index), 'for', 'since') ||
    (next?.language === 'tr' && hasMarker(next, 'for', 'since')) ||
    (last?.language === 'tr' && hasMarker(last, 'dative', 'ablative', 'possessor'));
  if (isReference) {
    return { reading: { type: 'irrelevant' }, spanCount };
  }
  return { reading: { type: date > today ? 'future' : 'date', date }, spanCount };
}

function readNumericParts(span: Span | undefined, { language }: ReaderContext): DateParts | null {
  const [, isoYear, isoMonth, isoDay] = ISO_DATE.exec(span?.stem ?? '') ?? [];
  if (isoYear !== undefined) {
    return { year: Number(isoYear), month: Number(isoMonth), day: Number(isoDay), spanCount: 1 };
  }
  const fields = NUMERIC_DATE.exec(span?.stem ?? '')
    ?.slice(1)
    .filter(Boolean)
    .map(Number);
  const [first, second, year] = fields ?? [];
  if (first === undefined || second === undefined) {
    return null;
  }
  const isMonthFirst = second > 12 || (language === 'en' && first <= 12);
  const [month, day] = isMonthFirst ? [first, second] : [second, first];
  return { month, day, year: year !== undefined && year < 100 ? 2000 + year : year, spanCount: 1 };
}

function readDay(spans: readonly Span[], index: number): DateParts | null {
  const [span, next] = [spans[index], spans[index + 1]];
  const day = span?.ordinal ?? getNumber(span);
  if (!isIntegerBetween(day, 1, 31) || span?.reading || next?.unit) {
    return null;
  }
  const hasSuffix = isAttached(next) && ORDINAL_SUFFIX.test(next?.normalized ?? '');
  return { day, spanCount: hasSuffix ? 2 : 1 };
}

function readMonthFirst(spans: readonly Span[], index: number): DateParts | null {
  const { month, language } = spans[index] ?? {};
  const gapCount = Number(spans[index + 1]?.text === '.' || spans[index + 1]?.normalized === 'the');
  const parts = month && language === 'en' ? readDay(spans, index + 1 + gapCount) : null;
  return (
    parts && withYear(spans, index, { ...parts, month, spanCount: 1 + gapCount + parts.spanCount })
  );
}

function readDayFirst(
  spans: readonly Span[],
  index: number,
  { language }: ReaderContext,
): DateParts | null {
  const parts = readDay(spans, index);
  if (!parts) {
    return null;
  }
  const monthIndex =
    index + parts.spanCount + Number(hasMarker(spans[index + parts.spanCount], 'of'));
  const month = spans[monthIndex]?.month;
  // In "coffee 4 dec 3" the first number is the price.
  if (
    month === undefined ||
    (language === 'en' && parts.spanCount === 1 && readMonthFirst(spans, monthIndex))
  ) {
    return null;
  }
  return withYear(spans, index, { ...parts, month, spanCount: monthIndex + 1 - index });
}

/** A day with no month: "on the 3rd", "le 3", "ayın 3'ünde". */
function readDayOfMonth(spans: readonly Span[], index: number): DateParts | null {
  const [span, daySpan] = [spans[index], spans[index + 1]];
  const parts = readDay(spans, index + 1);
  const next = spans[index + 1 + (parts?.spanCount ?? 0)];
  if (!parts || next?.month !== undefined || hasMarker(next, 'of', 'measure', 'times')) {
    return null;
  }
  const isOrdinal = parts.spanCount > 1 || daySpan?.ordinal !== undefined;
  const isIntroduced =
    (span?.normalized === 'the' &&
      isOrdinal &&
      (hasMarker(spans[index - 1], 'on') || !isContentWord(next))) ||
    span?.normalized === 'le' ||
    (span?.calendarUnit === 'month' && span.language === 'tr' && hasMarker(span, 'possessor'));
  return isIntroduced ? { ...parts, spanCount: parts.spanCount + 1 } : null;
}

/** A four-digit number after a date is a price unless it is a year close to the present. */
function withYear(spans: readonly Span[], index: number, parts: DateParts): DateParts {
  const next = spans[index + parts.spanCount];
  const isYear = next?.reading === undefined && /^20[23][1-9]$/.test(next?.stem ?? '');
  return isYear ? { ...parts, year: next?.number, spanCount: parts.spanCount + 1 } : parts;
}

function resolveDate({ day, month, year }: DateParts, today: string): string | null {
  if (month === undefined) {
    return (
      [today, addMonths(today, -1)]
        .map((date) => createDate(Number(date.slice(0, 4)), Number(date.slice(5, 7)), day))
        .find((date) => date !== null && date <= today) ?? null
    );
  }
  const currentYear = Number(today.slice(0, 4));
  if (year !== undefined) {
    return createDate(year, month, day);
  }
  return (
    [currentYear + 1, currentYear, currentYear - 1]
      .map((candidate) => createDate(candidate, month, day))
      .find((date) => date !== null && countDaysBetween(today, date) <= MAX_DAYS_AHEAD) ?? null
  );
}

function createDate(year: number, month: number, day: number): string | null {
  if (!isIntegerBetween(year, 1900, 2200) || !isIntegerBetween(month, 1, 12) || day < 1) {
    return null;
  }
  const date = Temporal.PlainDate.from({ year, month, day });
  return date.day === day ? date.toString() : null;
}
