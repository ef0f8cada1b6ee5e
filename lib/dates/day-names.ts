import { i18n } from '@/lib/i18n/i18n';

import { addDays } from './calendar';

/** Returns the translated "Today" or "Yesterday", or null for any other `date`. */
export function getRelativeDayName(date: string, today: string): string | null {
  if (date === today) {
    return i18n.t('dates.today');
  }
  return date === addDays(today, -1) ? i18n.t('dates.yesterday') : null;
}
