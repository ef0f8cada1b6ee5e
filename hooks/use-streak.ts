import { getStreak, type Streak } from '@/lib/streak/streak';
import { useToday } from './use-local-clock';
import { useLocalQuery } from './use-local-query';

export function useStreak(): Streak | undefined {
  const today = useToday();
  return useLocalQuery(['streak', today], (database) => getStreak(database, today)).data;
}
