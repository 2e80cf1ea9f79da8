import { DateField } from '../ui/DateField';
import { Column } from '../ui/Flex';

/** Edits the form's startDate and endDate. */
export function DateRangeFields({ form }) {
  const { startDate, endDate } = form.values;
  // Both dates are passed on, because changing either can resolve the other's error.
  const changeRange = (change) => form.changeValues({ startDate, endDate, ...change });
  return (
    <Column gap="lg" onLayout={form.trackFields(['startDate', 'endDate'])}>
      <DateField
        label="First day of the year"
        date={startDate}
        error={form.errors.startDate}
        onChange={(date) => changeRange({ startDate: date })}
      />
      <DateField
        label="Last day of the year"
        date={endDate}
        error={form.errors.endDate}
        onChange={(date) => changeRange({ endDate: date })}
      />
    </Column>
  );
}
