import { formatCount } from '../../domain/text';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { goBack } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { NewRecordsSection } from './NewRecordsSection';
import { RejectedRowsSection } from './RejectedRowsSection';

export function ResultStep({ flow: { preview, result, closeFile }, onOpenList }) {
  return (
    <Screen
      title="Import a spreadsheet"
      footer={
        <>
          <Button label="Done" onPress={() => goBack()} />
          <Button label="Import another file" variant="plain" onPress={closeFile} />
        </>
      }
    >
      <EmptyState
        icon="checkmark"
        accent="green"
        title={`${formatCount(result.newEntries.length, 'lesson')} imported`}
        hint="They are in your Log and Calendar, and count toward each year’s days and hours."
      />
      <NewRecordsSection title="Also added" plan={result} />
      <RejectedRowsSection rows={preview.rejectedRows} onOpenList={onOpenList} />
    </Screen>
  );
}
