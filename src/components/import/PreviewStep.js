import { formatCount, formatNumber } from '../../domain/text';
import { usePlan } from '../../hooks/usePlan';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { LessonsTile } from './LessonsTile';
import { NewRecordsSection } from './NewRecordsSection';
import { ReadingNotices } from './ReadingNotices';
import { RejectedRowsSection } from './RejectedRowsSection';
import { ROW_LISTS } from './rowLists';
import { StepScreen } from './StepScreen';

function FreeLimitNotice({ entryCount }) {
  const { remainingEntryCount } = usePlan();
  if (remainingEntryCount === null || entryCount <= remainingEntryCount) return null;
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      message={`You have ${formatCount(remainingEntryCount, 'free lesson')} left, so this import needs the full version.`}
    />
  );
}

function RowListsSection({ preview, onOpenList }) {
  const lists = Object.entries(ROW_LISTS)
    .map(([name, list]) => ({ ...list, name, rowCount: list.getRows(preview).length }))
    .filter(({ rowCount }) => rowCount > 0);
  return (
    <Section title="In this file">
      <ListCard>
        {lists.map(({ name, title, subtitle, icon, accent, rowCount }) => (
          <ListRow
            key={name}
            title={title}
            subtitle={subtitle}
            icon={icon}
            accent={accent}
            value={formatNumber(rowCount)}
            onPress={() => onOpenList(name)}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function NothingNewState({ hasPresentEntries }) {
  return (
    <EmptyState
      icon={hasPresentEntries ? 'checkmark-done' : 'help'}
      accent={hasPresentEntries ? 'green' : 'amber'}
      title="Nothing new to import"
      hint={
        hasPresentEntries
          ? 'The lessons in this file are already in Hearthbook.'
          : 'No row could be read as a lesson. Go back to check the columns, or fix the rows below.'
      }
    />
  );
}

/** True while an answer to one of ReadingNotices may turn rejected rows into lessons. */
function hasOpenQuestion({ yearlessDateText, fillableRowCount }, { schoolYear, shouldFillDown }) {
  return (yearlessDateText !== null && !schoolYear) || (fillableRowCount > 0 && !shouldFillDown);
}

export function PreviewStep({ flow, onOpenList }) {
  const { preview, error, isBusy, save, closePreview, closeFile } = flow;
  const { newEntries, presentEntries, rejectedRows } = preview;
  const entryCount = newEntries.length;
  const footer =
    entryCount > 0 ? (
      <>
        {error && <Notice tone="error" message={error.userMessage} />}
        <Button
          label={`Import ${formatCount(entryCount, 'lesson')}`}
          isLoading={isBusy}
          onPress={save}
        />
      </>
    ) : (
      <Button label="Choose another file" variant="secondary" onPress={closeFile} />
    );

  return (
    <StepScreen title="Preview" onBack={closePreview} footer={footer}>
      {entryCount > 0 && <LessonsTile entries={newEntries} />}
      {entryCount === 0 && !hasOpenQuestion(preview, flow.options) && (
        <NothingNewState hasPresentEntries={presentEntries.length > 0} />
      )}
      <ReadingNotices flow={flow} />
      <FreeLimitNotice entryCount={entryCount} />
      <RowListsSection preview={preview} onOpenList={onOpenList} />
      <NewRecordsSection title="Will also be added" plan={preview} />
      <RejectedRowsSection rows={rejectedRows} onOpenList={onOpenList} />
    </StepScreen>
  );
}
