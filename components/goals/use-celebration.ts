import { useEffect, useMemo, useState } from 'react';

import { useLocalValue } from '@/hooks/use-local-value';
import { defineLocalValue } from '@/lib/database/local-values';
import { findReachedPeriod, type GoalSummary } from '@/lib/goals/goal-queries';
import { playHaptic } from '@/lib/haptics';

/** True for the first visit after the goal is reached in a period. */
export function useCelebration(summary: GoalSummary): boolean {
  const goalId = summary.goal.id;
  const reachedStart = findReachedPeriod(summary)?.from ?? null;
  const celebratedStartValue = useMemo(
    () => defineLocalValue<string | null>(`goals.celebratedPeriod.${goalId}`, null),
    [goalId],
  );
  const [celebratedStart, setCelebratedStart] = useLocalValue(celebratedStartValue);
  const [shownStart, setShownStart] = useState<string | null>(null);
  const isNew = celebratedStart !== undefined && celebratedStart !== reachedStart;

  if (reachedStart !== null && isNew && shownStart !== reachedStart) {
    setShownStart(reachedStart);
  }

  useEffect(() => {
    if (shownStart !== null) {
      playHaptic('success');
      void setCelebratedStart(shownStart);
    }
  }, [setCelebratedStart, shownStart]);

  return shownStart !== null && shownStart === reachedStart;
}
