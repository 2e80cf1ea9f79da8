import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { formatDate } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { formatCount, formatList } from '../../domain/text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useToday } from '../../hooks/useToday';
import { useTracksCoreHours } from '../../hooks/useTracksCoreHours';
import { useListEntriesQuery } from '../../store/endpoints/entries';
import { AbsenceList } from '../absences/AbsenceList';
import { EntryRow } from '../entries/EntryRow';
import { openRepeatDay } from '../repeat/openRepeatDay';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Notice } from '../ui/Notice';
import { QueryBoundary } from '../ui/QueryBoundary';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

function ShortDayNotice({ attendances }) {
  const shortAttendances = attendances.filter(({ isShort }) => isShort);
  if (shortAttendances.length === 0) return null;
  const descriptions = shortAttendances.map(
    ({ student, hours }) => `${student.name} has ${formatExactHours(hours)} h`,
  );
  const minimum = formatCount(shortAttendances[0].minimumDayHours, 'hour');
  return (
    <Notice
      tone="warning"
      title="Short day"
      message={`${formatList(descriptions)}. A full day is ${minimum} or more.`}
    />
  );
}

function DayLessons({ day: { date, hours }, view }) {
  const filter = { ...view.entryFilter, startDate: date, endDate: date };
  const query = useListEntriesQuery({ filter });
  const isCoreTracked = useTracksCoreHours(date);
  return (
    <Section title="Lessons" detail={`${formatExactHours(hours)} h`}>
      <QueryBoundary queries={[query]} skeletonHeights={[180]}>
        {() => (
          <ListCard>
            {query.data.map((entry) => (
              <EntryRow
                key={entry.id}
                entry={entry}
                context={view.student ? undefined : entry.student.name}
                showsLocation={isCoreTracked}
              />
            ))}
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}

function DayActions({ day: { date, attendances, absences }, view, today }) {
  const { openNewEntry } = useEntryForm();
  const recordedIds = [...attendances, ...absences].map(({ student }) => student.id);
  const canMarkOff = view.studentProgresses.some(
    ({ student }) => !student.archived && !recordedIds.includes(student.id),
  );
  const actions = [
    date <= today && { label: 'Log a lesson', icon: 'add', onPress: () => openNewEntry({ date }) },
    date < today &&
      attendances.length > 0 && {
        label: 'Repeat day',
        icon: 'repeat',
        onPress: () => openRepeatDay(date),
      },
    (canMarkOff || absences.length > 0) && {
      label: canMarkOff ? 'Mark day off' : 'Change days off',
      icon: 'sunny-outline',
      onPress: () => router.navigate({ pathname: '/days-off', params: { date } }),
    },
  ].filter(Boolean);
  return (
    <Row wrap>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === 0 ? 'primary' : 'secondary'}
          style={styles.action}
        />
      ))}
    </Row>
  );
}

export function DaySheet({ day, view, onClose }) {
  const today = useToday();
  const hasLessons = day.attendances.length > 0;
  const hasAbsences = day.absences.length > 0;
  return (
    <Sheet title={formatDate(day.date, 'EEEE, MMMM d')} onClose={onClose}>
      {!hasLessons && !hasAbsences && (
        <Text color="textSecondary">
          {day.date > today
            ? 'Lessons can be logged once this day arrives. You can mark it off now.'
            : 'No lessons on this day.'}
        </Text>
      )}
      <ShortDayNotice attendances={day.attendances} />
      {hasAbsences && <AbsenceList absences={day.absences} />}
      <DayActions day={day} view={view} today={today} />
      {hasLessons && <DayLessons day={day} view={view} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, maxWidth: '100%' },
});
