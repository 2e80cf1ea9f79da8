import { formatFileSize } from '../../domain/backups';
import { formatDateRange } from '../../domain/dates';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ProgressDialog } from '../ui/ProgressDialog';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function FailureDialog({ error, onRetry, onClose }) {
  if (error.code === 'EMPTY_REPORT') {
    return (
      <Dialog title="Empty report" message={error.userMessage} onClose={onClose}>
        <Button label="OK" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog title="The report wasn’t made" message={error.userMessage} onClose={onClose}>
      <Button label="Try again" onPress={onRetry} />
      <Button label="Close" variant="plain" onPress={onClose} />
    </Dialog>
  );
}

// The share sheet takes one file at a time.
function VolumeSheet({ files, onShare, onClose }) {
  return (
    <Sheet title="Your portfolio is ready" onClose={onClose}>
      <Text color="textSecondary">
        It’s too large for one file, so it comes in {files.length} volumes. Share each one.
      </Text>
      <ListCard>
        {files.map((file, index) => (
          <ListRow
            key={file.uri}
            title={`Share volume ${index + 1}`}
            subtitle={`${formatDateRange(file.range)} · ${formatFileSize(file.byteCount)}`}
            icon="images"
            accent="violet"
            trailing={<Icon name="share-outline" accent="blue" />}
            onPress={() => onShare(file)}
          />
        ))}
      </ListCard>
      <Button label="Done" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

/** Shows the progress or the outcome of useReportCreation. */
export function CreationOverlay({ creation, onRetry }) {
  const { progress, outcome, cancelReport, shareFile, clearOutcome } = creation;
  if (progress)
    return (
      <ProgressDialog title="Making your report" progress={progress} onCancel={cancelReport} />
    );
  if (outcome?.error)
    return <FailureDialog error={outcome.error} onRetry={onRetry} onClose={clearOutcome} />;
  return (
    outcome && <VolumeSheet files={outcome.files} onShare={shareFile} onClose={clearOutcome} />
  );
}
