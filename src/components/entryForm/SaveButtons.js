import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { useStopTimer } from '../timer/useStopTimer';
import { Button } from '../ui/Button';
import { SaveFooter } from '../ui/SaveFooter';

function getSaveLabel(isEditing, studentCount) {
  if (isEditing) return 'Save changes';
  return studentCount > 1 ? `Save for ${studentCount} students` : 'Save lesson';
}

export function SaveButtons({
  isEditing,
  studentCount,
  error,
  isSaving,
  isDisabled,
  isTimed,
  onSave,
}) {
  const stopTimer = useStopTimer();
  // Saving under a timer would drop the timed hours for whatever the field holds.
  if (isTimed)
    return <Button label="Stop timer and fill in hours" icon="stop" onPress={stopTimer} />;
  return (
    <>
      <SaveFooter
        label={getSaveLabel(isEditing, studentCount)}
        error={error}
        errorTitle="The lesson wasn’t saved"
        isSaving={isSaving}
        disabled={isDisabled}
        onSave={() => onSave({ addsAnother: false })}
      />
      {!isEditing && (
        <Button
          label="Save and add another"
          variant="plain"
          disabled={isDisabled || isSaving}
          onPress={() => onSave({ addsAnother: true })}
          style={styles.secondAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  secondAction: { marginTop: -SPACING.xs, marginBottom: -SPACING.md },
});
