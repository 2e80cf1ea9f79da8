export const MAX_FILE_MEGABYTES = 20;
export const MAX_ROW_COUNT = 100_000;
export const MAX_COLUMN_COUNT = 200;
export const MAX_LINE_LENGTH = 50_000;
/** Includes empty lines, of which a spreadsheet can save about a million. */
export const MAX_LINE_COUNT = 2_000_000;

// More new names than these indicate a wrongly matched column, such as notes matched as subjects.
export const MAX_NEW_STUDENT_COUNT = 50;
export const MAX_NEW_SUBJECT_COUNT = 200;

/** An earlier year is a typing error, which would otherwise add a school year. */
export const MIN_YEAR = 1990;

/** A longer lesson is valid, but is often a time of day or a number of minutes read as hours. */
export const LONG_ENTRY_HOURS = 6;

export function isLongEntry({ hours }) {
  return hours > LONG_ENTRY_HOURS;
}
