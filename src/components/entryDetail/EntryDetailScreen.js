import { StyleSheet } from 'react-native';

import { formatDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useSubmit } from '../../hooks/useSubmit';
import { useDeleteEntryMutation, useGetEntryQuery } from '../../store/endpoints/entries';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { useConfirm } from '../ui/ConfirmProvider';
import { EmptyState } from '../ui/EmptyState';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { goBack } from '../ui/navigation';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { useToast } from '../ui/ToastProvider';
import { EntryDetails } from './EntryDetails';

const SKELETON_HEIGHTS = [84, 164, 76];

function getDeletePrompt({ student, subject, date, photos }) {
  const photoPhrase =
    photos.length > 0 ? `, along with ${formatCount(photos.length, 'photo')}` : '';
  return {
    title: 'Delete this lesson?',
    message:
      `${student.name}’s ${subject.name} lesson on ${formatDate(date)} will be removed from ` +
      `your records${photoPhrase}. This can’t be undone.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
}

function EntryActions({ entry }) {
  const { openNewEntry, openEntryEditor } = useEntryForm();
  const { studentId, subjectId, hours, isAwayFromHome } = entry;
  return (
    <Row wrap>
      <Button
        label="Log again"
        icon="repeat"
        variant="secondary"
        onPress={() => openNewEntry({ studentIds: [studentId], subjectId, hours, isAwayFromHome })}
        style={styles.action}
      />
      <Button
        label="Edit"
        icon="create-outline"
        onPress={() => openEntryEditor(entry)}
        style={styles.action}
      />
    </Row>
  );
}

function EntryNotFound() {
  return (
    <Card>
      <EmptyState
        icon="help"
        accent="slate"
        title="Lesson not found"
        hint="It’s no longer on this phone. It may have been deleted."
      >
        <Button label="Go back" variant="secondary" onPress={() => goBack()} />
      </EmptyState>
    </Card>
  );
}

export function EntryDetailScreen({ entryId }) {
  const confirm = useConfirm();
  const showToast = useToast();
  const { query: yearsQuery } = useSchoolYears();
  const [deleteEntry, deletion] = useDeleteEntryMutation();
  // A skipped query keeps its last data, so a deleted lesson stays visible while the screen closes.
  const isClosing = deletion.isLoading || deletion.isSuccess;
  const entryQuery = useGetEntryQuery(entryId, { skip: isClosing });
  const entry = entryQuery.data;

  const [requestDeletion] = useSubmit(async () => {
    if (isClosing || !(await confirm(getDeletePrompt(entry)))) return;
    const { error } = await deleteEntry(entryId);
    if (error) return showToast(error.userMessage, 'error');
    showToast('Lesson deleted');
    goBack();
  });

  return (
    <Screen
      title="Lesson"
      actions={
        entry && (
          <IconButton
            icon="trash-outline"
            label="Delete lesson"
            color="danger"
            size={22}
            onPress={requestDeletion}
          />
        )
      }
      footer={entry && <EntryActions entry={entry} />}
    >
      <QueryBoundary queries={[entryQuery, yearsQuery]} skeletonHeights={SKELETON_HEIGHTS}>
        {() => (entry ? <EntryDetails entry={entry} /> : <EntryNotFound />)}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, minWidth: '45%' },
});
