import { Temporal } from 'temporal-polyfill';

/** Both bounds are inclusive `YYYY-MM-DD` dates. */
export interface DateRange {
  from: string;
  to: string;
}

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

export function getLocalDate(instant: Date, timeZone: string): string {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate()
    .toString();
}

/** Returns the instant of the local `time` (`HH:mm`) on `date`. */
export function getLocalInstant(date: string, time: string, timeZone: string): Date {
  const local = Temporal.PlainDate.from(date).toZonedDateTime({ timeZone, plainTime: time });
  return new Date(local.epochMilliseconds);
}

/** Intl alone also accepts abbreviations such as "IST", on which the functions here would throw. */
export function isTimeZone(name: string): boolean {
  try {
    // Temporal rejects abbreviations such as "PST", and Intl rejects offsets such as "+05:30".
    Temporal.Now.zonedDateTimeISO(name);
    getLocalDate(new Date(0), name);
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

export function addDays(date: string, dayCount: number): string {
  return Temporal.PlainDate.from(date).add({ days: dayCount }).toString();
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: string, monthCount: number): string {
  return Temporal.PlainDate.from(date).add({ months: monthCount }).toString();
}

export function countDaysBetween(from: string, to: string): number {
  return Temporal.PlainDate.from(from).until(to).days;
}

/** Monday is 1 and Sunday is 7. */
export function getWeekday(date: string): number {
  return Temporal.PlainDate.from(date).dayOfWeek;
}

/** Returns the `YYYY-MM` month of `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Returns the day, the week from Monday, the month or the year that contains `date`. */
export function getCalendarRange(date: string, unit: CalendarUnit): DateRange {
  const day = Temporal.PlainDate.from(date);
  switch (unit) {
    case 'day':
      return { from: date, to: date };
    case 'week':
      return { from: addDays(date, 1 - day.dayOfWeek), to: addDays(date, 7 - day.dayOfWeek) };
    case 'month':
      return {
        from: day.with({ day: 1 }).toString(),
        to: day.with({ day: day.daysInMonth }).toString(),
      };
    case 'year':
      return {
        from: day.with({ month: 1, day: 1 }).toString(),
        to: day.with({ month: 12, day: 31 }).toString(),
      };
  }
}
