import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReminderSwitches } from '@/components/reminders/use-reminder-switches';
import { SyncBanner } from '@/components/sync/sync-banner';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { IconTile } from '@/components/ui/icon-tile';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SectionHeader } from '@/components/ui/section-header';
import { ListSkeleton, Skeleton } from '@/components/ui/skeleton';
import { TabHeader } from '@/components/ui/tab-header';
import { radii, spacing } from '@/constants/theme';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useStreak } from '@/hooks/use-streak';
import { listGoalSummaries } from '@/lib/goals/goal-queries';

import { GoalGrid } from './goal-grid';
import { StreakCard } from './streak-card';
import { TemplateList } from './template-list';
import { useGoalContext } from './use-goal-context';
import { useReviewPrompt } from './use-review-prompt';

function GoalList(): ReactElement {
  const context = useGoalContext();
  const {
    data: summaries,
    isError,
    refetch,
  } = useLocalQuery(['goals', context], (database) => listGoalSummaries(database, context));

  if (!summaries) {
    return isError ? <ErrorState onRetry={refetch} /> : <ListSkeleton />;
  }
  return summaries.length > 0 ? <GoalGrid summaries={summaries} /> : <TemplateList />;
}

export function GoalsScreen(): ReactElement {
  const { t } = useTranslation(['goals', 'reminders', 'common']);
  const navigation = useNavigation();
  const streak = useStreak();
  const { enabledKinds, isLoaded } = useReminderSwitches();
  useReviewPrompt(streak?.currentDayCount ?? 0);

  return (
    <Screen>
      <TabHeader title={t('common:tabs.goals')} />
      <SyncBanner />
      <ScreenBody gap={0}>
        {streak ? <StreakCard streak={streak} /> : <Skeleton height={186} radius={radii.card} />}
        <SectionHeader
          large
          title={t('yourGoals')}
          action={
            <Button
              variant="tonal"
              size="small"
              icon="add"
              label={t('newGoal')}
              onPress={() => navigation.navigate('GoalForm')}
            />
          }
        />
        <View style={styles.lists}>
          <GoalList />
          {isLoaded && enabledKinds.length === 0 && (
            <ListGroup>
              <ListRow
                chevron
                leading={<IconTile icon="notifications" hue="orange" />}
                title={t('reminders:title')}
                subtitle={t('remindersPrompt')}
                onPress={() => navigation.navigate('Reminders')}
              />
            </ListGroup>
          )}
        </View>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { gap: spacing.cardGap, paddingTop: spacing.xxs },
});
