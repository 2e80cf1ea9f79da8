import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { getEntryErrors } from '../../domain/entries';
import { formatCount } from '../../domain/text';
import { useDevice } from '../../hooks/useDevice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { hasUnsavedChanges, selectDraft } from '../../store/draftsSlice';
import { endDraft, restartDraft } from '../../store/draftThunks';
import { useCreateEntriesMutation, useUpdateEntryMutation } from '../../store/endpoints/entries';
import { selectTimer } from '../../store/timerSlice';
import { openPaywall } from '../ui/navigation';
import { useToast } from '../ui/ToastProvider';
import { useMissingYearOffer } from './useMissingYearOffer';

function describeSave({ entryIds, failedPhotoCount }) {
  if (failedPhotoCount > 0) {
    const photos = formatCount(failedPhotoCount, 'photo');
    return [
      `Lesson saved without ${photos}. This phone may be low on storage. Free some space, then edit the lesson.`,
      'error',
    ];
  }
  return [entryIds.length > 1 ? `Lesson saved for ${entryIds.length} students` : 'Lesson saved'];
}

/** Saves values as the draft's lesson, and asks before the form closes with unsaved changes. */
export function useSaveDraft(draft, values, scrollToField) {
  const dispatch = useDispatch();
  const store = useStore();
  const today = useToday();
  const { haptics } = useDevice();
  const showToast = useToast();
  const offerMissingYear = useMissingYearOffer();
  const [createEntries] = useCreateEntriesMutation();
  const [updateEntry] = useUpdateEntryMutation();
  const [failure, setFailure] = useState(null);

  // A timed draft outlives the form: Home's timer banner leads back to it.
  const isTimed = useSelector(selectTimer)?.draftId === draft.id;
  const leave = useDiscardGuard(hasUnsavedChanges(draft) && !isTimed, () =>
    dispatch(endDraft(draft.id)),
  );

  function writeEntries() {
    if (draft.entryId === null) return createEntries(values);
    const { studentIds, ...fields } = values;
    return updateEntry({ ...fields, id: draft.entryId, studentId: studentIds[0] });
  }

  function showFailure(error) {
    if (error.code === 'FREE_LIMIT_REACHED') return openPaywall('limit');
    setFailure(error);
    if (error.fieldErrors) scrollToField(Object.keys(error.fieldErrors)[0]);
  }

  const [save, isSaving] = useSubmit(async ({ addsAnother }) => {
    // A press that lands while the saved form is closing finds no draft.
    if (!selectDraft(store.getState(), draft.id)) return;
    setFailure(null);
    const { data, error } = await writeEntries();
    if (error) return showFailure(error);

    haptics.notifySuccess();
    showToast(...describeSave(data));
    if (addsAnother) {
      dispatch(restartDraft(draft.id));
      scrollToField('studentIds');
    } else {
      leave();
      dispatch(endDraft(draft.id));
    }
    offerMissingYear(values.date);
  });

  // After a refused save, each message follows its field as the parent corrects it.
  const errors = failure?.fieldErrors ? getEntryErrors(values, today) : {};
  const saveError = failure && !failure.fieldErrors ? failure.userMessage : null;
  return { errors, saveError, isSaving, isTimed, save };
}
