// A "month" is the date of its first day, so months compare as strings too.
import { groupItems, sumBy } from './collections';
import { addDaysToDate, addMonthsToDate, listDates, toLocalNoon } from './dates';
import { isShortDay } from './progress';

const DAYS_PER_WEEK = 7;

export function toMonth(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(month) {
  return { startDate: month, endDate: addDaysToDate(addMonthsToDate(month, 1), -1) };
}

/** Returns the month of the school year that is nearest to date. */
export function getNearestMonth({ startDate, endDate }, date) {
  if (date < startDate) return toMonth(startDate);
  return toMonth(date > endDate ? endDate : date);
}

/** Returns the month's weeks from Sunday to Saturday, with null for a day of another month. */
export function listWeeks(month) {
  const { startDate, endDate } = getMonthRange(month);
  const dates = listDates(startDate, endDate);
  const offset = toLocalNoon(startDate).getDay();
  const weekCount = Math.ceil((offset + dates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_, dayIndex) => dates[weekIndex * DAYS_PER_WEEK + dayIndex - offset] ?? null,
    ),
  );
}

/**
 * Returns a Map from each date of range to { date, hours, attendances, absences }, for the students
 * of studentProgresses. An attendance is { student, hours, isShort, minimumDayHours }.
 */
export function buildCalendarDays(range, studentProgresses, absences) {
  const attendances = studentProgresses.flatMap(({ student, requirement, dailyTotals }) =>
    dailyTotals.map(({ date, hours }) => ({
      date,
      student,
      hours,
      isShort: isShortDay(hours, requirement),
      minimumDayHours: requirement.minimumDayHours,
    })),
  );
  const studentAbsences = studentProgresses.flatMap(({ student }) =>
    absences
      .filter(({ studentId }) => studentId === student.id)
      .map(({ date, reason }) => ({ date, student, reason })),
  );
  const attendancesByDate = groupItems(attendances, ({ date }) => date);
  const absencesByDate = groupItems(studentAbsences, ({ date }) => date);

  return new Map(
    listDates(range.startDate, range.endDate).map((date) => {
      const dayAttendances = attendancesByDate.get(date) ?? [];
      const day = {
        date,
        hours: sumBy(dayAttendances, ({ hours }) => hours),
        attendances: dayAttendances,
        absences: absencesByDate.get(date) ?? [],
      };
      return [date, day];
    }),
  );
}

/** Returns 'full' or 'short' for a school day, the reason for a day off, or null for neither. */
export function getDayKind({ attendances, absences }) {
  if (attendances.length > 0) return attendances.some(({ isShort }) => isShort) ? 'short' : 'full';
  if (absences.length === 0) return null;
  return absences.some(({ reason }) => reason === 'sick') ? 'sick' : 'holiday';
}

export function calculateMonthTotals(days) {
  const countDays = (...kinds) => days.filter((day) => kinds.includes(getDayKind(day))).length;
  return {
    dayCount: countDays('full', 'short'),
    shortDayCount: countDays('short'),
    absenceDayCount: countDays('sick', 'holiday'),
    hours: sumBy(days, ({ hours }) => hours),
  };
}
