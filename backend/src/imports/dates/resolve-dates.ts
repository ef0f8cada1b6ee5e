import { Temporal } from 'temporal-polyfill';
import { addDays, countDaysBetween, getWeekday } from '../../common/dates.js';
import type { DateExpression } from './date-text.js';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** Banks show a value date a few days ahead. That is likelier than the same day a year ago. */
const MAX_DAYS_AHEAD = 4;
const LEAP_YEAR_PERIOD = 4;

function createDate(year: number, month: number, day: number): string | null {
  if (month < 1 || month > 12 || day < 1) {
    return null;
  }
  const date = Temporal.PlainDate.from({ year, month, day }, { overflow: 'constrain' });
  return date.day === day ? date.toString() : null;
}

function resolveCalendarDate(
  { day, month, year }: { day: number; month: number; year: number | null },
  today: string,
): string | null {
  const latestDate = addDays(today, MAX_DAYS_AHEAD);
  const latestYear = Temporal.PlainDate.from(latestDate).year;
  const years = year
    ? [year]
    : Array.from({ length: LEAP_YEAR_PERIOD + 1 }, (_, index) => latestYear - index);
  const dates = years.map((each) => createDate(each, month, day));
  return dates.find((date) => date !== null && date <= latestDate) ?? null;
}

/** Returns the latest date that `expression` can mean, or null when it is invalid or in the future. */
export function resolveDate(
  expression: DateExpression,
  today: string,
  order: DateOrder,
): string | null {
  switch (expression.kind) {
    case 'relative':
      return addDays(today, -expression.daysAgo);
    case 'weekday':
      return addDays(today, -((getWeekday(today) - expression.weekday + 7) % 7));
    case 'calendar':
      return resolveCalendarDate(expression, today);
    case 'numeric': {
      const { first, second, year } = expression;
      const [day, month] = order === 'dayFirst' ? [first, second] : [second, first];
      return resolveCalendarDate({ day, month, year }, today);
    }
  }
}

/** Picks the order in which more dates are valid, then the one with the shorter span of days. */
export function detectDateOrder(
  expressions: DateExpression[],
  today: string,
  defaultOrder: DateOrder,
): DateOrder {
  const measureOrder = (order: DateOrder): { validCount: number; dayCount: number } => {
    const dates = expressions.flatMap((each) => resolveDate(each, today, order) ?? []).toSorted();
    const dayCount = countDaysBetween(dates[0] ?? today, dates.at(-1) ?? today);
    return { validCount: dates.length, dayCount };
  };
  const otherOrder = defaultOrder === 'dayFirst' ? 'monthFirst' : 'dayFirst';
  const preferred = measureOrder(defaultOrder);
  const other = measureOrder(otherOrder);
  const advantage = other.validCount - preferred.validCount || preferred.dayCount - other.dayCount;
  return advantage > 0 ? otherOrder : defaultOrder;
}
