import type { Locale } from '../common/enums.js';

const DATE_FORMATS = {
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  shortDayMonth: { day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateFormat = keyof typeof DATE_FORMATS;

/** Formats a `YYYY-MM-DD` calendar date. */
export function formatDate(date: string, locale: Locale, format: DateFormat = 'full'): string {
  return new Date(date).toLocaleDateString(locale, { ...DATE_FORMATS[format], timeZone: 'UTC' });
}

export function formatNumber(value: number, locale: Locale, maximumFractionDigits = 2): string {
  return value.toLocaleString(locale, { maximumFractionDigits });
}

/** Formats `ratio` 0.25 as "25%". */
export function formatPercent(ratio: number, locale: Locale): string {
  return ratio.toLocaleString(locale, { style: 'percent' });
}

export function formatList(items: string[], locale: Locale): string {
  return new Intl.ListFormat(locale, { type: 'conjunction' }).format(items);
}
