import { ListCard } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

export function RestoreIntroduction() {
  return (
    <>
      <EmptyState
        icon="refresh"
        accent="sky"
        title="Bring your records back"
        hint="Restore your students, lessons and work samples from a backup made on this phone or another."
      />
      <ListCard>
        <ListRow
          icon="folder-open"
          accent="blue"
          title="Choose the file"
          subtitle="Its name starts with “Hearthbook backup”."
        />
        <ListRow
          icon="search"
          accent="violet"
          title="See what’s in it"
          subtitle="Every record and photo is checked first."
        />
        <ListRow
          icon="checkmark-done"
          accent="green"
          title="Confirm"
          subtitle="Nothing changes until you do."
        />
      </ListCard>
      <Notice message="A backup doesn’t carry your purchase or the app lock. On a new phone, restore the purchase from Your plan in Settings." />
    </>
  );
}
