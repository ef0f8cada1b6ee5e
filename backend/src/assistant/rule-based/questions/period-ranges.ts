import { Temporal } from 'temporal-polyfill';
import {
  addDays,
  addMonths,
  getCalendarRange,
  type CalendarUnit,
  type DateRange,
} from '../../../common/dates.js';

export function shiftDate(date: string, unit: CalendarUnit, count: number): string {
  return unit === 'day' || unit === 'week'
    ? addDays(date, unit === 'week' ? count * 7 : count)
    : addMonths(date, unit === 'year' ? count * 12 : count);
}

/** Returns the calendar `unit` that lies `count` units before the one that holds `today`. */
export function getEarlierUnit(today: string, unit: CalendarUnit, count: number): DateRange {
  return getCalendarRange(shiftDate(today, unit, -count), unit);
}

/** Returns the `count` units that end with `today`. */
export function getTrailingRange(today: string, unit: CalendarUnit, count: number): DateRange {
  return { from: addDays(shiftDate(today, unit, -count), 1), to: today };
}

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** Returns null for a date that does not exist, such as February 30. */
export function createDate(year: number, month: number, day: number): string | null {
  if (![year, month, day].every((part) => Number.isInteger(part) && part > 0)) {
    return null;
  }
  const date = Temporal.PlainDate.from({ year, month, day });
  return date.month === month && date.day === day ? date.toString() : null;
}

/** Returns the latest run of `monthCount` months from `firstMonth` that has begun by `today`. */
export function getLatestMonths(today: string, firstMonth: number, monthCount: number): DateRange {
  const start = addMonths(getCalendarRange(today, 'year').from, firstMonth - 1);
  const from = start <= today ? start : addMonths(start, -12);
  return { from, to: addDays(addMonths(from, monthCount), -1) };
}

export function shiftYears({ from, to }: DateRange, yearCount: number): DateRange {
  // Shifting the day after `to` keeps the last day of February last.
  return {
    from: addMonths(from, yearCount * 12),
    to: addDays(addMonths(addDays(to, 1), yearCount * 12), -1),
  };
}
