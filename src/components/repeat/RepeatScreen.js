import { formatDate, formatRelativeDate } from '../../domain/dates';
import { formatCount, formatList } from '../../domain/text';
import { useToday } from '../../hooks/useToday';
import { useTracksCoreHours } from '../../hooks/useTracksCoreHours';
import { EntryDateField } from '../entryForm/EntryDateField';
import { FreeLessonsNotice } from '../plan/FreeLessonsNotice';
import { Card } from '../ui/Card';
import { DateField } from '../ui/DateField';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { QueryBoundary } from '../ui/QueryBoundary';
import { SaveFooter } from '../ui/SaveFooter';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { RepeatChecklist } from './RepeatChecklist';
import { useRepeatForm } from './useRepeatForm';

const SKELETON_HEIGHTS = [220, 220];

/** Names the weekday, as a family's schedule repeats by the week. */
function SourceDateField({ date, onChange }) {
  const today = useToday();
  return (
    <DateField
      label="Copy from"
      date={date}
      value={formatRelativeDate(date, today)}
      maximumDate={today}
      onChange={onChange}
    />
  );
}

function ExclusionNotice({ students, reason }) {
  if (students.length === 0) return null;
  const names = formatList(students.map((student) => student.name));
  const verb = students.length === 1 ? 'is' : 'are';
  return (
    <Notice tone="warning" message={`${names} ${verb} ${reason}, so their lessons are left out.`} />
  );
}

function ChecklistSection({ form }) {
  const isCoreTracked = useTracksCoreHours(form.date);
  const { entries, archivedStudents, absentStudents } = form.checklist;
  if (entries.length + archivedStudents.length + absentStudents.length === 0) {
    const studentPhrase = form.selectedStudent ? ` for ${form.selectedStudent.name}` : '';
    return (
      <Card>
        <EmptyState
          icon="repeat"
          title="Nothing to repeat"
          hint={`No lessons are logged${studentPhrase} on ${formatDate(form.sourceDate)}. Choose another day to copy from.`}
        />
      </Card>
    );
  }
  return (
    <>
      <ExclusionNotice
        students={absentStudents}
        reason={`off on ${formatDate(form.date, 'MMM d')}`}
      />
      <ExclusionNotice students={archivedStudents} reason="archived" />
      {entries.length > 0 && (
        <Section title="Lessons" detail="Without notes or photos">
          <RepeatChecklist
            entries={entries}
            checkedIds={form.checkedIds}
            showsLocation={isCoreTracked}
            onChange={form.setChecked}
          />
        </Section>
      )}
    </>
  );
}

function SaveButton({ form }) {
  const entryCount = form.checkedIds.length;
  return (
    <SaveFooter
      label={entryCount > 0 ? `Save ${formatCount(entryCount, 'lesson')}` : 'No lessons checked'}
      error={form.saveError}
      errorTitle="The lessons weren’t saved"
      isSaving={form.isSaving}
      disabled={!form.canSave}
      onSave={form.save}
    />
  );
}

export function RepeatScreen({ initialSourceDate }) {
  const form = useRepeatForm(initialSourceDate);
  const hasEntries = form.checklist?.entries.length > 0;
  return (
    <Screen
      title="Repeat a day"
      leadingButton="close"
      footer={hasEntries && <SaveButton form={form} />}
    >
      <FreeLessonsNotice />
      <SourceDateField date={form.sourceDate} onChange={form.setSourceDate} />
      <EntryDateField
        label="Copy to"
        date={form.date}
        error={form.dateError}
        onChange={form.changeDate}
      />
      <QueryBoundary queries={form.queries} skeletonHeights={SKELETON_HEIGHTS}>
        {() => <ChecklistSection form={form} />}
      </QueryBoundary>
    </Screen>
  );
}
