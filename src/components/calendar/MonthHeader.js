import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { toMonth } from '../../domain/calendar';
import { addMonthsToDate, containsDate, formatDate } from '../../domain/dates';
import { formatTotalHours } from '../../domain/hours';
import { formatCount } from '../../domain/text';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

function formatMonth(month) {
  return formatDate(month, 'MMMM yyyy');
}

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
  const today = useToday();
  const canReturnToToday = containsDate(schoolYear, today) && month !== toMonth(today);

  function showMonth(newMonth) {
    onChange(newMonth);
    AccessibilityInfo.announceForAccessibility(formatMonth(newMonth));
  }

  return (
    <View style={styles.header}>
      <Row gap="xs">
        <Text role="heading" variant="heading" style={styles.title}>
          {formatMonth(month)}
        </Text>
        {canReturnToToday && (
          <IconButton
            icon="today-outline"
            label="Current month"
            color="link"
            size={22}
            onPress={() => showMonth(toMonth(today))}
          />
        )}
        <IconButton
          icon="chevron-back"
          label="Previous month"
          disabled={month <= toMonth(schoolYear.startDate)}
          onPress={() => showMonth(addMonthsToDate(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          disabled={month >= toMonth(schoolYear.endDate)}
          onPress={() => showMonth(addMonthsToDate(month, 1))}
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
  title: { flex: 1, paddingVertical: SPACING.sm },
  totals: { marginTop: -SPACING.sm, pointerEvents: 'none' },
});
