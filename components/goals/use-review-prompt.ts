import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useLocalValue } from '@/hooks/use-local-value';
import { useServices } from '@/hooks/use-services';
import { defineLocalValue } from '@/lib/database/local-values';

const MIN_STREAK_DAY_COUNT = 7;
const wasRequestedValue = defineLocalValue('storeReview.wasRequested', false);

/** Asks for a store review once, while the screen shows a long enough streak. */
export function useReviewPrompt(streakDayCount: number): void {
  const { storeReview } = useServices();
  const isFocused = useIsFocused();
  const [wasRequested, setWasRequested] = useLocalValue(wasRequestedValue);
  const isDue = isFocused && wasRequested === false && streakDayCount >= MIN_STREAK_DAY_COUNT;

  useEffect(() => {
    if (isDue) {
      // The user did not ask for the prompt, so a failure is not reported.
      void Promise.allSettled([setWasRequested(true), storeReview.requestReview()]);
    }
  }, [isDue, setWasRequested, storeReview]);
}
