import { formatRelativeDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { useTracksCoreHours } from '../../hooks/useTracksCoreHours';
import { useListEntriesQuery } from '../../store/endpoints/entries';
import { EntryRow } from '../entries/EntryRow';
import { ListCard } from '../ui/Card';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Section } from '../ui/Section';

const RECENT_ENTRY_COUNT = 6;

export function RecentLessons({ view }) {
  const today = useToday();
  const isCoreTracked = useTracksCoreHours(view.schoolYear.startDate);
  const query = useListEntriesQuery({
    filter: view.entryFilter,
    order: 'newestFirst',
    limit: RECENT_ENTRY_COUNT,
  });

  function describeContext({ date, student }) {
    const dateText = formatRelativeDate(date, today, 'MMM d');
    return view.student ? dateText : `${dateText} · ${student.name}`;
  }

  return (
    <Section title="Recent lessons">
      <QueryBoundary queries={[query]} skeletonHeights={[240]}>
        {() => (
          <ListCard>
            {query.data.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                context={describeContext(entry)}
                showsLocation={isCoreTracked}
              />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}
