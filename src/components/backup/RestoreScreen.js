import { formatDate, toDate } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useSubmit } from '../../hooks/useSubmit';
import { useGetBackupStatusQuery } from '../../store/endpoints/backup';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/ConfirmProvider';
import { Notice } from '../ui/Notice';
import { ProgressDialog } from '../ui/ProgressDialog';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { RestoreIntroduction } from './RestoreIntroduction';
import { RestorePreview } from './RestorePreview';
import { useRestore } from './useRestore';
import { useScrollToError } from './useScrollToError';

function describeReplacement(backup, currentCounts) {
  const currentLessons = formatCount(currentCounts.entries, 'lesson');
  const restoredLessons = formatCount(backup.recordCounts.entries, 'lesson');
  return {
    title: 'Replace your records?',
    message: `This phone holds ${currentLessons}. Afterward it will hold only the backup from ${formatDate(toDate(backup.createdAt))}, with ${restoredLessons}. This can’t be undone.`,
    confirmLabel: 'Replace my records',
    isDestructive: true,
  };
}

export function RestoreScreen() {
  const confirm = useConfirm();
  const statusQuery = useGetBackupStatusQuery();
  const { backup, errorMessage, inspectionTask, restoreTask, ...restore } = useRestore();
  const recordCounts = statusQuery.data?.recordCounts;
  const currentCounts = recordCounts?.students > 0 ? recordCounts : null;

  const [confirmRestore] = useSubmit(async () => {
    const isConfirmed =
      !currentCounts || (await confirm(describeReplacement(backup, currentCounts)));
    if (isConfirmed) await restore.restoreBackup();
  });

  const chooseProps = { isLoading: restore.isChoosing, onPress: restore.chooseFile };
  const footer = backup ? (
    <>
      <Button label="Restore this backup" disabled={!recordCounts} onPress={confirmRestore} />
      <Button label="Choose another file" variant="plain" {...chooseProps} />
    </>
  ) : (
    <Button label="Choose backup file" icon="folder-open-outline" {...chooseProps} />
  );

  return (
    <Screen
      title="Restore from a backup"
      scrollRef={useScrollToError(errorMessage)}
      footer={footer}
    >
      {errorMessage && (
        <Notice tone="error" title="Nothing on this phone was changed" message={errorMessage} />
      )}
      {backup ? (
        <QueryBoundary queries={[statusQuery]} skeletonHeights={[140, 244]}>
          {() => <RestorePreview backup={backup} currentCounts={currentCounts} />}
        </QueryBoundary>
      ) : (
        <RestoreIntroduction />
      )}

      {inspectionTask.progress && (
        <ProgressDialog
          title="Checking the backup"
          progress={inspectionTask.progress}
          onCancel={inspectionTask.cancel}
        />
      )}
      {restoreTask.progress && (
        <ProgressDialog
          title="Restoring your records"
          progress={restoreTask.progress}
          onCancel={restoreTask.progress.isCommitting ? undefined : restoreTask.cancel}
        />
      )}
    </Screen>
  );
}
