import { MAX_PHOTO_COUNT } from '../domain/entries';
import { logError } from '../domain/errors';
import { draftChanged, draftPhotoAdded, draftPickerToggled, selectDraft } from './draftsSlice';

/** Resizes the images one at a time into the draft, and returns the error of each that failed. */
export function addDraftPhotos(id, pickedUris, onProgress = () => {}) {
  return async (dispatch, getState, services) => {
    const freeSlotCount = MAX_PHOTO_COUNT - selectDraft(getState(), id).values.photos.length;
    const uris = pickedUris.slice(0, freeSlotCount);
    const errors = [];
    for (const [index, uri] of uris.entries()) {
      onProgress({ index, count: uris.length });
      try {
        dispatch(draftPhotoAdded({ id, photo: await services.drafts.addPhoto(uri) }));
      } catch (error) {
        logError('Adding a draft photo', error);
        errors.push(error);
      }
    }
    return errors;
  };
}

/** Returns the URIs from openPicker. The draft is saved first, as Android may kill the app meanwhile. */
export function pickDraftPhotos(id, openPicker) {
  return async (dispatch, getState, services) => {
    dispatch(draftPickerToggled({ id, isAwaitingPhoto: true }));
    try {
      await services.drafts.saveDrafts(getState().drafts);
      return await openPicker();
    } finally {
      dispatch(draftPickerToggled({ id, isAwaitingPhoto: false }));
    }
  };
}

/** At launch, gives a draft the photos of the picker that was open when the app was killed. */
export function recoverPendingPhotos() {
  return async (dispatch, getState, services) => {
    const draft = Object.values(getState().drafts).find(({ isAwaitingPhoto }) => isAwaitingPhoto);
    if (!draft) return;
    dispatch(draftPickerToggled({ id: draft.id, isAwaitingPhoto: false }));
    await dispatch(addDraftPhotos(draft.id, await services.drafts.getPendingPhotos()));
  };
}

export function removeDraftPhoto(id, photo) {
  return (dispatch, getState, services) => {
    const photos = selectDraft(getState(), id).values.photos.filter(
      (other) => other.id !== photo.id,
    );
    dispatch(draftChanged({ id, changes: { photos } }));
    return services.drafts.removePhotos([photo]);
  };
}
