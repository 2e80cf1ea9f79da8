import { router } from 'expo-router';
import { useDispatch } from 'react-redux';

import { getNextSchoolYear } from '../../domain/schoolYears';
import { formatCount } from '../../domain/text';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useSubmit } from '../../hooks/useSubmit';
import { useCountEntriesQuery } from '../../store/endpoints/entries';
import {
  useActivateSchoolYearMutation,
  useDeleteSchoolYearMutation,
  useRollOverSchoolYearMutation,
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

/** Activating the year that follows the active one is a rollover, so no grade is left behind. */
function ActivateYearRow({ schoolYear: { id, label } }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { query, schoolYears } = useSchoolYears();
  const [activateSchoolYear] = useActivateSchoolYearMutation();
  const [rollOver] = useRollOverSchoolYearMutation();
  const isNextYear = getNextSchoolYear(schoolYears).id === id;

  const [activateYear] = useSubmit(async () => {
    const { error } = await (isNextYear ? rollOver() : activateSchoolYear(id));
    if (error) return showToast(error.userMessage, 'error');
    dispatch(schoolYearSelected(null));
    showToast(`${label} is now the active year`);
  });

  // The row waits for the refreshed years, so a second tap cannot roll over twice.
  return (
    <ListRow
      icon="checkmark-circle"
      accent="green"
      title="Make this the active year"
      subtitle={
        isNextYear
          ? 'Home opens on it. Grades you haven’t set move up by one.'
          : 'Home opens on it. Grades don’t change.'
      }
      trailing={null}
      disabled={query.isFetching}
      onPress={activateYear}
    />
  );
}

function DeleteYearRow({ schoolYear: { id, label, startDate, endDate }, onDeleted }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const { data: counts } = useCountEntriesQuery({ startDate, endDate });
  const [deleteSchoolYear] = useDeleteSchoolYearMutation();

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

  return <DeleteRow title="Delete school year" onPress={deleteYear} />;
}

export function SchoolYearActions({ schoolYear, onDeleted }) {
  const { id, isActive } = schoolYear;
  return (
    <>
      <ListCard>
        {/* The target screen edits the dates too, so it replaces this form. */}
        <ListRow
          icon="flag"
          title="Target and grades"
          onPress={() => router.replace({ pathname: '/target', params: { schoolYearId: id } })}
        />
        {!isActive && <ActivateYearRow schoolYear={schoolYear} />}
        {!isActive && <DeleteYearRow schoolYear={schoolYear} onDeleted={onDeleted} />}
      </ListCard>
      {isActive && (
        <Notice
          tone="success"
          title="This is the active year"
          message="To delete it, make another year active first."
        />
      )}
    </>
  );
}
