import { Redirect } from 'expo-router';
import { useDispatch } from 'react-redux';

import { useDraft } from '../../hooks/useDraft';
import { useFieldScrolling } from '../../hooks/useFieldScrolling';
import { useStudents } from '../../hooks/useStudents';
import { useTracksCoreHours } from '../../hooks/useTracksCoreHours';
import { draftChanged } from '../../store/draftsSlice';
import { FreeLessonsNotice } from '../plan/FreeLessonsNotice';
import { StudentField } from '../students/StudentField';
import { ListCard } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { SwitchRow } from '../ui/SwitchRow';
import { EntryDateField } from './EntryDateField';
import { HoursField } from './HoursField';
import { NotesField } from './NotesField';
import { PhotoField } from './PhotoField';
import { SaveButtons } from './SaveButtons';
import { SubjectField } from './SubjectField';
import { usePhotoPicker } from './usePhotoPicker';
import { useSaveDraft } from './useSaveDraft';

export function EntryFormScreen({ draftId }) {
  const draft = useDraft(draftId);
  return draft ? <EntryForm draft={draft} /> : <Redirect href="/" />;
}

function EntryForm({ draft }) {
  const dispatch = useDispatch();
  const { values } = draft;
  const isEditing = draft.entryId !== null;
  const isCoreTracked = useTracksCoreHours(values.date);
  const { scrollRef, trackField, scrollToField } = useFieldScrolling();
  const photoPicker = usePhotoPicker(draft);

  // A student can be archived or deleted while a timer holds the draft.
  const students = useStudents().students.filter(
    ({ id, archived }) => !archived || (isEditing && draft.initialValues.studentIds.includes(id)),
  );
  const studentIds = students.map(({ id }) => id).filter((id) => values.studentIds.includes(id));
  const { errors, saveError, isSaving, isTimed, save } = useSaveDraft(
    draft,
    { ...values, studentIds },
    scrollToField,
  );
  const changeValues = (changes) => dispatch(draftChanged({ id: draft.id, changes }));

  return (
    <Screen
      title={isEditing ? 'Edit lesson' : 'Log lesson'}
      leadingButton="close"
      scrollRef={scrollRef}
      footer={
        <SaveButtons
          isEditing={isEditing}
          studentCount={studentIds.length}
          error={saveError}
          isSaving={isSaving}
          isTimed={isTimed}
          isDisabled={photoPicker.progress !== null}
          onSave={save}
        />
      }
    >
      {!isEditing && <FreeLessonsNotice />}
      <StudentField
        students={students}
        selectedIds={studentIds}
        isSingleChoice={isEditing}
        error={errors.studentIds}
        onChange={(ids) => changeValues({ studentIds: ids })}
        onLayout={trackField('studentIds')}
      />
      <SubjectField
        draft={draft}
        isCoreTracked={isCoreTracked}
        error={errors.subjectId}
        onLayout={trackField('subjectId')}
      />
      <HoursField
        draft={draft}
        error={errors.hours}
        onChange={(hours) => changeValues({ hours })}
        onLayout={trackField('hours')}
      />
      <EntryDateField
        date={values.date}
        error={errors.date}
        onChange={(date) => changeValues({ date })}
        onLayout={trackField('date')}
      />
      {isCoreTracked && (
        <ListCard>
          <SwitchRow
            title="Away from home"
            subtitle="Such as a co-op, class or field trip"
            isOn={values.isAwayFromHome}
            onChange={(isAwayFromHome) => changeValues({ isAwayFromHome })}
          />
        </ListCard>
      )}
      <NotesField
        notes={values.notes}
        onChange={(notes) => changeValues({ notes })}
        onLayout={trackField('notes')}
      />
      <PhotoField draft={draft} picker={photoPicker} />
    </Screen>
  );
}
