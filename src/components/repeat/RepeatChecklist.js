import { View } from 'react-native';

import { groupItems, sumBy } from '../../domain/collections';
import { formatExactHours } from '../../domain/hours';
import { formatCount } from '../../domain/text';
import { createThemedStyles } from '../../theme';
import { SubjectIcon } from '../subjects/SubjectIcon';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';

function EntryCheckRow({ entry, isChecked, showsLocation, onChange }) {
  const { student, subject, hours, isAlreadyLogged } = entry;
  const subtitle = [
    showsLocation && entry.isAwayFromHome && 'Away from home',
    isAlreadyLogged && 'Already logged',
  ]
    .filter(Boolean)
    .join(' · ');
  const labelParts = [subject.name, student.name, formatCount(hours, 'hour'), subtitle];
  return (
    <CheckRow
      aria-label={labelParts.filter(Boolean).join(', ')}
      leading={<SubjectIcon subject={subject} size={32} />}
      title={subject.name}
      subtitle={subtitle}
      value={`${formatExactHours(hours)} h`}
      isChecked={isChecked}
      onPress={() => onChange([entry.id], !isChecked)}
    />
  );
}

/** The first row includes or leaves out the student; including skips what is already logged. */
function StudentChecklist({ entries, checkedIds, showsLocation, onChange }) {
  const styles = useStyles();
  const [{ student }] = entries;
  const checkedEntries = entries.filter(({ id }) => checkedIds.includes(id));
  const checkedHours = formatExactHours(sumBy(checkedEntries, (entry) => entry.hours));
  const isIncluded = checkedEntries.length > 0;

  function toggleStudent() {
    const newEntries = entries.filter((entry) => !entry.isAlreadyLogged);
    const affectedEntries = isIncluded || newEntries.length === 0 ? entries : newEntries;
    onChange(
      affectedEntries.map(({ id }) => id),
      !isIncluded,
    );
  }

  return (
    <ListCard>
      <View style={styles.studentRow}>
        <CheckRow
          leading={<Avatar student={student} />}
          title={student.name}
          subtitle={`${checkedEntries.length} of ${formatCount(entries.length, 'lesson')} · ${checkedHours} h`}
          isChecked={isIncluded}
          onPress={toggleStudent}
        />
      </View>
      {entries.map((entry) => (
        <EntryCheckRow
          key={entry.id}
          entry={entry}
          isChecked={checkedIds.includes(entry.id)}
          showsLocation={showsLocation}
          onChange={onChange}
        />
      ))}
    </ListCard>
  );
}

/** One card for each student. onChange(entryIds, isChecked) reports a press. */
export function RepeatChecklist({ entries, ...listProps }) {
  return [...groupItems(entries, (entry) => entry.studentId)].map(([studentId, studentEntries]) => (
    <StudentChecklist key={studentId} entries={studentEntries} {...listProps} />
  ));
}

const useStyles = createThemedStyles(({ colors }) => ({
  studentRow: { backgroundColor: colors.surfaceMuted },
}));
