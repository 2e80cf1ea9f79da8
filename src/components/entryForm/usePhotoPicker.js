import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { MAX_PHOTO_COUNT } from '../../domain/entries';
import { logError } from '../../domain/errors';
import { formatCount } from '../../domain/text';
import { useDevice } from '../../hooks/useDevice';
import { addDraftPhotos, pickDraftPhotos } from '../../store/draftPhotoThunks';
import { useToast } from '../ui/ToastProvider';

function describeFailures(errors) {
  const reason = errors.some(({ code }) => code === 'LOW_STORAGE')
    ? 'This phone is low on storage. You can still save the lesson.'
    : 'Try again, or choose another.';
  return `${formatCount(errors.length, 'photo')} couldn’t be added. ${reason}`;
}

/** Adds photos to a draft. progress is { index, count } while they are resized, and otherwise null. */
export function usePhotoPicker(draft) {
  const dispatch = useDispatch();
  const { imagePicker } = useDevice();
  const showToast = useToast();
  const [progress, setProgress] = useState(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function addPhotos(openPicker, failureMessage) {
    try {
      const uris = await dispatch(pickDraftPhotos(draft.id, openPicker));
      const errors = await dispatch(addDraftPhotos(draft.id, uris, setProgress));
      if (errors.length > 0) showToast(describeFailures(errors), 'error');
    } catch (error) {
      logError('Opening the image picker', error);
      showToast(failureMessage, 'error');
    } finally {
      setProgress(null);
    }
  }

  async function openCamera() {
    if (await imagePicker.requestCameraPermission()) return imagePicker.takePhoto();
    setIsCameraDenied(true);
    return [];
  }

  const openLibrary = () => imagePicker.pickPhotos(MAX_PHOTO_COUNT - draft.values.photos.length);

  return {
    progress,
    isCameraDenied,
    dismissCameraDenied: () => setIsCameraDenied(false),
    takePhoto: () =>
      addPhotos(openCamera, 'The camera didn’t open. Try again, or choose from your library.'),
    pickFromLibrary: () => addPhotos(openLibrary, 'Your photo library didn’t open. Try again.'),
  };
}
