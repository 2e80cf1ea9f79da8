import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { formatDateRange } from '../../domain/dates';
import { useEntryForm } from '../../hooks/useEntryForm';
import { SPACING } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Column, Row } from '../ui/Flex';
import { IconSquare } from '../ui/IconSquare';

function SubjectIllustration() {
  return (
    <Row gap="xs">
      <IconSquare name="book" accent="violet" size={44} style={styles.left} />
      <IconSquare name="calculator" accent="blue" size={56} />
      <IconSquare name="flask" accent="teal" size={44} style={styles.right} />
    </Row>
  );
}

/** Home's empty state. isFirstLesson is false when the selection has lessons in another year. */
export function NoLessons({ view: { schoolYear, student }, isFirstLesson, canLog }) {
  const { openNewEntry } = useEntryForm();
  const owner = student ? student.name : 'Everyone';
  const hint = canLog
    ? `Pick a subject and the time it took. ${owner}’s days and hours add up from there.`
    : `Lessons dated ${formatDateRange(schoolYear)} show here.`;
  return (
    <Card>
      <EmptyState
        illustration={<SubjectIllustration />}
        title={
          isFirstLesson && canLog ? 'Log your first lesson' : `No lessons in ${schoolYear.label}`
        }
        hint={hint}
      >
        {canLog && (
          <Column gap="xs">
            <Button label="Log a lesson" icon="add" onPress={() => openNewEntry()} />
            {isFirstLesson && (
              <Button
                label="Import a spreadsheet"
                variant="plain"
                onPress={() => router.navigate('/import')}
                style={styles.importButton}
              />
            )}
          </Column>
        )}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  importButton: { marginBottom: -SPACING.md },
  left: { marginTop: SPACING.sm, transform: [{ rotate: '-12deg' }] },
  right: { marginTop: SPACING.sm, transform: [{ rotate: '12deg' }] },
});
