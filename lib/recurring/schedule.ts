import type { RecurringPayment } from '@/lib/database/schema';
import { addDays, addMonths, getDayOfMonth, getMonth, getMonthRange } from '@/lib/dates/calendar';

type Schedule = Pick<RecurringPayment, 'interval' | 'nextDate' | 'anchorDay'>;

/** A month that is too short for `anchorDay` uses its last day, as in the server's job. */
function getFollowingDate(date: string, { interval, anchorDay }: Schedule): string {
  if (interval === 'weekly') {
    return addDays(date, 7);
  }
  const { from, to } = getMonthRange(getMonth(addMonths(date, interval === 'monthly' ? 1 : 12)));
  return anchorDay >= getDayOfMonth(to) ? to : addDays(from, anchorDay - 1);
}

/** Returns the occurrences from `nextDate` to `lastDate`, both inclusive. */
export function listOccurrences(schedule: Schedule, lastDate: string): string[] {
  const dates: string[] = [];
  for (let date = schedule.nextDate; date <= lastDate; date = getFollowingDate(date, schedule)) {
    dates.push(date);
  }
  return dates;
}

/** Returns the first occurrence on or after `today`. */
export function getUpcomingOccurrence(schedule: Schedule, today: string): string {
  const lastMissedDate = listOccurrences(schedule, addDays(today, -1)).at(-1);
  return lastMissedDate ? getFollowingDate(lastMissedDate, schedule) : schedule.nextDate;
}
