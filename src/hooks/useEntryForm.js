import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

import { startDraft } from '../store/draftThunks';
import { useGetDraftDefaultsQuery } from '../store/endpoints/entries';
import { useStudents } from './useStudents';
import { useToday } from './useToday';

export function getEntryFormHref(draftId) {
  return { pathname: '/entries/form', params: { draftId } };
}

/** Returns the two ways to open the lesson form. */
export function useEntryForm() {
  const dispatch = useDispatch();
  const today = useToday();
  const { activeStudents, selectedStudent } = useStudents();
  const { data: defaults } = useGetDraftDefaultsQuery();

  function openDraft(draft) {
    router.navigate(getEntryFormHref(dispatch(startDraft(draft))));
  }

  /** Every key is optional. The students default to the switcher's, or under All the last lesson's. */
  function openNewEntry({
    studentIds,
    subjectId = null,
    hours = '',
    date,
    isAwayFromHome = false,
  } = {}) {
    const defaultIds = selectedStudent ? [selectedStudent.id] : (defaults?.lastStudentIds ?? []);
    const activeIds = activeStudents
      .map(({ id }) => id)
      .filter((id) => (studentIds ?? defaultIds).includes(id));
    openDraft({
      values: {
        studentIds: activeIds,
        subjectId,
        hours: String(hours),
        date: date ?? today,
        isAwayFromHome,
      },
      isDateChosen: date !== undefined,
    });
  }

  function openEntryEditor({
    id,
    studentId,
    subjectId,
    hours,
    date,
    notes,
    isAwayFromHome,
    photos,
  }) {
    openDraft({
      entryId: id,
      isDateChosen: true,
      values: {
        studentIds: [studentId],
        subjectId,
        hours: String(hours),
        date,
        notes,
        isAwayFromHome,
        photos,
      },
    });
  }

  return { openNewEntry, openEntryEditor };
}
