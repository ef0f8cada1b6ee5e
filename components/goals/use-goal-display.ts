import { useCategories } from '@/hooks/use-categories';
import { useLocale } from '@/hooks/use-locale';
import { useSettings } from '@/hooks/use-settings';
import type { Goal } from '@/lib/database/schema';
import { createGoalFormatter, type GoalFormatter } from '@/lib/goals/format-goal';
import { describeGoalSubject, type SubjectDescription } from '@/lib/goals/goal-subjects';

export function useGoalDisplay(goal: Goal): GoalFormatter & { subject: SubjectDescription } {
  const { mainCurrency } = useSettings();
  const locale = useLocale();
  const catalog = useCategories();
  return {
    ...createGoalFormatter(goal, mainCurrency, locale),
    subject: describeGoalSubject(goal, catalog),
  };
}
