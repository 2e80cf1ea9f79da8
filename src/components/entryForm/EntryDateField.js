import { addDaysToDate, formatRelativeDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { useDatePicker } from '../ui/useDatePicker';

/** Today and Yesterday take one tap; any earlier date comes from the phone's picker. */
export function EntryDateField({ label = 'Date', date, onChange, ...fieldProps }) {
  const today = useToday();
  const shortcutDates = [today, addDaysToDate(today, -1)];
  const isOtherDate = !shortcutDates.includes(date);
  const otherDateLabel = isOtherDate ? formatRelativeDate(date, today, 'EEE, MMM d') : 'Other';
  const { openPicker, pickerSheet } = useDatePicker({
    title: label,
    date,
    maximumDate: today,
    onChange,
  });

  return (
    <Field label={label} {...fieldProps}>
      <Row wrap>
        {shortcutDates.map((shortcutDate) => (
          <Chip
            key={shortcutDate}
            role="radio"
            label={formatRelativeDate(shortcutDate, today)}
            isSelected={shortcutDate === date}
            onPress={() => onChange(shortcutDate)}
          />
        ))}
        <Chip
          label={otherDateLabel}
          aria-label={isOtherDate ? `Other date, ${otherDateLabel}` : 'Other date'}
          icon="calendar-outline"
          isSelected={isOtherDate}
          onPress={openPicker}
        />
      </Row>
      {pickerSheet}
    </Field>
  );
}
