import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import * as localTime from '@/lib/dates/local-time';

import { deviceDateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker, presentation } = deviceDateTimePicker;
const nativePicker = jest.mocked(
  presentation === 'dialog' ? DateTimePickerAndroid.open : NativeDateTimePicker,
) as jest.Mock;

function createPicker(onChange = jest.fn()) {
  return (
    <Picker mode="date" value="2027-06-01" locale="en" onChange={onChange} onDismiss={jest.fn()} />
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(localTime, 'getDeviceTimeZone').mockReturnValue('Pacific/Auckland');
});

it("opens on the date in the phone's current zone", () => {
  render(createPicker());

  expect(nativePicker.mock.lastCall[0].value).toEqual(new Date('2027-06-01T12:00+12:00'));
});

it("reports the date in the phone's current zone", () => {
  const onChange = jest.fn();
  render(createPicker(onChange));

  nativePicker.mock.lastCall[0].onValueChange({}, new Date('2027-06-03T00:30+12:00'));

  expect(onChange).toHaveBeenCalledWith('2027-06-03');
});

it('opens no dialog again when its parent renders', () => {
  const { rerender } = render(createPicker());
  jest.mocked(DateTimePickerAndroid.open).mockClear();

  rerender(createPicker());

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
