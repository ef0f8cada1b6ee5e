import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { getDividerInset, ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { MiniBarChart } from '@/components/ui/mini-bar-chart';
import { SectionHeader } from '@/components/ui/section-header';
import { sizes, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { useLocale } from '@/hooks/use-locale';
import { formatBarLabel, formatPeriodName } from '@/lib/goals/format-goal';
import type { GoalSummary } from '@/lib/goals/goal-queries';

import { useGoalDisplay } from './use-goal-display';

const CHART_BAR_COUNT = 6;

const STATUS_TILES = {
  inProgress: { icon: 'schedule', hue: 'slate' },
  reached: { icon: 'check', hue: 'income' },
  missed: { icon: 'remove', hue: 'slate' },
  exceeded: { icon: 'priority-high', hue: 'danger' },
} as const;

export function GoalHistory({ summary }: { summary: GoalSummary }): ReactElement {
  const { t } = useTranslation('goals');
  const locale = useLocale();
  const today = useToday();
  const { goal, current, past } = summary;
  const { subject, formatBarValue, formatValue } = useGoalDisplay(goal);

  if (past.length === 0) {
    return (
      <ListGroup>
        <ListRow
          leading={<IconTile icon="history" hue="slate" />}
          title={t('history.emptyTitle')}
          subtitle={t(`history.empty.${goal.period}`)}
        />
      </ListGroup>
    );
  }

  const reachedCount = past.filter(({ status }) => status === 'reached').length;
  const bars = [current, ...past]
    .slice(0, CHART_BAR_COUNT)
    .reverse()
    .map(({ period, value, status }) => ({
      value,
      label: formatBarLabel(period, goal.period, locale),
      valueLabel: formatBarValue(value),
      muted: status !== 'reached',
    }));

  return (
    <View>
      <SectionHeader
        large
        title={t('history.title')}
        value={t('history.score', { reachedCount, periodCount: past.length })}
      />
      <Card style={styles.chart}>
        <MiniBarChart
          label={bars.map(({ label, value }) => `${label}: ${formatValue(value)}`).join(', ')}
          bars={bars}
          hue={subject.hue}
          height={88}
        />
      </Card>
      <ListGroup dividerInset={getDividerInset(sizes.smallTile)}>
        {past.map(({ period, value, status }) => (
          <ListRow
            key={period.from}
            leading={<IconTile round {...STATUS_TILES[status]} size={sizes.smallTile} />}
            title={formatPeriodName(period, goal.period, locale, today)}
            subtitle={t(`statuses.${status}`)}
            value={formatValue(value)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginBottom: spacing.cardGap },
});
