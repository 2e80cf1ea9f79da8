import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

import { formatCount } from '../../domain/text';
import { useSubmit } from '../../hooks/useSubmit';
import { useCountEntriesQuery } from '../../store/endpoints/entries';
import {
  useActivateSchoolYearMutation,
  useDeleteSchoolYearMutation,
} from '../../store/endpoints/schoolYears';
import { schoolYearSelected } from '../../store/selectionSlice';
import { ListCard } from '../ui/Card';
import { useConfirm } from '../ui/ConfirmProvider';
import { DeleteRow } from '../ui/DeleteRow';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/ToastProvider';

function describeDeletion(entryCount) {
  const removal = 'This removes the year with its target and grades.';
  if (!entryCount) return removal;
  const lessons = formatCount(entryCount, 'lesson stays', 'lessons stay');
  return `${removal} Its ${lessons} in Log under “No school year”.`;
}

export function SchoolYearActions({ schoolYear, onDeleted }) {
  const { id, label, startDate, endDate, isActive } = schoolYear;
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { data: counts } = useCountEntriesQuery({ startDate, endDate }, { skip: isActive });
  const [activateSchoolYear] = useActivateSchoolYearMutation();
  const [deleteSchoolYear] = useDeleteSchoolYearMutation();

  async function activateYear() {
    const { error } = await activateSchoolYear(id);
    if (error) return showToast(error.userMessage, 'error');
    dispatch(schoolYearSelected(null));
    showToast(`${label} is now the active year`);
  }

  const [deleteYear] = useSubmit(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${label}?`,
      message: describeDeletion(counts?.entryCount),
      confirmLabel: 'Delete year',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { error } = await deleteSchoolYear(id);
    if (error) return showToast(error.userMessage, 'error');
    showToast(`${label} deleted`);
    onDeleted();
  });

  if (isActive) {
    return (
      <Notice
        tone="success"
        title="This is the active year"
        message="To delete it, make another year active first."
      />
    );
  }
  return (
    <ListCard>
      {/* The target screen edits the dates too, so it replaces this form. */}
      <ListRow
        icon="flag"
        title="Target and grades"
        onPress={() => router.replace({ pathname: '/target', params: { schoolYearId: id } })}
      />
      <ListRow
        icon="checkmark-circle"
        accent="green"
        title="Make this the active year"
        subtitle="Home opens on it. Grades don’t change."
        trailing={null}
        onPress={activateYear}
      />
      <DeleteRow title="Delete school year" onPress={deleteYear} />
    </ListCard>
  );
}
