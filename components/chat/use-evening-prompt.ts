import { useLocalHour, useToday } from '@/hooks/use-local-clock';
import { useLocalValue } from '@/hooks/use-local-value';
import { useStreak } from '@/hooks/use-streak';
import { defineLocalValue } from '@/lib/database/local-values';

const EVENING_START_HOUR = 19;

const dismissedDateValue = defineLocalValue('chat.eveningDismissedDate', '');

interface EveningPrompt {
  streakDayCount: number;
  onDismiss: () => void;
}

/** Returns null unless it is evening, nothing has been logged today, and the card was not dismissed. */
export function useEveningPrompt(): EveningPrompt | null {
  const today = useToday();
  const hour = useLocalHour();
  const streak = useStreak();
  const [dismissedDate = today, setDismissedDate] = useLocalValue(dismissedDateValue);

  if (
    hour < EVENING_START_HOUR ||
    dismissedDate === today ||
    !streak ||
    streak.loggedDates.includes(today)
  ) {
    return null;
  }
  return { streakDayCount: streak.currentDayCount, onDismiss: () => void setDismissedDate(today) };
}
