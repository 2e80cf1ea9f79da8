import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from '../../src/device/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Opens this platform's picker and returns the props that the library received. */
function openPicker(options) {
  if (Platform.OS === 'android') {
    datePicker.openDialog(options);
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }
  render(<datePicker.InlinePicker {...options} />);
  return DateTimePicker.mock.lastCall[0];
}

test('opens at local noon, also on a daylight-saving change', () => {
  const { mode, value } = openPicker({ date: '2027-03-14' });

  expect(mode).toBe('date');
  expect(value.toISOString()).toBe('2027-03-14T17:00:00.000Z');
});

test('allows the whole of the minimum and maximum dates', () => {
  const date = '2027-01-21';

  const { minimumDate, maximumDate } = openPicker({ date, minimumDate: date, maximumDate: date });

  expect(minimumDate.toISOString()).toBe('2027-01-21T06:00:00.000Z');
  expect(maximumDate.toISOString()).toBe('2027-01-22T05:59:59.999Z');
});

test('sets no limits by default', () => {
  const { minimumDate, maximumDate } = openPicker({ date: '2027-01-21' });

  expect([minimumDate, maximumDate]).toEqual([undefined, undefined]);
});

test('reports the local date of an evening that is the next day in UTC', () => {
  const onSelect = jest.fn();
  const { onValueChange } = openPicker({ date: '2027-06-01', onSelect });
  const instant = new Date('2027-07-01T02:00:00Z');

  onValueChange({ nativeEvent: { timestamp: instant.getTime(), utcOffset: -300 } }, instant);

  expect(onSelect).toHaveBeenCalledWith('2027-06-30');
});

test('passes no onChange, which the library also calls on cancellation', () => {
  expect(openPicker({ date: '2027-01-21', onSelect: jest.fn() })).not.toHaveProperty('onChange');
});
