import { View } from 'react-native';

import { formatRelativeDate } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { formatCount, formatList } from '../../domain/text';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useToday } from '../../hooks/useToday';
import { useTracksCoreHours } from '../../hooks/useTracksCoreHours';
import {
  createThemedStyles,
  getSubjectAccentName,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../theme';
import { AwayBadge } from '../entries/AwayBadge';
import { openRepeatDay } from '../repeat/openRepeatDay';
import { ListCard } from '../ui/Card';
import { ChipScroller } from '../ui/ChipScroller';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_NAMES_LENGTH = 32;

/** Long names are cut off, so the count comes first to tell one group from another. */
function describeStudents(students, names) {
  const isCutOff = students.length > 1 && names.length > MAX_NAMES_LENGTH;
  return isCutOff ? `${students.length} students: ${names}` : names;
}

function SuggestionChip({ lesson, showsStudents, showsLocation, onPress }) {
  const styles = useStyles();
  const { subject, hours, students } = lesson;
  const names = formatList(students.map(({ name }) => name));
  const isMarkedAway = showsLocation && lesson.isAwayFromHome;
  const labelParts = [
    subject.name,
    formatCount(hours, 'hour'),
    names,
    isMarkedAway && 'away from home',
  ];
  return (
    <Touchable
      aria-label={`Log again: ${labelParts.filter(Boolean).join(', ')}`}
      onPress={onPress}
      style={styles.chip}
    >
      <Icon name={subject.iconName} size={18} accent={getSubjectAccentName(subject)} />
      <View>
        <Text variant="bodyMedium">
          {subject.name} · {formatExactHours(hours)} h
        </Text>
        {showsStudents && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.names}>
            {describeStudents(students, names)}
          </Text>
        )}
      </View>
      {isMarkedAway && <AwayBadge />}
    </Touchable>
  );
}

function RepeatOffer({ date, today }) {
  const dateText = formatRelativeDate(date, today);
  return (
    <ListCard>
      <ListRow
        icon="repeat"
        accent="blue"
        title={`Repeat ${dateText === 'Yesterday' ? 'yesterday' : dateText}`}
        onPress={() => openRepeatDay(date)}
      />
    </ListCard>
  );
}

export function LogAgain({ suggestions: { lessons, lastSchoolDate }, showsStudents }) {
  const today = useToday();
  const isCoreTracked = useTracksCoreHours(today);
  const { openNewEntry } = useEntryForm();
  if (lessons.length === 0) return null;

  function openLesson({ students, subject, hours, isAwayFromHome }) {
    const studentIds = students.map(({ id }) => id);
    openNewEntry({ studentIds, subjectId: subject.id, hours, isAwayFromHome });
  }

  return (
    <Section title="Log again">
      <ChipScroller>
        {lessons.map((lesson) => (
          <SuggestionChip
            key={lesson.key}
            lesson={lesson}
            showsStudents={showsStudents}
            showsLocation={isCoreTracked}
            onPress={() => openLesson(lesson)}
          />
        ))}
      </ChipScroller>
      {lastSchoolDate && <RepeatOffer date={lastSchoolDate} today={today} />}
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    paddingRight: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  names: { maxWidth: 240 },
}));
