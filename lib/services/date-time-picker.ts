import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  locale: string;
  onChange: (value: string) => void;
  onDismiss: () => void;
}

export interface DateTimePickerService {
  /** A dialog opens when it mounts and reports once. An inline picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
