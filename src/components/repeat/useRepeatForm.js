import { useState } from 'react';

import { addDaysToDate, isValidDate } from '../../domain/dates';
import { getRepeatDateError } from '../../domain/repeat';
import { formatCount } from '../../domain/text';
import { useDevice } from '../../hooks/useDevice';
import { useStudents } from '../../hooks/useStudents';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { useCopyEntriesMutation, useGetRepeatChecklistQuery } from '../../store/endpoints/repeat';
import { useMissingYearOffer } from '../entryForm/useMissingYearOffer';
import { goBack, openPaywall } from '../ui/navigation';
import { useToast } from '../ui/ToastProvider';

/** Holds the two dates and the checklist of Repeat a day, and saves the checked lessons. */
export function useRepeatForm(initialSourceDate) {
  const today = useToday();
  const { haptics } = useDevice();
  const showToast = useToast();
  const offerMissingYear = useMissingYearOffer();
  const { query: studentsQuery, selectedStudent } = useStudents();
  const [sourceDate, setSourceDate] = useState(
    isValidDate(initialSourceDate) ? initialSourceDate : addDaysToDate(today, -1),
  );
  const [date, setDate] = useState(today);
  const [overridesById, setOverridesById] = useState({});
  const [saveError, setSaveError] = useState(null);
  const [copyEntries, copying] = useCopyEntriesMutation();

  // A skipped query keeps its last data, so the checklist stays as it is while the screen closes.
  const checklistQuery = useGetRepeatChecklistQuery(
    { sourceDate, date, studentId: selectedStudent?.id },
    { skip: !studentsQuery.data || copying.isLoading || copying.isSuccess },
  );
  const checkedIds = (checklistQuery.data?.entries ?? [])
    .filter(({ id, isAlreadyLogged }) => overridesById[id] ?? !isAlreadyLogged)
    .map(({ id }) => id);
  const dateError = getRepeatDateError({ sourceDate, date }, today);

  function setChecked(entryIds, isChecked) {
    const overrides = Object.fromEntries(entryIds.map((id) => [id, isChecked]));
    setOverridesById({ ...overridesById, ...overrides });
  }

  /** Unchecked lessons stay unchecked; a checked one may already be logged on newDate. */
  function changeDate(newDate) {
    setDate(newDate);
    const uncheckedPairs = Object.entries(overridesById).filter(([, isChecked]) => !isChecked);
    setOverridesById(Object.fromEntries(uncheckedPairs));
  }

  const [save, isSaving] = useSubmit(async () => {
    setSaveError(null);
    const { data, error } = await copyEntries({ sourceDate, date, entryIds: checkedIds });
    if (error?.code === 'FREE_LIMIT_REACHED') return openPaywall('limit');
    if (error) return setSaveError(error.userMessage);
    haptics.notifySuccess();
    showToast(`${formatCount(data.entryCount, 'lesson')} saved`);
    goBack();
    offerMissingYear(date);
  });

  const isChecklistCurrent = checklistQuery.isSuccess && !checklistQuery.isFetching;
  return {
    queries: [studentsQuery, checklistQuery],
    checklist: checklistQuery.data,
    selectedStudent,
    sourceDate,
    setSourceDate,
    date,
    changeDate,
    dateError,
    checkedIds,
    setChecked,
    canSave: isChecklistCurrent && !copying.isSuccess && !dateError && checkedIds.length > 0,
    save,
    isSaving,
    saveError,
  };
}
