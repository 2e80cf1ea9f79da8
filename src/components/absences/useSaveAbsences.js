import { formatCount } from '../../domain/text';
import { useDevice } from '../../hooks/useDevice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { useMarkAbsencesMutation, useRemoveAbsencesMutation } from '../../store/endpoints/absences';
import { useToast } from '../ui/ToastProvider';

function describeMark({ schoolDayCount }) {
  if (schoolDayCount === 0) return 'Marked off';
  return `Marked off, except where there are lessons (${formatCount(schoolDayCount, 'day')})`;
}

/** Marks or unmarks the days in a useFormState form; asks before leaving with unsaved changes. */
export function useSaveAbsences(form) {
  const { haptics } = useDevice();
  const showToast = useToast();
  const leave = useDiscardGuard(form.hasChanges);
  const [markAbsences] = useMarkAbsencesMutation();
  const [removeAbsences] = useRemoveAbsencesMutation();

  const [submit, isSaving] = useSubmit(async (mutate, describeResult) => {
    const { data, error } = await mutate(form.values);
    if (error) return form.showError(error);
    haptics.notifySuccess();
    showToast(describeResult(data));
    leave();
  });

  return {
    isSaving,
    markDays: () => submit(markAbsences, describeMark),
    unmarkDays: () => submit(removeAbsences, () => 'Days off removed'),
  };
}
