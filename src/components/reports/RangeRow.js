import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { containsDate, formatDateRange } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { DateField } from '../ui/DateField';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { PickerSheet } from '../ui/PickerSheet';

const WHOLE_YEAR_LABEL = 'Whole year';
const CUSTOM_LABEL = 'Part of the year';

/** A null customRange means the whole year. */
export function RangeRow({ schoolYear, customRange, onChange }) {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const yearToDate = {
    startDate: schoolYear.startDate,
    endDate: containsDate(schoolYear, today) ? today : schoolYear.endDate,
  };
  return (
    <>
      <ListRow
        title="Dates"
        icon="calendar"
        accent="green"
        value={customRange ? CUSTOM_LABEL : WHOLE_YEAR_LABEL}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <PickerSheet
          title="Dates"
          options={[
            { value: false, title: WHOLE_YEAR_LABEL, subtitle: formatDateRange(schoolYear) },
            { value: true, title: CUSTOM_LABEL, subtitle: 'Choose two dates, such as a quarter' },
          ]}
          selectedValue={Boolean(customRange)}
          onSelect={(isCustom) => onChange(isCustom ? (customRange ?? yearToDate) : null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function RangeFields({ schoolYear, range, errors, onChange }) {
  const getFieldProps = (field) => ({
    date: range[field],
    error: errors?.[field],
    minimumDate: schoolYear.startDate,
    maximumDate: schoolYear.endDate,
    icon: null,
    style: styles.field,
    onChange: (date) => onChange({ ...range, [field]: date }),
  });
  return (
    <Row wrap gap="md" style={styles.fields}>
      <DateField label="First day" {...getFieldProps('startDate')} />
      <DateField label="Last day" {...getFieldProps('endDate')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 160 },
});
