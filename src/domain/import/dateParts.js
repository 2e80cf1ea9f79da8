import { formatDate, isValidDate } from '../dates';

const MAX_DATE_LENGTH = 60;
const MONTH_COUNT = 12;
const MONTH_NAMES = Array.from({ length: MONTH_COUNT }, (_, index) =>
  formatDate(`2000-${index + 1}-01`, 'MMMM').toLowerCase(),
);

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
// A UTC time other than midnight can fall on another local date, so it is not removed.
const TIME_SUFFIX =
  /(t|,?\s+(at\s)?)(00:00(:00(\.0+)?)?\s?(z|utc)|\d\d?:\d\d(:\d\d(\.\d+)?)?\s?([ap]m|[+-]\d\d:?\d\d)?)$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d)$/;
const NO_YEAR = /^(\d\d?)(\/)(\d\d?)$/;
const MONTH_NAME_FIRST = /^([a-z]{3,})[-/.\s]+(\d\d?)(?:st|nd|rd|th)?(?:[-/,\s]+(\d{4}|\d\d))?$/;
const MONTH_NAME_SECOND = /^(\d\d?)(?:st|nd|rd|th)?[-/.\s]+([a-z]{3,})(?:[-/.,\s]+(\d{4}|\d\d))?$/;
/** Excel writes September 2026 as Sep-26. */
const MONTH_AND_SHORT_YEAR = /^[a-z]{3}-\d\d$/;

/** Returns 1 to 12 for a month's name or abbreviation, and 0 for any other text. */
export function getMonthNumber(name) {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1;
}

function toParts(year, month, day) {
  if (!month) return null;
  return {
    year: year ? Number(year.length === 2 ? `20${year}` : year) : null,
    month: Number(month),
    day: Number(day),
  };
}

function matchDate(text) {
  const yearFirst = text.match(YEAR_FIRST) ?? text.match(COMPACT);
  if (yearFirst) return toParts(yearFirst[1], yearFirst[2], yearFirst[3]);
  const numeric = text.match(YEAR_LAST) ?? text.match(NO_YEAR);
  if (numeric) {
    const [, month, separator, day, year] = numeric;
    // 26-09-01 may be year first or day first.
    if (separator === '-' && year.length === 2 && Number(month) > MONTH_COUNT) return null;
    return { ...toParts(year, month, day), separator };
  }
  if (MONTH_AND_SHORT_YEAR.test(text)) return null;
  const nameFirst = text.match(MONTH_NAME_FIRST);
  if (nameFirst) return toParts(nameFirst[3], getMonthNumber(nameFirst[1]), nameFirst[2]);
  const nameSecond = text.match(MONTH_NAME_SECOND);
  return nameSecond && toParts(nameSecond[3], getMonthNumber(nameSecond[2]), nameSecond[1]);
}

/**
 * Splits text into { year, month, day, weekday }, or returns null. year is null when text has none.
 * A date such as 9/1/2026 is split month first and also has `separator`, since the file decides its
 * order.
 */
export function splitDate(text) {
  if (text.length > MAX_DATE_LENGTH) return null;
  const lowercaseText = text.toLowerCase().replace(/^'/, '');
  const parts = matchDate(lowercaseText.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, ''));
  return parts && { ...parts, weekday: lowercaseText.match(WEEKDAY_PREFIX)?.[1] };
}

export function hasDateShape(text) {
  return splitDate(text) !== null;
}

/** Returns the first year in which monthAndDay (MM-DD) is on or after startDate. */
function getFirstYear(monthAndDay, startDate) {
  const startYear = Number(startDate.slice(0, 4));
  return monthAndDay >= startDate.slice(5) ? startYear : startYear + 1;
}

/**
 * Returns the date that parts give in dateOrder, or null when it does not exist. Parts without a
 * year need schoolYear, and fall in the twelve months from its start.
 */
export function joinDate({ year, month, day, separator }, dateOrder, schoolYear) {
  if (year === null && !schoolYear) return null;
  const numbers = separator && dateOrder === 'dayFirst' ? [day, month] : [month, day];
  const monthAndDay = numbers.map((number) => String(number).padStart(2, '0')).join('-');
  const date = `${year ?? getFirstYear(monthAndDay, schoolYear.startDate)}-${monthAndDay}`;
  return isValidDate(date) ? date : null;
}
