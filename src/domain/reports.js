import { containsDate, formatDateRange, isValidDate } from './dates';
import { normalizeName } from './names';
import { countCharacters } from './text';

const MAX_REPORT_NAME_LENGTH = 60;

// Every ASCII character but these is reserved in a file name or a URI on some system.
const RESERVED_CHARACTER_PATTERN = /[^\w .'()\u00a0-\uffff-]/g;

/** Returns a message or null for each end of a report's date range. */
export function getReportRangeErrors({ startDate, endDate }, schoolYear) {
  const getDateError = (date) =>
    isValidDate(date) && containsDate(schoolYear, date)
      ? null
      : `Choose a date in ${schoolYear.label}.`;
  const orderError = endDate < startDate ? 'The last day can’t be before the first day.' : null;
  return { startDate: getDateError(startDate), endDate: getDateError(endDate) ?? orderError };
}

export function isWholeYear({ startDate, endDate }, schoolYear) {
  return startDate === schoolYear.startDate && endDate === schoolYear.endDate;
}

/** Gives "2026–27", or the two dates of a part-year report. */
export function formatReportPeriod({ range, schoolYear }) {
  return isWholeYear(range, schoolYear) ? schoolYear.label : formatDateRange(range);
}

/** Checks the optional parent or school name that a PDF prints. */
export function getReportNameError(name) {
  const length = countCharacters(normalizeName(name));
  if (length <= MAX_REPORT_NAME_LENGTH) return null;
  return `Use ${MAX_REPORT_NAME_LENGTH} characters or fewer. This name has ${length}.`;
}

/** Gives "Ada - Attendance - 2026-27"; a part-year report ends with its two dates. */
export function getReportBaseName({ studentName, title, schoolYear, range }) {
  const period = isWholeYear(range, schoolYear)
    ? schoolYear.label.replace('–', '-')
    : `${range.startDate} to ${range.endDate}`;
  // A leading period hides a file.
  return `${studentName} - ${title} - ${period}`
    .replace(RESERVED_CHARACTER_PATTERN, '-')
    .replace(/^\./, '-');
}

/** Returns the filter on entries for a report request; see createReportService for its fields. */
export function getReportFilter({ studentId, range, subjectIds = [], isPhotosOnly = false }) {
  return {
    ...range,
    studentIds: studentId ? [studentId] : undefined,
    subjectIds: subjectIds.length > 0 ? subjectIds : undefined,
    hasPhotos: isPhotosOnly,
  };
}
