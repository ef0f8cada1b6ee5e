import {
  addDays,
  addMonths,
  countDaysBetween,
  getCalendarRange,
  type DateRange,
} from '@/lib/dates/calendar';
import { formatDate, formatDateRange } from '@/lib/dates/format-date';
import type { Locale } from '@/lib/i18n/languages';
import { capitalize } from '@/lib/text/capitalize';

export const PRESET_UNITS = ['week', 'month', 'year'] as const;
export type PresetUnit = (typeof PRESET_UNITS)[number];

export interface StatsPeriod extends DateRange {
  unit: PresetUnit | 'custom';
}

export function getPresetPeriod(unit: PresetUnit, date: string): StatsPeriod {
  return { unit, ...getCalendarRange(date, unit) };
}

/** Moves `date` by `offset` lengths of `period`. */
function shiftDate(date: string, { unit, from, to }: StatsPeriod, offset: number): string {
  switch (unit) {
    case 'month':
      return addMonths(date, offset);
    case 'year':
      return addMonths(date, offset * 12);
    default:
      return addDays(date, offset * (countDaysBetween(from, to) + 1));
  }
}

export function shiftPeriod(period: StatsPeriod, offset: number): StatsPeriod {
  const from = shiftDate(period.from, period, offset);
  return period.unit === 'custom'
    ? { ...period, from, to: shiftDate(period.to, period, offset) }
    : getPresetPeriod(period.unit, from);
}

/** A period in progress is compared up to `today`, with the same part of the previous one. */
export function getComparedRanges(
  period: StatsPeriod,
  today: string,
): { current: DateRange; previous: DateRange } {
  const previous = shiftPeriod(period, -1);
  const isInProgress = period.from <= today && today < period.to;
  return {
    current: { from: period.from, to: isInProgress ? today : period.to },
    previous: {
      from: previous.from,
      to: isInProgress ? shiftDate(today, period, -1) : previous.to,
    },
  };
}

/** Names a whole month or year, and gives the dates of any other range with each year once. */
export function formatPeriod(range: DateRange, locale: Locale, today: string): string {
  const isWhole = (unit: PresetUnit): boolean => {
    const { from, to } = getCalendarRange(range.from, unit);
    return range.from === from && range.to === to;
  };
  if (isWhole('year')) {
    return range.from.slice(0, 4);
  }
  if (isWhole('month')) {
    return capitalize(formatDate(range.from, locale, 'monthYear'), locale);
  }
  return formatDateRange(range, locale, today);
}
