import { ABSENCE_LABELS } from '../../domain/absences';
import { countDaysBetween } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useFormState } from '../../hooks/useFormState';
import { useListAbsencesQuery } from '../../store/endpoints/absences';
import { StudentField } from '../students/StudentField';
import { ListCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { DateField } from '../ui/DateField';
import { DeleteRow } from '../ui/DeleteRow';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { ABSENCE_APPEARANCES } from './absenceAppearances';
import { useSaveAbsences } from './useSaveAbsences';

function getMarkLabel({ startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return dayCount > 0 ? `Mark ${formatCount(dayCount, 'day')} off` : 'Mark days off';
}

/** Shown only when one of the chosen students has a day off on the chosen dates. */
function RemoveAbsencesRow({ values: { studentIds, startDate, endDate }, onPress }) {
  const { data: absences = [] } = useListAbsencesQuery({ startDate, endDate });
  if (!absences.some(({ studentId }) => studentIds.includes(studentId))) return null;
  return (
    <ListCard>
      <DeleteRow title="Remove days off on these dates" onPress={onPress} />
    </ListCard>
  );
}

export function AbsenceForm({ students, initialValues }) {
  const form = useFormState(initialValues);
  const { values, errors, saveError, changeValues, scrollRef, trackFields } = form;
  const { isSaving, markDays, unmarkDays } = useSaveAbsences(form);

  function changeStartDate(startDate) {
    const movesEndDate = values.startDate === values.endDate || startDate > values.endDate;
    changeValues({ startDate, endDate: movesEndDate ? startDate : values.endDate });
  }

  const footer = (
    <SaveFooter
      label={getMarkLabel(values)}
      error={saveError}
      isSaving={isSaving}
      onSave={markDays}
    />
  );
  return (
    <Screen title="Days off" leadingButton="close" footer={footer} scrollRef={scrollRef}>
      <StudentField
        students={students}
        selectedIds={values.studentIds}
        error={errors.studentIds}
        onChange={(studentIds) => changeValues({ studentIds })}
      />
      <Field label="Why" error={errors.reason} onLayout={trackFields(['reason'])}>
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
        onLayout={trackFields(['endDate'])}
        onChange={(endDate) => changeValues({ endDate })}
      />
      <Notice message="Days off show in Calendar and on the attendance report. They change no totals, and a day with a lesson stays a school day." />
      <RemoveAbsencesRow values={values} onPress={unmarkDays} />
    </Screen>
  );
}
