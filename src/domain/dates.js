// A "date" is a local calendar date written YYYY-MM-DD, so dates compare as strings.
// A "timestamp" is milliseconds since the Unix epoch.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the local calendar date of a timestamp or Date. */
export function toDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns a Date at local noon, which no daylight-saving change moves to another day. */
export function toLocalNoon(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function isValidDate(date) {
  if (typeof date !== 'string' || !DATE_PATTERN.test(date)) return false;
  const [year, month, day] = date.split('-').map(Number);
  return isExists(year, month - 1, day);
}

export function addDaysToDate(date, dayCount) {
  return toDate(addDays(toLocalNoon(date), dayCount));
}

export function addMonthsToDate(date, monthCount) {
  return toDate(addMonths(toLocalNoon(date), monthCount));
}

/** Returns endDate minus startDate in days; 0 when they are equal. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate));
}

/** Returns every date from startDate to endDate, both included. */
export function listDates(startDate, endDate) {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDaysToDate(startDate, index));
}

export function containsDate({ startDate, endDate }, date) {
  return startDate <= date && date <= endDate;
}

/** Formats with a date-fns pattern; the default gives "Jan 10, 2027". */
export function formatDate(date, pattern = 'MMM d, yyyy') {
  return format(toLocalNoon(date), pattern);
}

export function formatDateRange({ startDate, endDate }) {
  return `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** Gives "Today", "Yesterday", or the date in pattern, with the year when it is not today's. */
export function formatRelativeDate(date, today, pattern = 'EEEE, MMM d') {
  if (date === today) return 'Today';
  if (date === addDaysToDate(today, -1)) return 'Yesterday';
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isCurrentYear ? pattern : `${pattern}, yyyy`);
}
