import { Button } from './Button';
import { Notice } from './Notice';

/** A form's main button, under the message of a save that failed. */
export function SaveFooter({ label, error, errorTitle, isSaving, disabled, onSave }) {
  return (
    <>
      {error && <Notice tone="error" title={errorTitle} message={error} />}
      <Button label={label} isLoading={isSaving} disabled={disabled} onPress={onSave} />
    </>
  );
}
