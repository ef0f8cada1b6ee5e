import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import type { DateRange } from '@/lib/dates/calendar';
import { createRangeSchema } from '@/lib/stats/range-form';

const RANGE_FIELDS = ['from', 'to'] as const;

interface RangeSheetProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
  onClose: () => void;
}

export function RangeSheet({ initialRange, onSubmit, onClose }: RangeSheetProps): ReactElement {
  const { t } = useTranslation('stats');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createRangeSchema()),
    defaultValues: { from: initialRange.from, to: initialRange.to },
    mode: 'onChange',
  });

  return (
    <BottomSheet
      visible
      title={t('range.title')}
      onClose={onClose}
      footer={
        <Button label={t('range.submit')} onPress={handleSubmit((range) => onSubmit(range))} />
      }
    >
      {RANGE_FIELDS.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          rules={{ deps: [...RANGE_FIELDS] }}
          render={({ field, fieldState }) => (
            <DateField
              label={t(`range.${name}`)}
              error={fieldState.error?.message}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ))}
    </BottomSheet>
  );
}
