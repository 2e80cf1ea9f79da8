import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'react-redux';

import { getEntryFormHref } from '../../hooks/useEntryForm';
import { hasUnsavedChanges, selectUntimedDraft } from '../../store/draftsSlice';

/** At launch, reopens the form that had unsaved changes when the app was killed. */
export function useDraftRestoration() {
  const store = useStore();
  const { draftId: routeDraftId } = useGlobalSearchParams();

  const restoreDraft = useEffectEvent(() => {
    const draft = selectUntimedDraft(store.getState());
    if (draft && hasUnsavedChanges(draft) && draft.id !== routeDraftId) {
      router.push(getEntryFormHref(draft.id));
    }
  });
  useEffect(() => restoreDraft(), []);
}
