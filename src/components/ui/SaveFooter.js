import { Button } from './Button';
import { Notice } from './Notice';

/** A form's main button, under the message of a save that failed. */
export function SaveFooter({ label, error, isSaving, onSave }) {
  return (
    <>
      {error && <Notice tone="error" message={error} />}
      <Button label={label} isLoading={isSaving} onPress={onSave} />
    </>
  );
}
