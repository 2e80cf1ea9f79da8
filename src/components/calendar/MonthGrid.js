import { StyleSheet, View } from 'react-native';

import { listWeeks } from '../../domain/calendar';
import { containsDate } from '../../domain/dates';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme';
import { Text } from '../ui/Text';
import { DayCell } from './DayCell';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];

export function MonthGrid({ month, schoolYear, daysByDate, onSelect }) {
  const today = useToday();
  return (
    <View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <Text
            key={index}
            variant="small"
            color="textSecondary"
            align="center"
            style={styles.column}
          >
            {initial}
          </Text>
        ))}
      </View>
      {listWeeks(month).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, dayIndex) => (
            <View key={dayIndex} style={styles.column}>
              {date && (
                <DayCell
                  day={daysByDate.get(date)}
                  today={today}
                  isInSchoolYear={containsDate(schoolYear, date)}
                  onPress={() => onSelect(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.xs },
  column: { flex: 1 },
});
