import { Button } from './Button';
import { Dialog } from './Dialog';
import { ProgressBar } from './ProgressBar';

function ignorePress() {}

/** Shows { ratio, label } from useCancellableTask. Without onCancel the task cannot be stopped. */
export function ProgressDialog({ title, progress, onCancel }) {
  return (
    <Dialog
      title={title}
      message={progress.label}
      onClose={onCancel ?? ignorePress}
      onBackdropPress={ignorePress}
    >
      <ProgressBar ratio={progress.ratio} label={title} />
      {onCancel && <Button label="Cancel" variant="plain" onPress={onCancel} />}
    </Dialog>
  );
}
