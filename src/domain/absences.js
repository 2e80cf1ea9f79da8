import { countDaysBetween, isValidDate } from './dates';

export const ABSENCE_LABELS = { sick: 'Sick day', holiday: 'Holiday' };

const MAX_RANGE_DAY_COUNT = 366;

function getEndDateError(startDate, endDate) {
  if (!isValidDate(endDate)) return 'Choose the last day.';
  if (!isValidDate(startDate)) return null;
  if (endDate < startDate) return 'The last day can’t be before the first day.';
  if (countDaysBetween(startDate, endDate) >= MAX_RANGE_DAY_COUNT) {
    return 'Choose dates up to a year apart.';
  }
  return null;
}

/** Returns a message or null for each field that says whose days off, and which. */
export function getAbsenceRangeErrors({ studentIds, startDate, endDate }) {
  return {
    studentIds: studentIds.length === 0 ? 'Choose at least one student.' : null,
    startDate: isValidDate(startDate) ? null : 'Choose the first day.',
    endDate: getEndDateError(startDate, endDate),
  };
}

export function getAbsenceErrors({ reason, ...range }) {
  return {
    ...getAbsenceRangeErrors(range),
    reason: Object.keys(ABSENCE_LABELS).includes(reason) ? null : 'Choose sick day or holiday.',
  };
}
