import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useSubmit } from '../../hooks/useSubmit';
import { replaceRecords, runService } from '../../store/serviceThunk';
import { selectIsOnboarded } from '../../store/sessionSlice';
import { useToast } from '../ui/ToastProvider';

function discardFile(file) {
  return runService((services) => services.restore.discardFile(file));
}

/** dismissTo unwinds one stack, so this screen of the root stack is closed before the main one. */
function openHome(hasMainStack) {
  if (hasMainStack && router.canGoBack()) router.back();
  router.dismissTo('/');
}

/** backup is the chosen file, { uri, name }, with what the inspection found in it; or null. */
export function useRestore() {
  const dispatch = useDispatch();
  const wasOnboarded = useSelector(selectIsOnboarded);
  const showToast = useToast();
  const inspectionTask = useCancellableTask();
  const restoreTask = useCancellableTask();
  const [backup, setBackup] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  // The picker's copy can take gigabytes, so it goes as soon as it is replaced or the screen closes.
  useEffect(() => (backup ? () => dispatch(discardFile(backup)) : undefined), [backup, dispatch]);

  async function inspectFile(file) {
    setBackup(null);
    setErrorMessage(null);
    const { data, error } = await inspectionTask.run((services, options) =>
      services.restore.inspect(file, options),
    );
    if (data) setBackup({ ...file, ...data });
    else await dispatch(discardFile(file));
    if (error) setErrorMessage(error.userMessage);
  }

  const [chooseFile, isChoosing] = useSubmit(async () => {
    const { data, error } = await dispatch(runService((services) => services.restore.pickFile()));
    if (error) setErrorMessage(error.userMessage);
    if (data) await inspectFile(data);
  });

  // The result is handled inside the task, as a Cancel that comes after the commit undoes nothing.
  function restoreBackup() {
    setErrorMessage(null);
    return restoreTask.run(async (_services, options) => {
      const applyBackup = (services) => services.restore.apply(backup, options);
      const { error } = await dispatch(replaceRecords(applyBackup, { isOnboarded: true }));
      if (!error) {
        showToast('Your records are restored');
        openHome(wasOnboarded);
      } else if (error.code !== 'CANCELLED') {
        setErrorMessage(error.userMessage);
      }
    });
  }

  return {
    backup,
    errorMessage,
    inspectionTask,
    restoreTask,
    isChoosing,
    chooseFile,
    restoreBackup,
  };
}
