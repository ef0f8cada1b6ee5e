import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/hooks/use-locale';
import { shiftMonth } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format-date';
import { capitalize } from '@/lib/text/capitalize';

import { PeriodSwitcher } from './period-switcher';

interface MonthSwitcherProps {
  /** `YYYY-MM` */
  month: string;
  onChange: (month: string) => void;
  minimumMonth?: string;
  maximumMonth?: string;
}

export function MonthSwitcher({
  month,
  onChange,
  minimumMonth,
  maximumMonth,
}: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();

  return (
    <PeriodSwitcher
      title={capitalize(formatDate(month, locale, 'monthYear'), locale)}
      previousLabel={t('dates.previousMonth')}
      nextLabel={t('dates.nextMonth')}
      hasPrevious={minimumMonth === undefined || month > minimumMonth}
      hasNext={maximumMonth === undefined || month < maximumMonth}
      onShift={(offset) => onChange(shiftMonth(month, offset))}
    />
  );
}
