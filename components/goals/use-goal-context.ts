import { useToday } from '@/hooks/use-local-clock';
import { useSettings } from '@/hooks/use-settings';
import type { GoalContext } from '@/lib/goals/goal-progress';

export function useGoalContext(): GoalContext {
  const { mainCurrency, timeZone } = useSettings();
  return { today: useToday(), mainCurrency, timeZone };
}
