import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../domain/import/limits';
import { formatNumber } from '../../domain/text';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { COLUMN_FIELDS } from './columnFields';

const EXAMPLES = {
  date: '9/14/2026, Sep 14 or Mon 9/14',
  student: 'Ada, or leave it out and choose later',
  subject: 'Math, or any subject of your own',
  hours: '1.5, 1:30 or 90 min',
  notes: 'Optional',
};

export function ChooseFileStep({ flow: { error, isBusy, chooseFile } }) {
  return (
    <Screen
      key={error?.userMessage}
      title="Import a spreadsheet"
      footer={
        <Button
          label={error ? 'Choose another file' : 'Choose a CSV file'}
          icon="document-outline"
          isLoading={isBusy}
          onPress={chooseFile}
        />
      }
    >
      {error ? (
        <Notice tone="error" title="This file can’t be imported" message={error.userMessage} />
      ) : (
        <EmptyState
          icon="download"
          accent="sky"
          title="Bring in your earlier lessons"
          hint="Save your spreadsheet as “CSV UTF-8”. You’ll see a preview before anything is added."
        />
      )}
      <Section title="One row for each lesson, with these columns">
        <ListCard>
          {Object.entries(EXAMPLES).map(([field, example]) => (
            <ListRow key={field} {...COLUMN_FIELDS[field]} subtitle={example} />
          ))}
        </ListCard>
      </Section>
      <Notice
        message={`Columns can be in any order and have other names. Title and total rows are fine. Up to ${MAX_FILE_MEGABYTES} MB and ${formatNumber(MAX_ROW_COUNT)} rows.`}
      />
    </Screen>
  );
}
