import { Redirect } from 'expo-router';

import { addDaysToDate } from '../../domain/dates';
import { proposeSchoolYear } from '../../domain/schoolYears';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormState } from '../../hooks/useFormState';
import { useRetainedRecord } from '../../hooks/useRetainedRecord';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useSubmit } from '../../hooks/useSubmit';
import {
  useCreateSchoolYearMutation,
  useUpdateSchoolYearMutation,
} from '../../store/endpoints/schoolYears';
import { FormBoundary } from '../ui/FormBoundary';
import { Notice } from '../ui/Notice';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { useToast } from '../ui/ToastProvider';
import { DateRangeFields } from './DateRangeFields';
import { SchoolYearActions } from './SchoolYearActions';
import { useDateRangeApproval } from './useDateRangeApproval';

/** Edits the year with schoolYearId, or adds one without it. */
export function SchoolYearFormScreen({ schoolYearId }) {
  const { query, schoolYears } = useSchoolYears();
  const schoolYear = useRetainedRecord(schoolYears.find(({ id }) => id === schoolYearId));
  return (
    <FormBoundary title="School year" queries={[query]}>
      {() =>
        schoolYearId && !schoolYear ? (
          <Redirect href="/school-years" />
        ) : (
          <SchoolYearForm schoolYear={schoolYear} latestYear={schoolYears[0]} />
        )
      }
    </FormBoundary>
  );
}

function SchoolYearForm({ schoolYear, latestYear }) {
  const { schoolYears, activeYear } = useSchoolYears();
  const { startDate, endDate } =
    schoolYear ?? proposeSchoolYear(schoolYears, addDaysToDate(latestYear.endDate, 1));
  const form = useFormState({ startDate, endDate });
  const [createSchoolYear] = useCreateSchoolYearMutation();
  const [updateSchoolYear] = useUpdateSchoolYearMutation();
  const approveDateRange = useDateRangeApproval(form, schoolYear);
  const leave = useDiscardGuard(form.hasChanges);
  const showToast = useToast();

  const [save, isSaving] = useSubmit(async () => {
    if (!(await approveDateRange())) return;
    const { error } = await (schoolYear
      ? updateSchoolYear({ id: schoolYear.id, ...form.values })
      : createSchoolYear(form.values));
    if (error) return form.showError(error);
    showToast('School year saved');
    leave();
  });

  return (
    <Screen
      title={schoolYear ? `School year ${schoolYear.label}` : 'Add school year'}
      scrollRef={form.scrollRef}
      footer={
        <SaveFooter
          label="Save school year"
          error={form.saveError}
          isSaving={isSaving}
          onSave={save}
        />
      }
    >
      <DateRangeFields form={form} />
      {schoolYear ? (
        <SchoolYearActions schoolYear={schoolYear} onDeleted={leave} />
      ) : (
        <Notice
          message={`The new year starts with the target of ${activeYear.label}, which stays the active year. Grades aren’t copied.`}
        />
      )}
    </Screen>
  );
}
