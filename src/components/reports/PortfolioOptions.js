import { useState } from 'react';

import { toggleItem } from '../../domain/collections';
import { formatCount } from '../../domain/text';
import { ALL_SUBJECTS, toSubjectOption } from '../entries/filterOptions';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { SwitchRow } from '../ui/SwitchRow';

function describeSubjects(subjects) {
  if (subjects.length === 0) return ALL_SUBJECTS.title;
  return subjects.length === 1 ? subjects[0].name : formatCount(subjects.length, 'subject');
}

/** An empty options.subjectIds means every subject. */
export function PortfolioOptions({ options: { isPhotosOnly, subjectIds }, subjects, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <Section title="Portfolio options">
      <ListCard>
        <SwitchRow
          title="Only lessons with photos"
          isOn={isPhotosOnly}
          onChange={(isOn) => onChange({ isPhotosOnly: isOn })}
        />
        <ListRow
          title="Subjects"
          value={describeSubjects(subjects.filter(({ id }) => subjectIds.includes(id)))}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet title="Subjects in the portfolio" onClose={closeSheet}>
          <ListCard>
            <CheckRow
              {...ALL_SUBJECTS}
              isChecked={subjectIds.length === 0}
              onPress={() => onChange({ subjectIds: [] })}
            />
            {subjects.map(toSubjectOption).map(({ value: subjectId, ...rowProps }) => (
              <CheckRow
                key={subjectId}
                {...rowProps}
                isChecked={subjectIds.includes(subjectId)}
                onPress={() => onChange({ subjectIds: toggleItem(subjectIds, subjectId) })}
              />
            ))}
          </ListCard>
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
    </Section>
  );
}
