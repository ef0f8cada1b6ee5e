import { Temporal } from 'temporal-polyfill';
import { addDays } from '../common/dates.js';
import type { RecurringInterval } from '../common/enums.js';

export function getDayOfMonth(date: string): number {
  return Temporal.PlainDate.from(date).day;
}

/** The last day of a month also matches any later `anchorDay`. */
export function matchesAnchorDay(date: string, anchorDay: number): boolean {
  return Temporal.PlainDate.from(date).with({ day: anchorDay }).equals(date);
}

/** A month that is too short for `anchorDay` uses its last day. */
export function getNextOccurrence(
  date: string,
  { interval, anchorDay }: { interval: RecurringInterval; anchorDay: number },
): string {
  if (interval === 'weekly') {
    return addDays(date, 7);
  }
  return Temporal.PlainDate.from(date)
    .add(interval === 'monthly' ? { months: 1 } : { years: 1 })
    .with({ day: anchorDay })
    .toString();
}
