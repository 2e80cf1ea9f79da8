import { router } from 'expo-router';

import { formatDateRange } from '../../domain/dates';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { RolloverNotice } from './RolloverNotice';

function SchoolYearList({ schoolYears }) {
  return (
    <ListCard>
      {schoolYears.map((schoolYear) => (
        <ListRow
          key={schoolYear.id}
          icon="calendar"
          accent={schoolYear.isActive ? 'green' : 'slate'}
          title={schoolYear.label}
          subtitle={formatDateRange(schoolYear)}
          onPress={() => router.navigate(`/school-years/${schoolYear.id}`)}
        />
      ))}
    </ListCard>
  );
}

export function SchoolYearsScreen() {
  const { query, schoolYears, activeYear } = useSchoolYears();
  const otherYears = schoolYears.filter(({ isActive }) => !isActive);
  return (
    <Screen
      title="School years"
      footer={
        <Button
          label="Add school year"
          icon="add"
          onPress={() => router.navigate('/school-years/new')}
        />
      }
    >
      <QueryBoundary queries={[query]} skeletonHeights={[84, 140]}>
        {() => (
          <>
            <RolloverNotice />
            <Section title="Active year">
              <SchoolYearList schoolYears={[activeYear]} />
              <Footnote>
                Home opens on this year. A lesson always counts toward the year that holds its date.
              </Footnote>
            </Section>
            {otherYears.length > 0 && (
              <Section title="Other years">
                <SchoolYearList schoolYears={otherYears} />
              </Section>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
