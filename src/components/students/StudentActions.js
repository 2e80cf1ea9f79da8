import { useDispatch } from 'react-redux';

import { formatCount, formatList } from '../../domain/text';
import { useStudents } from '../../hooks/useStudents';
import { useSubmit } from '../../hooks/useSubmit';
import {
  useDeleteStudentMutation,
  useSetStudentArchivedMutation,
} from '../../store/endpoints/students';
import { runService } from '../../store/serviceThunk';
import { ListCard } from '../ui/Card';
import { useConfirm } from '../ui/ConfirmProvider';
import { DeleteRow } from '../ui/DeleteRow';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { useToast } from '../ui/ToastProvider';

function buildDeletePrompt({ name, archived }, { entryCount, photoCount }) {
  const prompt = { title: `Delete ${name}?`, isDestructive: true };
  if (entryCount === 0) {
    const message = `${name} has no lessons. Any grades and days off are deleted too.`;
    return { ...prompt, message, confirmLabel: 'Delete' };
  }
  const lessons = formatCount(entryCount, 'lesson');
  const records = [lessons, photoCount > 0 && formatCount(photoCount, 'photo'), 'any days off'];
  const alternative = archived ? '' : ' To keep these records, archive the student instead.';
  return {
    ...prompt,
    message: `This deletes ${formatList(records.filter(Boolean))}, from every school year. It can’t be undone.${alternative}`,
    confirmLabel: `Delete student and ${lessons}`,
  };
}

export function StudentActions({ student, onDeleted }) {
  const { id, name, archived } = student;
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { activeStudents } = useStudents();
  const [setStudentArchived] = useSetStudentArchivedMutation();
  const [deleteStudent] = useDeleteStudentMutation();

  const [toggleArchived] = useSubmit(async () => {
    const { error } = await setStudentArchived({ id, archived: !archived });
    if (error) showToast(error.userMessage, 'error');
    else showToast(`${name} ${archived ? 'restored' : 'archived'}`);
  });

  const [confirmDeletion] = useSubmit(async () => {
    const counts = await dispatch(
      runService((services) => services.entries.count({ studentIds: [id] })),
    );
    if (counts.error) return showToast(counts.error.userMessage, 'error');
    if (!(await confirm(buildDeletePrompt(student, counts.data)))) return;
    const { error } = await deleteStudent(id);
    if (error) return showToast(error.userMessage, 'error');
    showToast(`${name} deleted`);
    onDeleted();
  });

  if (activeStudents.every((other) => other.id === id)) {
    return (
      <Notice message={`To archive or delete ${name}, add or restore another student first.`} />
    );
  }
  return (
    <ListCard>
      <ListRow
        icon={archived ? 'arrow-undo' : 'archive'}
        accent={archived ? 'blue' : 'slate'}
        title={archived ? 'Restore student' : 'Archive student'}
        subtitle={
          archived ? 'Archived. Restore to log lessons again.' : 'Lessons stay in Log and Reports'
        }
        trailing={null}
        onPress={toggleArchived}
      />
      <DeleteRow title="Delete student" onPress={confirmDeletion} />
    </ListCard>
  );
}
