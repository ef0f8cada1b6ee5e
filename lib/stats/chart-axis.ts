import { getDayOfMonth } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format-date';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { formatNumber } from '@/lib/money/format-money';

import type { TimeSeries } from './time-series';

/** Each has a half that is as round as itself. */
const ROUND_MULTIPLES = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];
const MAGNITUDES = [
  ['billions', 1e9],
  ['millions', 1e6],
  ['thousands', 1e3],
] as const;
const MAX_LABEL_COUNT = 7;

/** Returns the smallest round number that is at least `value`, and at least 1. */
export function getAxisMaximum(value: number): number {
  const power = 10 ** Math.floor(Math.log10(Math.max(value, 1)));
  return (ROUND_MULTIPLES.find((multiple) => multiple * power >= value) ?? 10) * power;
}

/** Hermes lacks the compact notation of `Intl.NumberFormat`. */
export function formatAxisValue(value: number, locale: Locale): string {
  const magnitude = MAGNITUDES.find(([, size]) => value >= size);
  if (!magnitude) {
    return formatNumber(value, locale);
  }
  const [name, size] = magnitude;
  return i18n.t(`axis.${name}`, { ns: 'stats', value: formatNumber(value / size, locale) });
}

/** Returns one label a bucket. Those that would not fit are empty. */
export function listAxisLabels({ unit, buckets }: TimeSeries, locale: Locale): string[] {
  const step = Math.ceil(buckets.length / MAX_LABEL_COUNT);
  const isOneMonth = new Set(buckets.map(({ from }) => from.slice(0, 7))).size === 1;

  function formatLabel(date: string): string {
    if (unit === 'year') {
      return date.slice(0, 4);
    }
    if (unit === 'month') {
      return formatDate(date, locale, 'shortMonth');
    }
    if (step === 1) {
      return formatDate(date, locale, 'shortWeekday');
    }
    return isOneMonth ? String(getDayOfMonth(date)) : formatDate(date, locale, 'dayMonth');
  }

  // A label with both a day and a month is twice as wide, so it also avoids the plot's edges.
  const isWide = unit === 'day' && step > 1 && !isOneMonth;
  const isLabeled = (index: number): boolean =>
    isWide ? index % (2 * step) === step : index % step === 0;
  // The plot clips the label of its last bar when that bar is narrow.
  const lastIndex = step === 1 ? buckets.length - 1 : buckets.length - 2;
  return buckets.map(({ from }, index) =>
    index <= lastIndex && isLabeled(index) ? formatLabel(from) : '',
  );
}
