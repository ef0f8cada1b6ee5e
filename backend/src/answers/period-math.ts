import {
  addDays,
  countDaysBetween,
  getCalendarRange,
  type CalendarUnit,
  type DateRange,
} from '../common/dates.js';

export const CALENDAR_UNITS: CalendarUnit[] = ['day', 'week', 'month', 'year'];
const DAYS_PER_MONTH = 365.25 / 12;

export function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

/** Returns the unit when `period` is exactly one calendar day, week, month or year. */
export function findCalendarUnit(period: DateRange): CalendarUnit | undefined {
  return CALENDAR_UNITS.find((unit) => {
    const range = getCalendarRange(period.from, unit);
    return range.from === period.from && range.to === period.to;
  });
}

/** Returns the previous calendar unit, or as many days as `period` has, ending the day before it. */
export function getPrecedingPeriod(period: DateRange): DateRange {
  const unit = findCalendarUnit(period);
  const to = addDays(period.from, -1);
  return unit ? getCalendarRange(to, unit) : { from: addDays(period.from, -countDays(period)), to };
}

export function getElapsedPeriod(period: DateRange, today: string): DateRange {
  return period.from <= today && today < period.to ? { from: period.from, to: today } : period;
}

/** Shortens the preceding period to the days of `period` that have elapsed, for a fair trend. */
export function getTrendPeriod(period: DateRange, today: string): DateRange {
  const preceding = getPrecedingPeriod(period);
  if (period.to <= today) {
    return preceding;
  }
  const to = addDays(preceding.from, countDays(getElapsedPeriod(period, today)) - 1);
  return to < preceding.to ? { from: preceding.from, to } : preceding;
}

/** Returns the divisor of an average. A period from the first of a month counts each month that it touches. */
export function countUnits(period: DateRange, unit: 'day' | 'week' | 'month'): number {
  const dayCount = countDays(period);
  if (unit === 'day') {
    return dayCount;
  }
  if (unit === 'week') {
    return Math.max(1, dayCount / 7);
  }
  return period.from.endsWith('-01')
    ? getMonthIndex(period.to) - getMonthIndex(period.from) + 1
    : Math.max(1, Math.round(dayCount / DAYS_PER_MONTH));
}

function getMonthIndex(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}
