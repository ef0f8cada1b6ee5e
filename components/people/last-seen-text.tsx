import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/use-local-clock';
import { countDaysBetween } from '@/lib/dates/calendar';
import { ABSENCE_DAY_COUNT } from '@/lib/people/absence';

export function LastSeenText({ date }: { date: string | null }): ReactElement {
  const { t } = useTranslation('people');
  const today = useToday();
  const dayCount = date === null ? null : countDaysBetween(date, today);
  const isAbsent = dayCount !== null && dayCount > ABSENCE_DAY_COUNT;

  function getText(): string {
    switch (dayCount) {
      case null:
        return t('neverSeen');
      case 0:
        return t('seenToday');
      case 1:
        return t('seenYesterday');
      default:
        return t(isAbsent ? 'notSeen' : 'seenDaysAgo', { count: dayCount });
    }
  }

  return (
    <Text variant="small" tone={isAbsent ? 'caution' : 'secondary'}>
      {getText()}
    </Text>
  );
}
