import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { formatTotalHours } from '../../domain/hours';
import { getProgressRatio } from '../../domain/progress';
import { formatCount, formatNumber } from '../../domain/text';
import { useToday } from '../../hooks/useToday';
import { studentSelected } from '../../store/selectionSlice';
import { createThemedStyles, SPACING } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getStatusBadge } from './progressText';

function describeDays({ dayCount }, { days }) {
  return days === null ? formatCount(dayCount, 'day') : `${dayCount} / ${days} days`;
}

function describeHours(totals, { hours }) {
  const totalText = formatTotalHours(totals.hours);
  return hours === null ? `${totalText} h` : `${totalText} / ${formatNumber(hours)} h`;
}

function MeasureColumn({ total, required, text, accent }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={[styles.fill, required === null && styles.withoutBar]}>
      {required !== null && (
        <ProgressBar ratio={getProgressRatio(total, required)} accent={accent} height={6} />
      )}
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Column>
  );
}

function StudentProgressRow({ studentProgress, schoolYear }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const today = useToday();
  const { student, totals, requirement } = studentProgress;
  const badge = getStatusBadge(studentProgress, schoolYear, today);
  const daysText = describeDays(totals, requirement);
  const hoursText = describeHours(totals, requirement);
  const content = (
    <>
      <Avatar student={student} size={40} />
      <Column gap="sm" style={styles.fill}>
        <Row wrap gap="xs" style={styles.header}>
          <Text variant="bodyStrong" style={styles.name}>
            {student.name}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
        <Row gap="md" style={styles.measures}>
          <MeasureColumn
            total={totals.dayCount}
            required={requirement.days}
            text={daysText}
            accent="green"
          />
          <MeasureColumn
            total={totals.hours}
            required={requirement.hours}
            text={hoursText}
            accent="blue"
          />
        </Row>
      </Column>
    </>
  );
  // The switcher has no pill for an archived student.
  if (student.archived) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[student.name, daysText, hoursText, badge?.label].filter(Boolean).join(', ')}
      onPress={() => dispatch(studentSelected(student.id))}
      style={styles.row}
      pressedStyle={styles.pressed}
    >
      {content}
    </Touchable>
  );
}

export function StudentProgressList({ view }) {
  return (
    <Section title="By student">
      <ListCard>
        {view.studentProgresses.map((studentProgress) => (
          <StudentProgressRow
            key={studentProgress.student.id}
            studentProgress={studentProgress}
            schoolYear={view.schoolYear}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  pressed: { backgroundColor: colors.surfaceMuted },
  fill: { flex: 1 },
  header: { justifyContent: 'space-between' },
  name: { maxWidth: '100%' },
  withoutBar: { alignSelf: 'flex-end' },
  measures: { alignItems: 'flex-start' },
}));
