import { useDispatch } from 'react-redux';

import { useSubmit } from '../../hooks/useSubmit';
import { deleteAllData } from '../../store/serviceThunk';
import { useConfirm } from '../ui/ConfirmProvider';
import { DeleteRow } from '../ui/DeleteRow';
import { useToast } from '../ui/ToastProvider';

const PROMPT = {
  title: 'Delete all data?',
  message:
    'Every student, lesson, photo, day off, school year and setting is removed from this phone. ' +
    'This can’t be undone.\n\n' +
    'Your purchase and the count of free lessons you’ve used stay. So do backups and reports ' +
    'that you saved elsewhere.',
  confirmLabel: 'Delete everything',
  isDestructive: true,
};

export function DeleteAllDataRow() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  const [deleteData, isDeleting] = useSubmit(async () => {
    const { error } = await dispatch(deleteAllData());
    if (error) showToast(error.userMessage, 'error');
    else showToast('All data deleted');
  });

  async function confirmDeletion() {
    if (await confirm(PROMPT)) await deleteData();
  }

  return (
    <DeleteRow
      title={isDeleting ? 'Deleting…' : 'Delete all data'}
      disabled={isDeleting}
      onPress={confirmDeletion}
    />
  );
}
