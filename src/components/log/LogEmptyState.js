import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

function describeNoMatch({ student, subject, schoolYear, entryFilter: { searchText } }) {
  const phrases = [
    subject ? `No ${subject.name} lessons` : 'No lessons',
    student && `for ${student.name}`,
    schoolYear ? `in ${schoolYear.label}` : 'outside your school years',
    searchText && `mention “${searchText}”`,
  ];
  return `${phrases.filter(Boolean).join(' ')}.`;
}

/** filters is the result of useLogFilters. */
export function LogEmptyState({ filters, onNewEntry }) {
  const { student, subject, schoolYear, entryFilter } = filters;
  if (student || subject || entryFilter.searchText) {
    return (
      <Card>
        <EmptyState icon="search" accent="slate" title="No matches" hint={describeNoMatch(filters)}>
          <Button label="Clear filters" variant="secondary" onPress={filters.clearFilters} />
        </EmptyState>
      </Card>
    );
  }
  return (
    <Card>
      <EmptyState
        icon="list"
        title={schoolYear ? `No lessons in ${schoolYear.label}` : 'No lessons'}
        hint="Each lesson you log shows up here, day by day, with its notes and work samples."
      >
        <Button label="Log a lesson" icon="add" onPress={onNewEntry} />
      </EmptyState>
    </Card>
  );
}
