import { useState } from 'react';
import { useSelector } from 'react-redux';

import { selectDraft } from '../store/draftsSlice';

/** Returns the draft, or null. An ended draft stays readable, as its screen is still animating out. */
export function useDraft(draftId) {
  const storedDraft = useSelector((state) => selectDraft(state, draftId));
  const [lastDraft, setLastDraft] = useState(storedDraft);
  if (storedDraft && storedDraft !== lastDraft) setLastDraft(storedDraft);
  return storedDraft ?? lastDraft;
}
