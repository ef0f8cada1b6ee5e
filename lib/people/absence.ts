import { countDaysBetween } from '@/lib/dates/calendar';
import { i18n } from '@/lib/i18n/i18n';

/** A friend counts as not seen recently after more than this many days. */
export const ABSENCE_DAY_COUNT = 30;

interface LastSeen {
  text: string;
  isAbsent: boolean;
}

/** `date` is null for a person who has not been seen. */
export function describeLastSeen(date: string | null, today: string): LastSeen {
  if (date === null) {
    return { text: i18n.t('people:neverSeen'), isAbsent: false };
  }
  const count = countDaysBetween(date, today);
  if (count <= 1) {
    return {
      text: i18n.t(count === 0 ? 'people:seenToday' : 'people:seenYesterday'),
      isAbsent: false,
    };
  }
  const isAbsent = count > ABSENCE_DAY_COUNT;
  return { text: i18n.t(isAbsent ? 'people:notSeen' : 'people:seenDaysAgo', { count }), isAbsent };
}
