import { formatDate } from '../../domain/dates';
import { SelectField } from './SelectField';
import { useDatePicker } from './useDatePicker';

export function DateField({ label, date, minimumDate, maximumDate, onChange, ...fieldProps }) {
  const { openPicker, pickerSheet } = useDatePicker({
    title: label,
    date,
    minimumDate,
    maximumDate,
    onChange,
  });
  return (
    <>
      <SelectField
        label={label}
        icon="calendar-outline"
        value={formatDate(date)}
        onPress={openPicker}
        {...fieldProps}
      />
      {pickerSheet}
    </>
  );
}
