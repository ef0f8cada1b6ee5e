import type { ReactElement } from 'react';

import { useTheme } from '@/hooks/use-theme';
import type { DateTimePickerProps, DateTimePickerService } from '@/lib/services/date-time-picker';

function BrowserPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { isDark } = useTheme();

  return (
    <input
      data-testid={`${mode}-picker`}
      type={mode}
      defaultValue={value}
      min={minimumDate}
      max={maximumDate}
      required
      style={{ padding: 12, fontSize: 17, colorScheme: isDark ? 'dark' : 'light' }}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
    />
  );
}

export const browserDateTimePicker: DateTimePickerService = {
  presentation: 'inline',
  Picker: BrowserPicker,
};
