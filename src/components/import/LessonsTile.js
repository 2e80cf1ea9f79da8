import { StyleSheet } from 'react-native';

import { sumBy } from '../../domain/collections';
import { formatDate, formatDateRange } from '../../domain/dates';
import { formatExactHours } from '../../domain/hours';
import { getDateRange } from '../../domain/import/dateRange';
import { formatCount } from '../../domain/text';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { IconSquare } from '../ui/IconSquare';
import { Text } from '../ui/Text';

/** The count, hours and dates of entries, which the parent can compare with the spreadsheet's. */
export function LessonsTile({ entries }) {
  const hours = sumBy(entries, (entry) => entry.hours);
  const range = getDateRange(entries);
  const dates =
    range.startDate === range.endDate ? formatDate(range.startDate) : formatDateRange(range);
  return (
    <Card accent="blue">
      <Row gap="md">
        <IconSquare name="download" size={44} />
        <Column gap="xs" style={styles.text}>
          <Text role="heading" variant="title">
            {formatCount(entries.length, 'new lesson')}
          </Text>
          <Text variant="caption" accent="blue">
            {formatExactHours(hours)} h · {dates}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
