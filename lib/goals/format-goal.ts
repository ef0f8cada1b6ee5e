import type { GoalPeriod } from '@/lib/database/enums';
import type { Goal } from '@/lib/database/schema';
import type { DateRange } from '@/lib/dates/calendar';
import { formatDate, formatDateRange } from '@/lib/dates/format-date';
import { i18n } from '@/lib/i18n/i18n';
import type { Locale } from '@/lib/i18n/languages';
import { formatMoney, formatNumber } from '@/lib/money/format-money';
import { convertToMajorUnits, type Money } from '@/lib/money/money';
import { capitalize } from '@/lib/text/capitalize';

const BAR_LABEL_STYLES = { day: 'shortWeekday', week: 'dayMonth', month: 'shortMonth' } as const;

export interface GoalFormatter {
  /** A bare number that fits above a bar: "12.5", or "42" for $42.10. */
  formatBarValue: (value: number) => string;
  /** "12 km", "2 times" or "$42" */
  formatValue: (value: number) => string;
  /** "12 of 20 km" */
  formatProgress: (value: number) => string;
  /** "At least 20 km a week" */
  formatRule: () => string;
}

export function createGoalFormatter(
  { metric, target, currency, direction, period }: Goal,
  mainCurrency: string,
  locale: Locale,
): GoalFormatter {
  const createMoney = (amountMinor: number): Money => ({
    amountMinor,
    currency: currency ?? mainCurrency,
  });

  function formatFigure(value: number): string {
    return metric === 'amount'
      ? formatMoney(createMoney(value), locale, { trimsZeroDecimals: true })
      : formatNumber(value, locale, 2);
  }

  function formatValue(value: number): string {
    const figure = formatFigure(value);
    switch (metric) {
      case 'amount':
        return figure;
      case 'count':
        return i18n.t('goals:times', { count: value, value: figure });
      case 'distance':
        return i18n.t('units.km', { value: figure });
      case 'minutes':
        return i18n.t('units.min', { value: figure });
    }
  }

  return {
    formatBarValue: (value) =>
      metric === 'amount'
        ? formatNumber(Number(convertToMajorUnits(createMoney(value))), locale, 0)
        : formatNumber(value, locale),
    formatValue,
    formatProgress: (value) =>
      i18n.t('goals:progress', { value: formatFigure(value), target: formatValue(target) }),
    formatRule: () => i18n.t(`goals:rules.${direction}.${period}`, { target: formatValue(target) }),
  };
}

export function formatBarLabel({ from }: DateRange, unit: GoalPeriod, locale: Locale): string {
  return capitalize(formatDate(from, locale, BAR_LABEL_STYLES[unit]), locale);
}

export function formatPeriodName(
  period: DateRange,
  unit: GoalPeriod,
  locale: Locale,
  today: string,
): string {
  if (unit === 'week') {
    return formatDateRange(period, locale, today);
  }
  return capitalize(
    formatDate(period.from, locale, unit === 'day' ? 'weekdayDayMonth' : 'monthYear'),
    locale,
  );
}
