import { useState } from 'react';

import { useSubmit } from '../../hooks/useSubmit';
import {
  useCreateSubjectMutation,
  useSetSubjectHiddenMutation,
  useUpdateSubjectMutation,
} from '../../store/endpoints/subjects';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Sheet, SheetTextField } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

function SubjectForm({ subject, isCoreTracked, onSaved, onClose }) {
  const [name, setName] = useState(subject?.name ?? '');
  const [isCore, setIsCore] = useState(subject?.isCore ?? false);
  const [error, setError] = useState(null);
  const [createSubject] = useCreateSubjectMutation();
  const [updateSubject] = useUpdateSubjectMutation();
  const [setSubjectHidden] = useSetSubjectHiddenMutation();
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
        error={error?.userMessage}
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
            subtitle="Counts toward your state’s core hours"
            isOn={isCore}
            onChange={setIsCore}
          />
        </ListCard>
      )}
      <Button label="Save subject" isLoading={isSaving} onPress={save} />
    </>
  );
}

/** Adds a subject, or edits the given one. onSaved receives it; children go under the form. */
export function SubjectSheet({ children, ...formProps }) {
  return (
    <Sheet title={formProps.subject ? 'Edit subject' : 'Add subject'} onClose={formProps.onClose}>
      <SubjectForm {...formProps} />
      {children}
    </Sheet>
  );
}
