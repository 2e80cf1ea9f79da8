import { useState } from 'react';

import { normalizeName } from '../../domain/names';
import { useSubmit } from '../../hooks/useSubmit';
import {
  useCreateSubjectMutation,
  useSetSubjectHiddenMutation,
  useUpdateSubjectMutation,
} from '../../store/endpoints/subjects';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Sheet, SheetTextField } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';
import { useToast } from '../ui/ToastProvider';

function SubjectForm({ subject, isCoreTracked, onSaved, onClose }) {
  const [name, setName] = useState(subject?.name ?? '');
  const [isCore, setIsCore] = useState(subject?.isCore ?? false);
  const [error, setError] = useState(null);
  const [createSubject] = useCreateSubjectMutation();
  const [updateSubject] = useUpdateSubjectMutation();
  const [setSubjectHidden] = useSetSubjectHiddenMutation();
  const showToast = useToast();
  const hiddenDuplicate = error?.details?.hiddenSubject;

  function handleResult(result, savedSubject) {
    if (result.error) return setError(result.error);
    onClose();
    onSaved?.(savedSubject);
  }

  const [save, isSaving] = useSubmit(async () => {
    const result = await (subject
      ? updateSubject({ id: subject.id, name, isCore })
      : createSubject({ name, isCore }));
    handleResult(result, subject ?? result.data);
  });

  // The sheet closes afterwards, so the edited fields are saved first.
  const [toggleHidden] = useSubmit(async () => {
    const updateResult = await updateSubject({ id: subject.id, name, isCore });
    if (updateResult.error) return setError(updateResult.error);
    const result = await setSubjectHidden({ id: subject.id, hidden: !subject.hidden });
    if (result.error) return setError(result.error);
    showToast(`${normalizeName(name)} is ${subject.hidden ? 'shown again' : 'hidden'}`);
    onClose();
  });

  async function showDuplicate() {
    handleResult(
      await setSubjectHidden({ id: hiddenDuplicate.id, hidden: false }),
      hiddenDuplicate,
    );
  }

  function changeName(text) {
    setName(text);
    setError(null);
  }

  return (
    <>
      <SheetTextField
        label="Subject name"
        placeholder="Such as Latin or Nature study"
        autoFocus={!subject}
        value={name}
        error={error?.fieldErrors?.name}
        onChangeText={changeName}
        onSubmitEditing={save}
      />
      {hiddenDuplicate && (
        <Button
          label={`Show ${hiddenDuplicate.name} again`}
          variant="secondary"
          onPress={showDuplicate}
        />
      )}
      {isCoreTracked && (
        <ListCard>
          <SwitchRow
            title="Core"
            subtitle="Its lessons, past ones too, count as core hours"
            isOn={isCore}
            onChange={setIsCore}
          />
        </ListCard>
      )}
      {error && !error.fieldErrors && <Notice tone="error" message={error.userMessage} />}
      <Button label="Save subject" isLoading={isSaving} onPress={save} />
      {subject && (
        <Button
          label={subject.hidden ? 'Show subject' : 'Hide subject'}
          icon={subject.hidden ? 'eye-outline' : 'eye-off-outline'}
          variant="secondary"
          onPress={toggleHidden}
        />
      )}
    </>
  );
}

/** Adds a subject, or edits the given one. onSaved receives it. */
export function SubjectSheet(props) {
  return (
    <Sheet title={props.subject ? 'Edit subject' : 'Add subject'} onClose={props.onClose}>
      <SubjectForm {...props} />
    </Sheet>
  );
}
