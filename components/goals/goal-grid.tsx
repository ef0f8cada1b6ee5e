import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { GoalSummary } from '@/lib/goals/goal-queries';

import { GoalRing } from './goal-ring';
import { useGoalDisplay } from './use-goal-display';

function GoalCard({ summary }: { summary: GoalSummary }): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { goal, current } = summary;
  const progressText = useGoalDisplay(goal).formatProgress(current.value);
  const periodName = t(`currentPeriod.${goal.period}`);

  return (
    <Touchable
      label={[goal.title, progressText, periodName, t(`statuses.${current.status}`)].join(', ')}
      onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
      style={[styles.cell, hasLargeText && styles.fullWidth]}
    >
      <Card style={styles.card}>
        <GoalRing summary={summary} />
        <Text weight="semibold" align="center" numberOfLines={2} style={styles.title}>
          {goal.title}
        </Text>
        <Text variant="small" tone="secondary" align="center" tabular>
          {progressText}
        </Text>
        <Text variant="label" tone="secondary" align="center">
          {periodName}
        </Text>
      </Card>
    </Touchable>
  );
}

export function GoalGrid({ summaries }: { summaries: readonly GoalSummary[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {summaries.map((summary) => (
        <GoalCard key={summary.goal.id} summary={summary} />
      ))}
    </View>
  );
}

const CELL_PADDING = spacing.cardGap / 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { flexGrow: 1, width: '50%', padding: CELL_PADDING },
  fullWidth: { width: '100%' },
  card: { flexGrow: 1, alignItems: 'center', gap: 1, paddingHorizontal: spacing.sm },
  title: { marginTop: spacing.sm },
});
