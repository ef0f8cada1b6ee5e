import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { MissingRateBanner } from '@/components/accounts/missing-rate-banner';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRouteParams } from '@/hooks/use-route-params';
import { findGoal, getGoalSummary, type GoalSummary } from '@/lib/goals/goal-queries';

import { CelebrationCard } from './celebration-card';
import { Confetti } from './confetti';
import { GoalFallback } from './goal-fallback';
import { GoalHistory } from './goal-history';
import { GoalProgressCard } from './goal-progress-card';
import { useCelebration } from './use-celebration';
import { useGoalContext } from './use-goal-context';

const PAST_PERIOD_COUNT = 12;

function GoalDetails({ summary }: { summary: GoalSummary }): ReactElement {
  const { t } = useTranslation('goals');
  const navigation = useNavigation();
  const isMotionReduced = useReducedMotion();
  const isCelebrating = useCelebration(summary);
  const { goal, current } = summary;

  return (
    <Screen>
      <Header
        title={t('detail.title')}
        action={
          <IconButton
            icon="edit"
            label={t('detail.edit')}
            onPress={() => navigation.navigate('GoalForm', { goalId: goal.id })}
          />
        }
      />
      <ScreenBody>
        {isCelebrating && <CelebrationCard goal={goal} />}
        <GoalProgressCard summary={summary} />
        <MissingRateBanner count={current.unconvertedCount} />
        <GoalHistory summary={summary} />
      </ScreenBody>
      {isCelebrating && !isMotionReduced && <Confetti />}
    </Screen>
  );
}

export function GoalScreen(): ReactElement {
  const { goalId } = useRouteParams<'Goal'>();
  const context = useGoalContext();
  const query = useLocalQuery(['goalSummary', goalId, context], async (database) => {
    const goal = await findGoal(database, goalId);
    return goal && getGoalSummary(database, goal, context, PAST_PERIOD_COUNT);
  });
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const wasShown = useRef(false);

  // A goal that is deleted in its form takes this screen with it.
  useEffect(() => {
    if (query.data) {
      wasShown.current = true;
    } else if (query.data === null && wasShown.current && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, query.data]);

  return query.data ? (
    <GoalDetails key={query.data.goal.id} summary={query.data} />
  ) : (
    <GoalFallback query={query} />
  );
}
