import { router } from 'expo-router';
import { useState } from 'react';

import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useStudents } from '../../hooks/useStudents';
import { useYearTarget } from '../../hooks/useYearTarget';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipScroller } from '../ui/ChipScroller';
import { Footnote } from '../ui/Footnote';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { StudentTargetList } from './StudentTargetList';

function SchoolYearChips({ selectedId, onSelect }) {
  const { schoolYears } = useSchoolYears();
  if (schoolYears.length === 1) return null;
  return (
    <ChipScroller>
      {schoolYears.map(({ id, label }) => (
        <Chip
          key={id}
          role="radio"
          label={label}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipScroller>
  );
}

export function StudentsScreen() {
  const [schoolYearId, setSchoolYearId] = useState(null);
  const { query, students, activeStudents } = useStudents();
  const { queries, ...yearTarget } = useYearTarget(schoolYearId);
  const archivedStudents = students.filter(({ archived }) => archived);
  return (
    <Screen
      title="Students"
      footer={
        <Button label="Add student" icon="add" onPress={() => router.navigate('/students/new')} />
      }
    >
      <QueryBoundary queries={[query, ...queries]} skeletonHeights={[200]}>
        {() => (
          <>
            <SchoolYearChips selectedId={yearTarget.schoolYear.id} onSelect={setSchoolYearId} />
            <Section title={`Grades and targets for ${yearTarget.schoolYear.label}`}>
              <StudentTargetList students={activeStudents} {...yearTarget} />
              <Footnote>Each student has their own days, hours and reports.</Footnote>
            </Section>
            {archivedStudents.length > 0 && (
              <Section title="Archived">
                <StudentTargetList students={archivedStudents} {...yearTarget} />
                <Footnote>
                  Their lessons stay in Log and Reports. Tap a name to restore it.
                </Footnote>
              </Section>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
