import { useState } from 'react';

import { ABSENCE_LABELS } from '../../domain/absences';
import { countDaysBetween } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { StudentField } from '../students/StudentField';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ABSENCE_APPEARANCES } from './absenceAppearances';
import { useSaveAbsences } from './useSaveAbsences';

function getMarkLabel({ startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return dayCount > 0 ? `Mark ${formatCount(dayCount, 'day')} off` : 'Mark days off';
}

export function AbsenceForm({ students, initialValues }) {
  const [values, setValues] = useState(initialValues);
  const [hasChanges, setHasChanges] = useState(false);
  const { errors, saveError, isSaving, mark, remove } = useSaveAbsences(values, hasChanges);

  function changeValues(changes) {
    setValues({ ...values, ...changes });
    setHasChanges(true);
  }

  function changeStartDate(startDate) {
    const movesEndDate = values.startDate === values.endDate || startDate > values.endDate;
    changeValues({ startDate, endDate: movesEndDate ? startDate : values.endDate });
  }

  const footer = (
    <>
      {saveError && <Notice tone="error" title="Nothing was changed" message={saveError} />}
      <Button label={getMarkLabel(values)} isLoading={isSaving} onPress={mark} />
    </>
  );
  return (
    <Screen title="Days off" leadingButton="close" footer={footer}>
      <StudentField
        students={students}
        selectedIds={values.studentIds}
        error={errors.studentIds}
        onChange={(studentIds) => changeValues({ studentIds })}
      />
      <Field label="Why" error={errors.reason}>
        <Row wrap>
          {Object.entries(ABSENCE_LABELS).map(([reason, label]) => (
            <Chip
              key={reason}
              {...ABSENCE_APPEARANCES[reason]}
              role="radio"
              label={label}
              isSelected={reason === values.reason}
              onPress={() => changeValues({ reason })}
            />
          ))}
        </Row>
      </Field>
      <DateField label="First day" date={values.startDate} onChange={changeStartDate} />
      <DateField
        label="Last day"
        date={values.endDate}
        minimumDate={values.startDate}
        error={errors.endDate}
        onChange={(endDate) => changeValues({ endDate })}
      />
      <Notice message="Days off show in Calendar and on the attendance report. They change no totals, and a day with a lesson stays a school day." />
      <Button label="Remove days off on these dates" variant="plainDanger" onPress={remove} />
    </Screen>
  );
}
