import { Redirect } from 'expo-router';

import { getStudentNameError, normalizeName } from '../../domain/names';
import {
  EMPTY_ENROLLMENT,
  hasTargetNumber,
  parseTargetNumbers,
  parseValidTargetNumbers,
  resolveRequirement,
} from '../../domain/targets';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormState } from '../../hooks/useFormState';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import { useStudents } from '../../hooks/useStudents';
import { useSubmit } from '../../hooks/useSubmit';
import { useYearTarget } from '../../hooks/useYearTarget';
import { useCreateStudentMutation, useUpdateStudentMutation } from '../../store/endpoints/students';
import { RequirementTiles } from '../targets/RequirementTiles';
import { TargetNumberFields, toNumberValues } from '../targets/TargetNumberFields';
import { FormBoundary } from '../ui/FormBoundary';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { useToast } from '../ui/ToastProvider';
import { GradeField } from './GradeField';
import { StudentActions } from './StudentActions';
import { StudentNameField } from './StudentNameField';

/** Edits the student with studentId, or adds one without it. schoolYearId defaults to the active year. */
export function StudentFormScreen({ studentId, schoolYearId }) {
  const { query, students } = useStudents();
  const { queries, schoolYear, target, getEnrollment } = useYearTarget(schoolYearId);
  const student = useRetainedRecord(students.find(({ id }) => id === studentId));
  return (
    <FormBoundary title="Student" queries={[query, ...queries]}>
      {() =>
        studentId && !student ? (
          <Redirect href="/students" />
        ) : (
          <StudentForm
            student={student}
            enrollment={getEnrollment(studentId)}
            schoolYear={schoolYear}
            target={target}
          />
        )
      }
    </FormBoundary>
  );
}

function StudentTargetFields({ form, schoolYear, target }) {
  const { grade } = form.values;
  const { days, hours } = parseValidTargetNumbers(form.values);
  const yearRequirement = resolveRequirement(target, { ...EMPTY_ENROLLMENT, grade });
  const requirement = resolveRequirement(target, {
    grade,
    daysOverride: days,
    hoursOverride: hours,
  });
  return (
    <>
      {hasTargetNumber(yearRequirement) && (
        <Section title={`Target for ${schoolYear.label}`}>
          <RequirementTiles requirement={requirement} />
        </Section>
      )}
      <TargetNumberFields
        form={form}
        defaultNumbers={yearRequirement}
        switchLabel="Own target for this student"
        defaultHint="A blank field follows the year’s target."
      />
    </>
  );
}

function StudentForm({ student, enrollment, schoolYear, target }) {
  const form = useFormState({
    name: student?.name ?? '',
    grade: enrollment.grade,
    ...toNumberValues({ days: enrollment.daysOverride, hours: enrollment.hoursOverride }),
  });
  const [createStudent] = useCreateStudentMutation();
  const [updateStudent] = useUpdateStudentMutation();
  const leave = useDiscardGuard(form.hasChanges);
  const showToast = useToast();

  const [save, isSaving] = useSubmit(async () => {
    const { name } = form.values;
    const errors = { name: getStudentNameError(name), ...parseTargetNumbers(form.values).errors };
    if (!form.validate(errors)) return;
    const fields = { ...form.values, schoolYearId: schoolYear.id };
    const { error } = await (student
      ? updateStudent({ id: student.id, ...fields })
      : createStudent(fields));
    if (error) return form.showError(error);
    showToast(`${normalizeName(name)} ${student ? 'saved' : 'added'}`);
    leave();
  });

  return (
    <Screen
      title={student ? 'Edit student' : 'Add student'}
      scrollRef={form.scrollRef}
      footer={
        <SaveFooter label="Save student" error={form.saveError} isSaving={isSaving} onSave={save} />
      }
    >
      <StudentNameField form={form} autoFocus={!student} />
      <GradeField form={form} label={`Grade in ${schoolYear.label}`} stateRule={target.stateRule} />
      <StudentTargetFields form={form} schoolYear={schoolYear} target={target} />
      {student && <StudentActions student={student} onDeleted={leave} />}
    </Screen>
  );
}
