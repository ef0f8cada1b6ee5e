import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MiniBarChart } from '@/components/ui/mini-bar-chart';
import { useLocale } from '@/hooks/use-locale';
import { formatDate } from '@/lib/dates/format-date';
import type { WeeklySummary } from '@/lib/insights/insight-types';
import { formatMoney, formatNumber } from '@/lib/money/format-money';
import { convertToMajorUnits } from '@/lib/money/money';

interface WeekChartProps {
  summary: WeeklySummary;
  /** Taller, with each day's amount and a longer weekday name. */
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function WeekChart({ summary, large = false, style }: WeekChartProps): ReactElement {
  const locale = useLocale();
  const days = summary.spendingByDay.map((day) => ({ ...day, currency: summary.currency }));
  const maxAmountMinor = Math.max(...days.map(({ amountMinor }) => amountMinor));

  return (
    <MiniBarChart
      label={days
        .map((day) => `${formatDate(day.date, locale, 'weekday')} ${formatMoney(day, locale)}`)
        .join(', ')}
      bars={days.map((day) => ({
        value: day.amountMinor,
        label: formatDate(day.date, locale, large ? 'shortWeekday' : 'narrowWeekday'),
        valueLabel:
          large && day.amountMinor > 0
            ? formatNumber(Number(convertToMajorUnits(day)), locale, 0)
            : undefined,
        muted: day.amountMinor === 0 || day.amountMinor < maxAmountMinor,
      }))}
      height={large ? 96 : 42}
      style={style}
    />
  );
}
