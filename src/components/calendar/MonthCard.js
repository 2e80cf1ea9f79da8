import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  buildCalendarDays,
  calculateMonthTotals,
  getMonthRange,
  getNearestMonth,
} from '../../domain/calendar';
import { useToday } from '../../hooks/useToday';
import { SPACING } from '../../theme';
import { Card } from '../ui/Card';
import { DaySheet } from './DaySheet';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthLegend } from './MonthLegend';

/** Below this window width, seven cells of 44 points fit only without the page's margins. */
const MIN_INSET_WINDOW_WIDTH = 350;

export function MonthCard({ view, absences }) {
  const today = useToday();
  const isNarrow = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  const [chosenMonth, setChosenMonth] = useState(null);
  const [openDate, setOpenDate] = useState(null);
  // A sheet is drawn above the stack, so it closes as soon as one of its actions leaves this tab.
  useFocusEffect(useCallback(() => () => setOpenDate(null), []));

  const { schoolYear, studentProgresses } = view;
  const month = getNearestMonth(schoolYear, chosenMonth ?? today);
  const daysByDate = buildCalendarDays(getMonthRange(month), studentProgresses, absences);
  const days = [...daysByDate.values()];
  const openDay = daysByDate.get(openDate);
  return (
    <Card style={[styles.card, isNarrow && styles.fullWidthCard]}>
      <MonthHeader
        month={month}
        schoolYear={schoolYear}
        totals={calculateMonthTotals(days)}
        onChange={setChosenMonth}
      />
      <MonthGrid
        month={month}
        schoolYear={schoolYear}
        daysByDate={daysByDate}
        onSelect={setOpenDate}
      />
      <MonthLegend view={view} days={days} />
      {openDay && <DaySheet day={openDay} view={view} onClose={() => setOpenDate(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  fullWidthCard: {
    marginHorizontal: -SPACING.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
});
