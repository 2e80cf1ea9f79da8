import { useState } from 'react';

import { tracksCoreHours } from '../../domain/targets';
import { useYearTarget } from '../../hooks/useYearTarget';
import { useListSubjectsQuery } from '../../store/endpoints/subjects';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Footnote } from '../ui/Footnote';
import { ListRow } from '../ui/ListRow';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Screen } from '../ui/Screen';
import { Section } from '../ui/Section';
import { SubjectIcon } from './SubjectIcon';
import { SubjectSheet } from './SubjectSheet';

function SubjectSection({ title, footnote, subjects, isCoreTracked, onOpen }) {
  if (subjects.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {subjects.map((subject) => (
          <ListRow
            key={subject.id}
            leading={<SubjectIcon subject={subject} size={32} />}
            title={subject.name}
            value={isCoreTracked && subject.isCore ? 'Core' : null}
            onPress={() => onOpen(subject)}
          />
        ))}
      </ListCard>
      <Footnote>{footnote}</Footnote>
    </Section>
  );
}

export function SubjectsScreen() {
  const query = useListSubjectsQuery();
  const { queries, target } = useYearTarget();
  // null when closed; otherwise { subject }, where subject is undefined for a new one.
  const [sheet, setSheet] = useState(null);
  const isCoreTracked = tracksCoreHours(target);
  const openSheet = (subject) => setSheet({ subject });
  const closeSheet = () => setSheet(null);

  return (
    <Screen
      title="Subjects"
      footer={<Button label="Add subject" icon="add" onPress={() => openSheet()} />}
    >
      <QueryBoundary queries={[query, ...queries]} skeletonHeights={[440]}>
        {() => (
          <>
            <SubjectSection
              title="Shown when you log a lesson"
              footnote="Tap a subject to rename or hide it. A new name also shows on past lessons."
              subjects={query.data.filter(({ hidden }) => !hidden)}
              isCoreTracked={isCoreTracked}
              onOpen={openSheet}
            />
            <SubjectSection
              title="Hidden"
              footnote="Their lessons still count in totals and reports."
              subjects={query.data.filter(({ hidden }) => hidden)}
              isCoreTracked={isCoreTracked}
              onOpen={openSheet}
            />
          </>
        )}
      </QueryBoundary>
      {sheet && (
        <SubjectSheet subject={sheet.subject} isCoreTracked={isCoreTracked} onClose={closeSheet} />
      )}
    </Screen>
  );
}
