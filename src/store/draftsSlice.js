import { createSlice } from '@reduxjs/toolkit';

import { recordsReplaced } from './sessionSlice';

/**
 * Drafts by id: at most the one in the form and the one that the timer belongs to. A draft is
 * { id, entryId, values, initialValues, isHoursChosen, isDateChosen, timerOutcome, isAwaitingPhoto };
 * entryId is null for a new lesson.
 */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    draftStarted(drafts, { payload: { id, values, entryId = null, isDateChosen } }) {
      drafts[id] = {
        id,
        entryId,
        values,
        initialValues: values,
        isHoursChosen: entryId !== null,
        isDateChosen,
        timerOutcome: null,
        isAwaitingPhoto: false,
      };
    },
    /** Applies the parent's own changes, which later defaults do not replace. */
    draftChanged(drafts, { payload: { id, changes } }) {
      const draft = drafts[id];
      Object.assign(draft.values, changes);
      if ('date' in changes) draft.isDateChosen = true;
      if ('hours' in changes) Object.assign(draft, { isHoursChosen: true, timerOutcome: null });
    },
    draftSubjectChosen(drafts, { payload: { id, subjectId, lastHours } }) {
      const draft = drafts[id];
      draft.values.subjectId = subjectId;
      if (!draft.isHoursChosen) draft.values.hours = String(lastHours ?? '');
    },
    draftTimed(drafts, { payload: { id, hours, outcome, startedOn } }) {
      const draft = drafts[id];
      Object.assign(draft, { isHoursChosen: true, timerOutcome: outcome });
      draft.values.hours = String(hours ?? '');
      if (!draft.isDateChosen) draft.values.date = startedOn;
    },
    draftPickerToggled(drafts, { payload: { id, isAwaitingPhoto } }) {
      if (drafts[id]) drafts[id].isAwaitingPhoto = isAwaitingPhoto;
    },
    draftPhotoAdded(drafts, { payload: { id, photo } }) {
      drafts[id]?.values.photos.push(photo);
    },
    draftRemoved(drafts, { payload: id }) {
      delete drafts[id];
    },
  },
  extraReducers: (builder) => builder.addCase(recordsReplaced, () => ({})),
});

export const {
  draftChanged,
  draftPhotoAdded,
  draftPickerToggled,
  draftRemoved,
  draftStarted,
  draftSubjectChosen,
  draftTimed,
} = draftsSlice.actions;

export function hasUnsavedChanges(draft) {
  return JSON.stringify(draft.values) !== JSON.stringify(draft.initialValues);
}

export function selectDraft(state, id) {
  return state.drafts[id] ?? null;
}

/** Selects the draft that no timer belongs to. */
export function selectUntimedDraft(state) {
  return Object.values(state.drafts).find(({ id }) => id !== state.timer?.draftId) ?? null;
}

export function selectDraftPhotos(state) {
  return Object.values(state.drafts).flatMap((draft) => draft.values.photos);
}
