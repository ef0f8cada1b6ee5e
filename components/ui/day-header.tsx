import type { ReactElement } from 'react';

import { useLocale } from '@/hooks/use-locale';
import { getRelativeDayName } from '@/lib/dates/day-names';
import { formatDate, formatShortDate } from '@/lib/dates/format-date';
import { capitalize } from '@/lib/text/capitalize';

import { SectionHeader } from './section-header';

interface DayHeaderProps {
  date: string;
  today: string;
  value?: string;
}

/** Reads "Today · Wed 16 Dec" or "Monday · 14 Dec". */
export function DayHeader({ date, today, value }: DayHeaderProps): ReactElement {
  const locale = useLocale();
  const dayName = getRelativeDayName(date, today);

  return (
    <SectionHeader
      title={dayName ?? capitalize(formatDate(date, locale, 'weekday'), locale)}
      detail={
        dayName ? formatDate(date, locale, 'weekdayDayMonth') : formatShortDate(date, locale, today)
      }
      value={value}
    />
  );
}
