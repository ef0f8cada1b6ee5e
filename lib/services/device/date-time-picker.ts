import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { format, parse, parseISO } from 'date-fns';
import { createElement, type ReactElement } from 'react';
import { Platform } from 'react-native';
import type { DateTimePickerProps, DateTimePickerService } from '../date-time-picker';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

function DevicePicker(props: DateTimePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, locale, isDark, onChange, onDismiss } = props;
  return createElement(NativeDateTimePicker, {
    mode,
    value: parse(value, VALUE_PATTERNS[mode], new Date()),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    ...(Platform.OS === 'ios' && {
      display: IOS_DISPLAYS[mode],
      locale,
      themeVariant: isDark ? 'dark' : 'light',
    }),
    onValueChange: (_event, date) => onChange(format(date, VALUE_PATTERNS[mode])),
    onDismiss,
  });
}

export const deviceDateTimePicker: DateTimePickerService = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker: DevicePicker,
};
