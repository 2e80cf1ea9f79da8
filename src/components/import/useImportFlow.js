import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useDevice } from '../../hooks/useDevice';
import { useStudents } from '../../hooks/useStudents';
import { useSubmit } from '../../hooks/useSubmit';
import { saveImport } from '../../store/importThunks';
import { runService } from '../../store/serviceThunk';
import { openPaywall } from '../ui/navigation';

/**
 * Holds an import's progress: file, then preview, then result. A file can have 100,000 rows, so
 * they stay in this state and out of the store. error belongs to the step that is showing.
 */
export function useImportFlow() {
  const dispatch = useDispatch();
  const { documentPicker, haptics } = useDevice();
  const { activeStudents } = useStudents();
  const [file, setFile] = useState(null);
  const [options, setOptions] = useState(null);
  const [preview, setPreview] = useState(null);
  const [result, setResult] = useState(null);
  const [error, setError] = useState(null);

  const [chooseFile, isReading] = useSubmit(async () => {
    const { data, error: readError } = await dispatch(
      runService(async (services) => {
        const pickedFile = await documentPicker.pickFile();
        if (!pickedFile) return null;
        return { name: pickedFile.name, ...(await services.import.readFile(pickedFile.uri)) };
      }),
    );
    setError(readError);
    if (!data) return;
    setFile(data);
    const studentName = activeStudents.length === 1 ? activeStudents[0].name : null;
    setOptions({ columns: data.columns, studentName });
  });

  function changeOptions(changes) {
    setOptions({ ...options, ...changes });
    setError(null);
  }

  const [showPreview, isPreviewing] = useSubmit(async (changes) => {
    const nextOptions = { ...options, ...changes };
    const { data, error: previewError } = await dispatch(
      runService((services) => services.import.preview(file.table, nextOptions)),
    );
    setError(previewError);
    setPreview(data);
    if (data) setOptions(nextOptions);
  });

  const [save, isSaving] = useSubmit(async () => {
    setError(null);
    const { data, error: saveError } = await dispatch(saveImport(preview.entries));
    if (saveError?.code === 'FREE_LIMIT_REACHED') return openPaywall('import');
    if (saveError) return setError(saveError);
    haptics.notifySuccess();
    setResult(data);
  });

  function closePreview() {
    if (isSaving || isPreviewing) return;
    setPreview(null);
    setError(null);
  }

  function closeFile() {
    if (isPreviewing) return;
    closePreview();
    setFile(null);
    setResult(null);
  }

  return {
    file,
    options,
    preview,
    result,
    error,
    isBusy: isReading || isPreviewing || isSaving,
    chooseFile,
    changeOptions,
    showPreview,
    save,
    closePreview,
    closeFile,
  };
}
