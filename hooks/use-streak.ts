import { useEffect } from 'react';

import { defineLocalValue } from '@/lib/database/local-values';
import { addDays } from '@/lib/dates/calendar';
import { getStreak, type Streak } from '@/lib/streak/streak';

import { useToday } from './use-local-clock';
import { useLocalQuery } from './use-local-query';
import { useLocalValue } from './use-local-value';

const latestDateValue = defineLocalValue('streak.latestDate', '');

/** Today, or tomorrow when the phone had reached it before it moved to an earlier time zone. */
function useLatestDate(today: string): string {
  const [storedDate, setStoredDate] = useLocalValue(latestDateValue);
  const latestDate = storedDate === addDays(today, 1) ? storedDate : today;

  useEffect(() => {
    if (storedDate !== undefined && storedDate !== latestDate) {
      // The write fails only while the session closes.
      setStoredDate(latestDate).catch(() => undefined);
    }
  }, [latestDate, setStoredDate, storedDate]);

  return latestDate;
}

export function useStreak(): Streak | undefined {
  const today = useToday();
  const latestDate = useLatestDate(today);
  return useLocalQuery(['streak', today, latestDate], (database) =>
    getStreak(database, today, latestDate),
  ).data;
}
