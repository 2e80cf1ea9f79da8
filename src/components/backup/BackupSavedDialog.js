import { formatFileSize } from '../../domain/backups';
import { formatCount } from '../../domain/text';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';

export function BackupSavedDialog({ backup, onConfirm, onShareAgain, onClose }) {
  return (
    <Dialog
      title="Did you save the backup?"
      message={`Hearthbook can’t see where the file (${formatFileSize(backup.byteCount)}) went. It protects your records only if it’s kept somewhere other than this phone.`}
      onClose={onClose}
    >
      {backup.missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(backup.missingPhotoCount, 'work sample')} couldn’t be found on this phone. Everything else is in the backup.`}
        />
      )}
      <Button label="Yes, I saved it" onPress={onConfirm} />
      <Button label="Share it again" variant="secondary" onPress={onShareAgain} />
      <Button label="Not yet" variant="plain" onPress={onClose} />
    </Dialog>
  );
}
