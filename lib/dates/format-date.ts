import type { Locale } from '@/lib/i18n/languages';

import type { DateRange } from './calendar';

const DATE_STYLES = {
  full: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatterStyle = keyof typeof DATE_STYLES;
type DateStyle = Exclude<FormatterStyle, 'time'>;

const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(locale: Locale, style: FormatterStyle): Intl.DateTimeFormat {
  const key = `${locale}.${style}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
  formatters.set(key, formatter);
  return formatter;
}

/** `date` is `YYYY-MM-DD` or `YYYY-MM`. */
export function formatDate(date: string, locale: Locale, style: DateStyle): string {
  return getFormatter(locale, style).format(new Date(date));
}

/** Shows the year only when it is not the year of `today`. */
export function formatShortDate(date: string, locale: Locale, today: string): string {
  return formatDate(
    date,
    locale,
    date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear',
  );
}

export function formatDateRange({ from, to }: DateRange, locale: Locale, today: string): string {
  if (from.slice(0, 4) !== to.slice(0, 4)) {
    return [from, to].map((date) => formatDate(date, locale, 'dayMonthYear')).join(' – ');
  }
  const end = formatShortDate(to, locale, today);
  return from === to ? end : `${formatDate(from, locale, 'dayMonth')} – ${end}`;
}

/** `time` is `HH:mm`. */
export function formatTime(time: string, locale: Locale): string {
  return getFormatter(locale, 'time').format(new Date(`1970-01-01T${time}:00Z`));
}
