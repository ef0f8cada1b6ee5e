import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/components/ui/amount';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { formatDateRange } from '@/lib/dates/format-date';
import { describeWeekTrend, getWeekTitle } from '@/lib/insights/describe-week';
import type { WeeklySummary } from '@/lib/insights/insight-types';
import { FIGURE_APPEARANCES, formatFigure, listHighlights } from '@/lib/insights/week-figures';
import { formatMoney } from '@/lib/money/format-money';

import { DiscoveryCard } from './discovery-card';
import { WeekChart } from './week-chart';

export function WeekCard({ summary }: { summary: WeeklySummary }): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const { period, figures, currency, discovery } = summary;
  const title = getWeekTitle(period, locale, today);
  const dates = formatDateRange(period, locale, today);
  const spent = { amountMinor: figures.spentMinor, currency };
  const trend = describeWeekTrend(summary, locale);
  const highlights = listHighlights(figures);

  return (
    <Touchable
      label={`${title}, ${formatMoney(spent, locale)} ${trend}. ${discovery.text}`}
      onPress={() => navigation.navigate('WeeklySummary', { weekStart: period.from })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text variant="heading">{title}</Text>
            {dates !== title && (
              <Text variant="small" tone="secondary">
                {dates}
              </Text>
            )}
          </View>
          <Icon name="chevron-right" size={20} />
        </View>
        <View style={hasLargeText ? styles.card : styles.spending}>
          <View style={!hasLargeText && styles.fill}>
            <Amount {...spent} />
            <Text variant="small" tone="secondary">
              {trend}
            </Text>
          </View>
          <WeekChart summary={summary} style={!hasLargeText && styles.chart} />
        </View>
        {highlights.length > 0 && (
          <View style={styles.badges}>
            {highlights.map((figure) => (
              <Badge
                key={figure}
                label={formatFigure(figure, figures[figure], locale)}
                {...FIGURE_APPEARANCES[figure]}
              />
            ))}
          </View>
        )}
        <DiscoveryCard discovery={discovery} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  spending: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  chart: { width: 108 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
