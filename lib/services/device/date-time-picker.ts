import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { createElement, useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { getDeviceTimeZone, getLocalNow } from '@/lib/dates/local-time';
import { convertToInstant, convertToLocalDateTime } from '@/lib/dates/time-zones';

import type { DateTimePickerProps, DateTimePickerService } from '../date-time-picker';

const IOS_DISPLAYS = { date: 'inline', time: 'spinner' } as const;

interface NativeOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  onValueChange: (event: unknown, instant: Date) => void;
  onDismiss: () => void;
}

/** The native picker uses the phone's current zone, which `Date` lacks after travel. */
function createNativeOptions(props: DateTimePickerProps): NativeOptions {
  const { mode, value, minimumDate, maximumDate, onChange, onDismiss } = props;
  const timeZone = getDeviceTimeZone();
  const getInstant = (date: string, time: string): Date =>
    convertToInstant({ date, time }, timeZone);
  return {
    mode,
    value: mode === 'date' ? getInstant(value, '12:00') : getInstant(getLocalNow().date, value),
    minimumDate: minimumDate ? getInstant(minimumDate, '00:00') : undefined,
    maximumDate: maximumDate ? getInstant(maximumDate, '23:59') : undefined,
    onValueChange: (_event, instant) => onChange(convertToLocalDateTime(instant, timeZone)[mode]),
    onDismiss,
  };
}

function InlinePicker(props: DateTimePickerProps): ReactElement {
  return createElement(NativeDateTimePicker, {
    ...createNativeOptions(props),
    display: IOS_DISPLAYS[props.mode],
    locale: props.locale,
  });
}

/** Opens once. The library's component reopens on each render, which resets the user's selection. */
function DialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const openDialog = useEffectEvent(() => DateTimePickerAndroid.open(createNativeOptions(props)));

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const deviceDateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };
