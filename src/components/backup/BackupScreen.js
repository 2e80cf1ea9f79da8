import { router } from 'expo-router';

import { formatBackupAge, isBackupCurrent } from '../../domain/backups';
import { formatCount } from '../../domain/text';
import { useToday } from '../../hooks/useToday';
import { useGetBackupStatusQuery } from '../../store/endpoints/backup';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ProgressDialog } from '../ui/ProgressDialog';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { BackupSavedDialog } from './BackupSavedDialog';
import { BackupTile } from './BackupTile';
import { RecordCounts } from './RecordCounts';
import { useBackup } from './useBackup';
import { useScrollToError } from './useScrollToError';

function describeStatus({ lastBackupAt, newEntryCount }) {
  if (lastBackupAt === null) {
    return 'Your records are only on this phone, not in any cloud. If it’s lost, a backup file is the one way to get them back.';
  }
  if (newEntryCount === 0) return 'No lessons have been logged since then.';
  return `${formatCount(newEntryCount, 'lesson')} logged since then ${newEntryCount === 1 ? 'is' : 'are'} only on this phone.`;
}

function StatusTile({ status }) {
  const today = useToday();
  const isCurrent = isBackupCurrent(status, today);
  return (
    <BackupTile
      accent={isCurrent ? 'teal' : 'amber'}
      icon={isCurrent ? 'shield-checkmark' : 'archive'}
      label="Last backup"
      value={formatBackupAge(status.lastBackupAt, today)}
      detail={describeStatus(status)}
    />
  );
}

export function BackupScreen() {
  const statusQuery = useGetBackupStatusQuery();
  const { task, errorMessage, sharedBackup, ...backup } = useBackup();

  return (
    <Screen
      title="Back up and restore"
      scrollRef={useScrollToError(errorMessage)}
      footer={
        <Button
          label="Back up now"
          icon="share-outline"
          isLoading={backup.isBusy}
          onPress={backup.createBackup}
        />
      }
    >
      {errorMessage && <Notice tone="error" title="No backup was saved" message={errorMessage} />}
      <QueryBoundary queries={[statusQuery]} skeletonHeights={[140, 244]}>
        {() => (
          <>
            <StatusTile status={statusQuery.data} />
            <RecordCounts
              title="A backup is one file with everything"
              recordCounts={statusQuery.data.recordCounts}
            />
          </>
        )}
      </QueryBoundary>
      <Notice
        icon="lock-open-outline"
        message="The file is not encrypted: anyone who has it can read your records and see the photos. Keep it somewhere private, off this phone."
      />
      <ListCard>
        <ListRow
          icon="refresh"
          accent="sky"
          title="Restore from a backup"
          onPress={() => router.navigate('/restore')}
        />
      </ListCard>

      {task.progress && (
        <ProgressDialog
          title="Making your backup"
          progress={task.progress}
          onCancel={task.cancel}
        />
      )}
      {sharedBackup && (
        <BackupSavedDialog
          backup={sharedBackup}
          onConfirm={backup.confirmSaved}
          onShareAgain={backup.shareAgain}
          onClose={backup.dismissQuestion}
        />
      )}
    </Screen>
  );
}
