import { useState } from 'react';

import { getAbsenceErrors } from '../../domain/absences';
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

function describeRemoval({ removedCount }) {
  return removedCount === 0 ? 'Those dates had no days off' : 'Days off removed';
}

/** Marks or unmarks the days in values and leaves; asks before leaving with unsaved changes. */
export function useSaveAbsences(values, hasChanges) {
  const { haptics } = useDevice();
  const showToast = useToast();
  const leave = useDiscardGuard(hasChanges);
  const [markAbsences] = useMarkAbsencesMutation();
  const [removeAbsences] = useRemoveAbsencesMutation();
  const [failure, setFailure] = useState(null);

  const [submit, isSaving] = useSubmit(async (mutate, describeResult) => {
    const { data, error } = await mutate(values);
    setFailure(error ?? null);
    if (error) return;
    haptics.notifySuccess();
    showToast(describeResult(data));
    leave();
  });

  // After a refusal, each message follows its field as the parent corrects it.
  const errors = Object.entries(getAbsenceErrors(values)).filter(
    ([fieldName]) => failure?.fieldErrors?.[fieldName],
  );
  return {
    errors: Object.fromEntries(errors),
    saveError: failure && !failure.fieldErrors ? failure.userMessage : null,
    isSaving,
    mark: () => submit(markAbsences, describeMark),
    remove: () => submit(removeAbsences, describeRemoval),
  };
}
