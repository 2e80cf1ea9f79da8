import { formatTotalHours } from '../../domain/hours';
import { useListSubjectTotalsQuery } from '../../store/endpoints/progress';
import { getSubjectAccentName } from '../../theme';
import { BarRow } from '../ui/BarRow';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Section } from '../ui/Section';

/** subjectTotals are in descending order, and each bar is measured against the first. */
function SubjectBars({ subjectTotals }) {
  if (subjectTotals.length === 0) {
    return (
      <EmptyState
        icon="bar-chart"
        title="No hours yet"
        hint="Tap a day to log a lesson. Each subject’s hours add up here."
      />
    );
  }
  return subjectTotals.map((subject) => (
    <BarRow
      key={subject.subjectId}
      title={subject.name}
      value={`${formatTotalHours(subject.hours)} h`}
      ratio={subject.hours / subjectTotals[0].hours}
      accent={getSubjectAccentName(subject)}
    />
  ));
}

export function SubjectHours({ view }) {
  const query = useListSubjectTotalsQuery(view.entryFilter);
  return (
    <Section title="Hours by subject" detail={view.schoolYear.label}>
      <QueryBoundary queries={[query]} skeletonHeights={[180]}>
        {() => (
          <Card>
            <SubjectBars subjectTotals={query.data} />
          </Card>
        )}
      </QueryBoundary>
    </Section>
  );
}
