import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useToday } from '@/hooks/use-local-clock';
import { RECURRING_INTERVALS } from '@/lib/database/enums';
import { getDayOfMonth } from '@/lib/dates/calendar';
import type { RecurringFormValues } from '@/lib/recurring/recurring-form';
import { listOccurrences } from '@/lib/recurring/schedule';

export function ScheduleFields({ isPaused }: { isPaused: boolean }): ReactElement {
  const { t } = useTranslation('recurring');
  const today = useToday();
  const { field: interval } = useController<RecurringFormValues, 'interval'>({ name: 'interval' });
  const { field: date } = useController<RecurringFormValues, 'nextDate'>({ name: 'nextDate' });
  const dueCount = listOccurrences(
    { interval: interval.value, nextDate: date.value, anchorDay: getDayOfMonth(date.value) },
    today,
  ).length;
  const hint = dueCount > 0 ? t('form.dueHint', { count: dueCount }) : t('form.dateHint');

  return (
    <>
      <Field label={t('form.interval')}>
        <SegmentedControl
          label={t('form.interval')}
          options={RECURRING_INTERVALS.map((value) => ({ value, label: t(`intervals.${value}`) }))}
          value={interval.value}
          onChange={interval.onChange}
        />
      </Field>
      <DateField
        label={t('form.nextDate')}
        hint={isPaused ? undefined : hint}
        value={date.value}
        onChange={date.onChange}
      />
    </>
  );
}
