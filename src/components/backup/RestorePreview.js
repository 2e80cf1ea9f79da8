import { format } from 'date-fns/format';

import { formatFileSize } from '../../domain/backups';
import { formatDate, toDate } from '../../domain/dates';
import { formatCount, formatList } from '../../domain/text';
import { Notice } from '../ui/Notice';
import { BackupTile } from './BackupTile';
import { RecordCounts } from './RecordCounts';

const MAX_LISTED_NAME_COUNT = 4;

function describeStudents(names) {
  if (names.length <= MAX_LISTED_NAME_COUNT) return formatList(names);
  return `${names[0]} and ${formatCount(names.length - 1, 'other student')}`;
}

/** currentCounts is null on a phone without records. */
export function RestorePreview({ backup, currentCounts }) {
  const { createdAt, byteCount, recordCounts, studentNames } = backup;
  return (
    <>
      <BackupTile
        accent="teal"
        icon="shield-checkmark"
        label="Backup from"
        value={formatDate(toDate(createdAt))}
        detail={`Records of ${describeStudents(studentNames)}, as they were at ${format(createdAt, 'h:mm a')}. The file (${formatFileSize(byteCount)}) is complete.`}
      />
      {currentCounts ? (
        <Notice
          tone="warning"
          title="This replaces everything on this phone"
          message="Anything that isn’t in the backup is deleted, including an unsaved or timed lesson. Your purchase and app lock stay."
        />
      ) : (
        <Notice message="This phone has no records yet, so nothing is replaced." />
      )}
      <RecordCounts
        title="In this backup"
        recordCounts={recordCounts}
        currentCounts={currentCounts}
      />
    </>
  );
}
