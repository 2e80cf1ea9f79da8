import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { Platform } from 'react-native';

import { toDate, toLocalNoon } from '../domain/dates';

function toNativeProps({ date, minimumDate, maximumDate, onSelect }) {
  return {
    mode: 'date',
    value: toLocalNoon(date),
    minimumDate: minimumDate ? startOfDay(toLocalNoon(minimumDate)) : undefined,
    maximumDate: maximumDate ? endOfDay(toLocalNoon(maximumDate)) : undefined,
    onValueChange: (_event, instant) => onSelect(toDate(instant)),
  };
}

function InlinePicker({ accentColor, ...options }) {
  return <DateTimePicker {...toNativeProps(options)} display="inline" accentColor={accentColor} />;
}

/**
 * Android has a system dialog (openDialog, dismissDialog); iOS has a view for the app to present
 * (InlinePicker). Both take { date, minimumDate, maximumDate, onSelect } as calendar dates.
 */
export const datePicker =
  Platform.OS === 'android'
    ? {
        openDialog: (options) => DateTimePickerAndroid.open(toNativeProps(options)),
        dismissDialog: () => DateTimePickerAndroid.dismiss('date'),
      }
    : { InlinePicker };
