import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useToday } from '../../hooks/useToday';
import { studentSelected } from '../../store/selectionSlice';
import { createThemedStyles, SPACING } from '../../theme';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getStatusBadge } from './progressText';
import { buildMeasures, MeasurePair } from './StudentMeasures';

function StudentProgressRow({ studentProgress, schoolYear }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const today = useToday();
  const { student } = studentProgress;
  const badge = getStatusBadge(studentProgress, schoolYear, today);
  const { main, core } = buildMeasures(studentProgress);
  const labelParts = [student.name, ...[...main, ...core].map(({ text }) => text), badge?.label];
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
        <MeasurePair measures={main} />
        {core.length > 0 && <MeasurePair measures={core} />}
      </Column>
    </>
  );
  // The switcher has no pill for an archived student.
  if (student.archived) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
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
}));
