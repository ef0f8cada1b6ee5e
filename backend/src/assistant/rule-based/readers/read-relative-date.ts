import { addDays, addMonths, type CalendarUnit, getWeekday } from '../../../common/dates.js';
import { hasMarker, isCapitalized } from '../lexicon/term.js';
import { createDateMatch } from './read-calendar-date.js';
import {
  findGovernor,
  getNumber,
  getNumberOrArticle,
  hasReading,
  isContentWord,
  isIntegerBetween,
  type ReaderContext,
  type ReaderMatch,
  type Span,
} from './span.js';

interface RelativeDate {
  date: string;
  spanCount: number;
}

const DAYS_PER_WEEK = 7;
const MAX_UNIT_COUNT = 400;

/** Reads "yesterday", "last Friday", "il y a 3 jours", "2 gün önce" and "next week". */
export function readRelativeDate(
  spans: readonly Span[],
  index: number,
  { today }: ReaderContext,
): ReaderMatch | null {
  const span = spans[index];
  if (hasMarker(span, 'future')) {
    return createDateMatch(spans, index, 1, addDays(today, 1), today);
  }
  const match =
    span?.dayOffset === undefined
      ? (readWeekday(spans, index, today) ??
        readUnitsAway(spans, index, today) ??
        readAdjacentUnit(spans, index, today))
      : { date: addDays(today, span.dayOffset), spanCount: 1 };
  return match && createDateMatch(spans, index, match.spanCount, match.date, today);
}

/** Reads "every month", "/mo", "par semaine", "ayda" and "every Friday". */
export function readPeriod(spans: readonly Span[], index: number): ReaderMatch | null {
  const [span, next] = [spans[index], spans[index + 1]];
  if (!hasMarker(span, 'per') || hasMarker(next, 'ago')) {
    return null;
  }
  if (span?.calendarUnit) {
    // "Weekly groceries" describes one purchase.
    const isAdjective = span.normalized.endsWith('ly') && isContentWord(next);
    return isAdjective
      ? null
      : { reading: { type: 'period', unit: span.calendarUnit }, spanCount: 1 };
  }
  const unit = next?.calendarUnit ?? (next?.weekday && 'week') ?? (next?.time && 'day');
  return unit ? { reading: { type: 'period', unit, weekday: next?.weekday }, spanCount: 2 } : null;
}

function readWeekday(spans: readonly Span[], start: number, today: string): RelativeDate | null {
  const week = readAdjacentUnit(spans, start, today);
  const modifierCount = week?.spanCount ?? Number(hasMarker(spans[start], 'last', 'next'));
  const index =
    start + modifierCount + Number(week !== null && hasMarker(spans[start + modifierCount], 'on'));
  const weekday = spans[index]?.weekday;
  if (weekday === undefined || !isWeekdayInContext(spans, index, modifierCount > 0)) {
    return null;
  }
  const following = spans[index + 1];
  const hasPostModifier = following?.language === 'fr' && hasMarker(following, 'last', 'next');
  const spanCount = index + 1 + Number(hasPostModifier) - start;
  const trailingIndex = start + spanCount + Number(hasMarker(spans[start + spanCount], 'of'));
  const trailingWeek = readAdjacentUnit(spans, trailingIndex, today);
  const anchor = week ?? trailingWeek;
  if (anchor) {
    const date = addDays(anchor.date, weekday - getWeekday(anchor.date));
    return { date, spanCount: week ? spanCount : trailingIndex + anchor.spanCount - start };
  }
  const daysBack = (getWeekday(today) - weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK || DAYS_PER_WEEK;
  const isNext =
    hasMarker(spans[start], 'next') || (hasPostModifier && hasMarker(following, 'next'));
  return { date: addDays(today, isNext ? DAYS_PER_WEEK : -daysBack), spanCount };
}

/** "Sat" and "sun" are also words, "pazar" is also a market, and "Mondays" is a habit. */
function isWeekdayInContext(spans: readonly Span[], index: number, hasModifier: boolean): boolean {
  const [previous, span, next] = [spans[index - 1], spans[index], spans[index + 1]];
  if (span === undefined || hasMarker(span, 'plural')) {
    return false;
  }
  if (span.category !== undefined) {
    const isPriced =
      hasReading(next, 'amount') ||
      (getNumber(next) !== undefined && !isContentWord(spans[index + 2]));
    return hasModifier || (span.stem === span.normalized && !isPriced && next !== undefined);
  }
  if (!hasMarker(span, 'abbreviation') || hasModifier || hasMarker(previous, 'on')) {
    return true;
  }
  const followsValue =
    getNumber(previous) !== undefined ||
    hasReading(previous, 'amount') ||
    previous?.unit !== undefined;
  const isHeading = index === 0 && (next?.text === ':' || next?.category !== undefined);
  const closesHeading = next === undefined || next.text === ':' || next.text === ',';
  return (
    followsValue ||
    isHeading ||
    (closesHeading && isContentWord(previous) && !previous?.personName) ||
    (index > 0 && isCapitalized(span))
  );
}

function readUnitsAway(spans: readonly Span[], index: number, today: string): RelativeDate | null {
  const [first, second, third] = spans.slice(index, index + 3);
  // "A week" is one vocabulary phrase, because it also means "per week".
  if (first?.calendarUnit && hasMarker(first, 'per') && hasMarker(second, 'ago')) {
    return { date: shiftDate(today, first.calendarUnit, -1), spanCount: 2 };
  }
  const isPrefixed = first?.language !== 'tr' && hasMarker(first, 'ago', 'at');
  const [countSpan, unitSpan] = isPrefixed ? [second, third] : [first, second];
  const count = getNumberOrArticle(countSpan);
  const unit = unitSpan?.calendarUnit;
  const direction = isPrefixed ? first : third;
  if (unit === undefined || !isIntegerBetween(count, 1, MAX_UNIT_COUNT)) {
    return null;
  }
  if (hasMarker(direction, 'ago') || direction?.normalized === 'back') {
    return { date: shiftDate(today, unit, -count), spanCount: 3 };
  }
  const isAhead = /^(?:in|dans|sonra)$/.test(direction?.normalized ?? '');
  return isAhead ? { date: shiftDate(today, unit, count), spanCount: 3 } : null;
}

/** "Last week", "le mois prochain". A purchase can be for such a period: "last month's rent". */
function readAdjacentUnit(
  spans: readonly Span[],
  index: number,
  today: string,
): RelativeDate | null {
  const pair = spans.slice(index, index + 2);
  const [modifier, unitSpan] = pair[0]?.language === 'fr' ? pair.toReversed() : pair;
  const unit = unitSpan?.calendarUnit;
  if (unit === undefined || unit === 'day' || !hasMarker(modifier, 'last', 'next')) {
    return null;
  }
  const isModifier =
    hasMarker(unitSpan, 'possessor', 'plural') ||
    (unit !== 'week' && hasMarker(findGovernor(spans, index), 'of'));
  const date = shiftDate(today, unit, hasMarker(modifier, 'last') ? -1 : 1);
  return isModifier ? null : { date, spanCount: 2 };
}

function shiftDate(date: string, unit: CalendarUnit, count: number): string {
  if (unit === 'day' || unit === 'week') {
    return addDays(date, unit === 'week' ? count * DAYS_PER_WEEK : count);
  }
  return addMonths(date, unit === 'year' ? count * 12 : count);
}
