import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-local-clock';
import { countDaysBetween } from '@/lib/dates/calendar';
import type { GoalSummary } from '@/lib/goals/goal-queries';

import { GoalRing } from './goal-ring';
import { useGoalDisplay } from './use-goal-display';

export function GoalProgressCard({ summary }: { summary: GoalSummary }): ReactElement {
  const { t } = useTranslation('goals');
  const today = useToday();
  const { goal, current } = summary;
  const { subject, formatProgress, formatRule, formatValue } = useGoalDisplay(goal);
  const value = formatValue(Math.abs(goal.target - current.value));
  const isInProgress = current.status === 'inProgress';

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section" align="center">
        {goal.title}
      </Text>
      <Text variant="small" tone="secondary" align="center">
        {`${subject.label} · ${formatRule()}`}
      </Text>
      <View style={styles.ring}>
        <GoalRing large summary={summary} />
      </View>
      <Text variant="small" weight="medium" tone="secondary">
        {t(`currentPeriod.${goal.period}`)}
      </Text>
      <Text variant="title" align="center" tabular>
        {formatProgress(current.value)}
      </Text>
      <View style={styles.badges}>
        {current.status === 'exceeded' && (
          <Badge hue="danger" label={t('detail.over', { value })} />
        )}
        {current.status === 'reached' && (
          <Badge hue="income" icon="check" label={t('statuses.reached')} />
        )}
        {isInProgress && (
          <Badge
            hue={subject.hue}
            label={t(goal.direction === 'at_least' ? 'detail.toGo' : 'detail.left', { value })}
          />
        )}
        {goal.period !== 'day' && (
          <Badge
            hue="slate"
            icon="schedule"
            label={t('detail.daysLeft', { count: countDaysBetween(today, current.period.to) + 1 })}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 2, paddingVertical: spacing.xl },
  ring: { marginVertical: spacing.lg },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
