import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Calendar dates are `YYYY-MM-DD` strings, which compare in date order. Months are `YYYY-MM`.

/** Both bounds are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

type CalendarUnit = 'day' | 'week' | 'month' | 'year';

function convertToDateString(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addDays(date: string, dayCount: number): string {
  return convertToDateString(addDaysToDate(parseISO(date), dayCount));
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: string, monthCount: number): string {
  return convertToDateString(addMonthsToDate(parseISO(date), monthCount));
}

export function countDaysBetween(from: string, to: string): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(date: string): number {
  return getISODay(parseISO(date));
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(addMonths(`${month}-01`, monthCount));
}

export function getMonthRange(month: string): DateRange {
  const from = `${month}-01`;
  return { from, to: addDays(addMonths(from, 1), -1) };
}

/** Returns the day, the week from Monday, the month or the year that contains `date`. */
export function getCalendarRange(date: string, unit: CalendarUnit): DateRange {
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week':
      return { from: addDays(date, 1 - getWeekday(date)), to: addDays(date, 7 - getWeekday(date)) };
    case 'month':
      return getMonthRange(getMonth(date));
    case 'year':
      return { from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` };
  }
}

export function listDates({ from, to }: DateRange): string[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}
