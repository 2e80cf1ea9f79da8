import { useDispatch } from 'react-redux';

import { formatDate, toDate } from '../../domain/dates';
import { useSubmit } from '../../hooks/useSubmit';
import { useGetSettingsQuery } from '../../store/endpoints/settings';
import { deleteAllData } from '../../store/serviceThunk';
import { useConfirm } from '../ui/ConfirmProvider';
import { DeleteRow } from '../ui/DeleteRow';
import { useToast } from '../ui/ToastProvider';

function describeLastBackup({ lastBackupAt }) {
  if (lastBackupAt === null) return 'You haven’t saved a backup.';
  return `Your last backup is from ${formatDate(toDate(lastBackupAt))}.`;
}

/** settings is undefined when its query has failed, which must not prevent the deletion. */
function buildPrompt(settings) {
  const paragraphs = [
    'Every student, lesson, photo and setting is removed from this phone. This can’t be undone.',
    settings && describeLastBackup(settings),
    'Your purchase and the count of free lessons you’ve used stay.',
  ];
  return {
    title: 'Delete all data?',
    message: paragraphs.filter(Boolean).join('\n\n'),
    confirmLabel: 'Delete everything',
    isDestructive: true,
  };
}

export function DeleteAllDataRow() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { data: settings } = useGetSettingsQuery();

  const [deleteData, isDeleting] = useSubmit(async () => {
    const { error } = await dispatch(deleteAllData());
    if (error) showToast(error.userMessage, 'error');
    else showToast('All data deleted');
  });

  async function confirmDeletion() {
    if (await confirm(buildPrompt(settings))) await deleteData();
  }

  return (
    <DeleteRow
      title={isDeleting ? 'Deleting…' : 'Delete all data'}
      disabled={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
