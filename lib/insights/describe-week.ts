import { addDays, getCalendarRange, type DateRange } from '@/lib/dates/calendar';
import { formatDateRange } from '@/lib/dates/format-date';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { formatPercent } from '@/lib/money/format-money';
import { getTrendDirection, type TrendDirection } from '@/lib/money/trend';

import type { WeeklySummary } from './insight-types';

interface SpendingTrend {
  direction: TrendDirection;
  /** The size of the change, never negative. */
  ratio: number;
}

/** Returns null when `previousMinor` is zero, since no ratio exists then. */
export function getSpendingTrend(spentMinor: number, previousMinor: number): SpendingTrend | null {
  if (previousMinor === 0) {
    return null;
  }
  const change = (spentMinor - previousMinor) / previousMinor;
  return { direction: getTrendDirection(change), ratio: Math.abs(change) };
}

/** Names the week relative to `today`, so that a response kept for offline use stays correct. */
export function getWeekTitle(week: DateRange, locale: Locale, today: string): string {
  const currentWeekStart = getCalendarRange(today, 'week').from;
  if (week.from === currentWeekStart) {
    return i18n.t('insights:week.current');
  }
  return week.from === addDays(currentWeekStart, -7)
    ? i18n.t('insights:week.last')
    : formatDateRange(week, locale, today);
}

export function describeWeekTrend(summary: WeeklySummary, locale: Locale): string {
  const trend = getSpendingTrend(summary.figures.spentMinor, summary.previousFigures.spentMinor);
  if (!trend) {
    return i18n.t('insights:week.spent');
  }
  const stage = summary.isInProgress ? 'inProgress' : 'finished';
  return i18n.t(`insights:week.trend.${stage}.${trend.direction}`, {
    percent: formatPercent(trend.ratio, locale),
  });
}
