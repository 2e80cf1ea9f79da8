import { StyleSheet, View } from 'react-native';

import { toMonth } from '../../domain/calendar';
import { addMonthsToDate, formatDate } from '../../domain/dates';
import { formatTotalHours } from '../../domain/hours';
import { formatCount } from '../../domain/text';
import { SPACING } from '../../theme';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

function describeTotals({ dayCount, hours, shortDayCount, absenceDayCount }) {
  const parts = [
    formatCount(dayCount, 'school day'),
    `${formatTotalHours(hours)} h`,
    shortDayCount > 0 && `${shortDayCount} short`,
    absenceDayCount > 0 && `${absenceDayCount} off`,
  ];
  return parts.filter(Boolean).join(' · ');
}

export function MonthHeader({ month, schoolYear, totals, onChange }) {
  return (
    <View style={styles.header}>
      <Row gap="xs">
        <Text role="heading" aria-live="polite" variant="heading" style={styles.title}>
          {formatDate(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= toMonth(schoolYear.startDate)}
          onPress={() => onChange(addMonthsToDate(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= toMonth(schoolYear.endDate)}
          onPress={() => onChange(addMonthsToDate(month, 1))}
        />
      </Row>
      <Text variant="caption" color="textSecondary" style={styles.totals}>
        {describeTotals(totals)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.md, marginTop: -SPACING.sm },
  title: { flex: 1 },
  totals: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});
