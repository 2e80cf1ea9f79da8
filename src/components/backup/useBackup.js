import { useState } from 'react';

import { useCancellableTask } from '../../hooks/useCancellableTask';
import { useSubmit } from '../../hooks/useSubmit';
import { useWaitUntilUncovered } from '../../hooks/useWaitUntilUncovered';
import {
  useConfirmBackupSavedMutation,
  useShareBackupMutation,
} from '../../store/endpoints/backup';
import { useToast } from '../ui/ToastProvider';

/** sharedBackup is the backup that awaits the parent's confirmation, or null. */
export function useBackup() {
  const showToast = useToast();
  const task = useCancellableTask();
  const waitUntilUncovered = useWaitUntilUncovered();
  const [shareBackup] = useShareBackupMutation();
  const [confirmBackupSaved] = useConfirmBackupSavedMutation();
  const [sharedBackup, setSharedBackup] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  async function openShareSheet(backup) {
    await waitUntilUncovered();
    const { error } = await shareBackup(backup);
    setSharedBackup(error ? null : backup);
    if (error) setErrorMessage('The share sheet didn’t open. Try again.');
  }

  const [createBackup, isBusy] = useSubmit(async () => {
    setErrorMessage(null);
    const { data, error } = await task.run((services, options) => services.backup.create(options));
    if (error) setErrorMessage(error.userMessage);
    if (data) await openShareSheet(data);
  });

  const [shareAgain] = useSubmit(() => openShareSheet(sharedBackup));

  const [confirmSaved] = useSubmit(async () => {
    const { error } = await confirmBackupSaved(sharedBackup);
    if (error) return showToast(error.userMessage, 'error');
    setSharedBackup(null);
    showToast('Your records are backed up');
  });

  return {
    task,
    isBusy,
    errorMessage,
    sharedBackup,
    createBackup,
    shareAgain,
    confirmSaved,
    dismissQuestion: () => setSharedBackup(null),
  };
}
