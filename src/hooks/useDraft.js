import { useSelector } from 'react-redux';

import { selectDraft } from '../store/draftsSlice';
import { useRetainedRecord } from './useRetainedRecord';

/** Returns the draft, also once it has ended, or null for an unknown draftId. */
export function useDraft(draftId) {
  return useRetainedRecord(useSelector((state) => selectDraft(state, draftId)));
}
