import { useState } from 'react';

import { useSubmit } from '../../hooks/useSubmit';
import { useSaveReportNamesMutation } from '../../store/endpoints/reports';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet, SheetTextField } from '../ui/Sheet';
import { Text } from '../ui/Text';

function NamesForm({ settings, onContinue, onClose }) {
  const [names, setNames] = useState({
    parentName: settings.parentName ?? '',
    schoolName: settings.schoolName ?? '',
  });
  const [error, setError] = useState(null);
  const [saveReportNames] = useSaveReportNamesMutation();

  const [save, isSaving] = useSubmit(async () => {
    const result = await saveReportNames(names);
    if (result.error) return setError(result.error);
    onClose();
    onContinue?.();
  });

  const getFieldProps = (field) => ({
    detail: 'Optional',
    autoCapitalize: 'words',
    autoCorrect: false,
    value: names[field],
    error: error?.fieldErrors?.[field],
    onChangeText(text) {
      setNames({ ...names, [field]: text });
      setError(null);
    },
  });

  return (
    <>
      <Text color="textSecondary">
        These print at the top of your PDFs. You can change them here at any time.
      </Text>
      <SheetTextField label="Parent’s name" autoComplete="name" {...getFieldProps('parentName')} />
      <SheetTextField label="School name" {...getFieldProps('schoolName')} />
      {error && !error.fieldErrors && <Notice tone="error" message={error.userMessage} />}
      <Button label={onContinue ? 'Continue' : 'Save names'} isLoading={isSaving} onPress={save} />
    </>
  );
}

/** Edits the parent and school names. onContinue, when given, runs after they are saved. */
export function ReportNamesSheet(props) {
  return (
    <Sheet title="Names on your reports" onClose={props.onClose}>
      <NamesForm {...props} />
    </Sheet>
  );
}
