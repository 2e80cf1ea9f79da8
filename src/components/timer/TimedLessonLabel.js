import { formatCount, formatList } from '../../domain/text';
import { useStudents } from '../../hooks/useStudents';
import { useListSubjectsQuery } from '../../store/endpoints/subjects';
import { createThemedStyles, getSubjectAccentName, RADIUS, SPACING } from '../../theme';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MAX_NAME_COUNT = 3;

/** Names the subject and students of the lesson being timed, as far as the draft has them. */
export function TimedLessonLabel({ values }) {
  const styles = useStyles();
  const { students } = useStudents();
  const subject = useListSubjectsQuery().data?.find(({ id }) => id === values.subjectId);
  const names = students.filter(({ id }) => values.studentIds.includes(id)).map(({ name }) => name);
  const studentLabel =
    names.length > MAX_NAME_COUNT ? formatCount(names.length, 'student') : formatList(names);
  const label = [subject?.name, studentLabel].filter(Boolean).join(' · ');
  if (label === '') return null;
  return (
    <Row style={styles.pill}>
      {subject && <Icon name={subject.iconName} size={16} accent={getSubjectAccentName(subject)} />}
      <Text variant="bodyMedium" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
}));
