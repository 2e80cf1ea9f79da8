import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

import { useToast } from '../components/ui/ToastProvider';
import { startEditDraft, startNewDraft } from '../store/draftThunks';

export function getEntryFormHref(draftId) {
  return { pathname: '/entries/form', params: { draftId } };
}

/** Returns openNewEntry(prefill), with the prefill of startNewDraft, and openEntryEditor(entry). */
export function useEntryForm() {
  const dispatch = useDispatch();
  const showToast = useToast();

  async function openNewEntry(prefill = {}) {
    const { data: draftId, error } = await dispatch(startNewDraft(prefill));
    if (error) showToast(error.userMessage, 'error');
    else router.navigate(getEntryFormHref(draftId));
  }

  function openEntryEditor(entry) {
    router.navigate(getEntryFormHref(dispatch(startEditDraft(entry))));
  }

  return { openNewEntry, openEntryEditor };
}
