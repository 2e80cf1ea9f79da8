import { router } from 'expo-router';

import { useStudents } from '../../hooks/useStudents';
import { useYearTarget } from '../../hooks/useYearTarget';
import { useListSubjectsQuery } from '../../store/endpoints/subjects';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** Each row works without its value, so none waits for a query. */
export function SchoolSection() {
  const { activeStudents } = useStudents();
  const { data: subjects = [] } = useListSubjectsQuery();
  const { schoolYear, target } = useYearTarget();
  return (
    <Section title="Your school">
      <ListCard>
        <ListRow
          icon="people"
          accent="indigo"
          title="Students"
          value={activeStudents.length}
          onPress={() => router.navigate('/students')}
        />
        <ListRow
          icon="library"
          accent="violet"
          title="Subjects"
          value={subjects.filter(({ hidden }) => !hidden).length}
          onPress={() => router.navigate('/subjects')}
        />
        <ListRow
          icon="flag"
          title="Target"
          value={target && (target.stateRule?.name ?? 'Custom')}
          onPress={() => router.navigate('/target')}
        />
        <ListRow
          icon="calendar"
          accent="green"
          title="School years"
          value={schoolYear?.label}
          onPress={() => router.navigate('/school-years')}
        />
      </ListCard>
    </Section>
  );
}
