import { useState, type ReactElement } from 'react';

import { useLocale } from '@/hooks/use-locale';
import { formatDate, formatTime } from '@/lib/dates/format-date';
import type { DateTimePickerProps } from '@/lib/services/date-time-picker';

import { DateTimeSheet } from './date-time-sheet';
import type { FieldProps } from './field';
import { SelectField } from './select-field';

interface DateFieldProps
  extends
    FieldProps,
    Pick<DateTimePickerProps, 'value' | 'onChange' | 'minimumDate' | 'maximumDate'> {
  mode?: DateTimePickerProps['mode'];
}

export function DateField({
  label,
  error,
  hint,
  mode = 'date',
  ...pickerProps
}: DateFieldProps): ReactElement {
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const { value } = pickerProps;

  return (
    <>
      <SelectField
        label={label}
        error={error}
        hint={hint}
        icon={mode === 'date' ? 'event' : 'schedule'}
        value={
          mode === 'date' ? formatDate(value, locale, 'dayMonthYear') : formatTime(value, locale)
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimeSheet
          {...pickerProps}
          mode={mode}
          title={label}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
