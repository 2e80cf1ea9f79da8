import { formatDate, isValidDate } from '../dates';
import { AppError } from '../errors';
import { formatNumber } from '../text';
import { quoteCell } from './cellText';
import { MIN_YEAR } from './limits';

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
const MONTH_NAME_FIRST = /^([a-z]{3,})[-/.\s]+(\d\d?)(?:st|nd|rd|th)?[-/,\s]+(\d{4}|\d\d)$/;
const MONTH_NAME_SECOND = /^(\d\d?)(?:st|nd|rd|th)?[-/.\s]+([a-z]{3,})[-/.,\s]+(\d{4}|\d\d)$/;

/** Returns 1 to 12 for a month's name or abbreviation, and 0 for any other text. */
export function getMonthNumber(name) {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1;
}

/**
 * Splits text into { year, month, day }, or returns null. A date such as 9/1/2026 is split month
 * first and also has `separator`, since the file decides its order.
 */
function splitDate(text) {
  if (text.length > MAX_DATE_LENGTH) return null;
  const dateText = text
    .toLowerCase()
    .replace(/^'/, '')
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '');
  const toParts = (year, month, day) => ({
    year: Number(year.length === 2 ? `20${year}` : year),
    month: Number(month),
    day: Number(day),
  });

  const yearFirst = dateText.match(YEAR_FIRST) ?? dateText.match(COMPACT);
  if (yearFirst) return toParts(yearFirst[1], yearFirst[2], yearFirst[3]);
  const yearLast = dateText.match(YEAR_LAST);
  if (yearLast) {
    const [, month, separator, day, year] = yearLast;
    // 26-09-01 may be year first or day first.
    if (separator === '-' && year.length === 2 && Number(month) > MONTH_COUNT) return null;
    return { ...toParts(year, month, day), separator };
  }
  const nameFirst = dateText.match(MONTH_NAME_FIRST);
  if (nameFirst) return toParts(nameFirst[3], getMonthNumber(nameFirst[1]), nameFirst[2]);
  const nameSecond = dateText.match(MONTH_NAME_SECOND);
  return nameSecond && toParts(nameSecond[3], getMonthNumber(nameSecond[2]), nameSecond[1]);
}

export function hasDateShape(text) {
  return splitDate(text) !== null;
}

/** Returns the date that parts give in dateOrder, or null when it does not exist. */
function joinDate({ year, month, day, separator }, dateOrder) {
  const numbers = separator && dateOrder === 'dayFirst' ? [day, month] : [month, day];
  const date = [year, ...numbers.map((number) => String(number).padStart(2, '0'))].join('-');
  return isValidDate(date) ? date : null;
}

function describeCell({ text, lineNumber }) {
  return `${quoteCell(text)} on line ${formatNumber(lineNumber)}`;
}

/**
 * Decides how dates such as 9/1/2026 are read, from cells of { text, lineNumber }. Returns null when
 * there are none, or { order, isCertain, example }. chosenOrder applies when no date proves an order.
 */
export function resolveDateOrder(cells, chosenOrder) {
  const candidates = cells.flatMap((cell) => {
    const parts = splitDate(cell.text);
    if (!parts?.separator) return [];
    const monthFirst = joinDate(parts, 'monthFirst');
    const dayFirst = joinDate(parts, 'dayFirst');
    return monthFirst === dayFirst ? [] : [{ ...cell, ...parts, monthFirst, dayFirst }];
  });
  if (candidates.length === 0) return null;
  const toResult = (order, isCertain, cell) => ({
    order,
    isCertain,
    example: { text: cell.text, date: cell[order] },
  });

  const monthFirstCell = candidates.find((cell) => !cell.dayFirst);
  const dayFirstCell = candidates.find((cell) => !cell.monthFirst);
  if (monthFirstCell && dayFirstCell) {
    throw new AppError('MIXED_DATE_ORDER', 'The date column holds both orders', {
      userMessage: `${describeCell(monthFirstCell)} has the month first, but ${describeCell(dayFirstCell)} has the day first. Write all dates the same way, then choose the file again.`,
    });
  }
  if (monthFirstCell) return toResult('monthFirst', true, monthFirstCell);
  if (dayFirstCell) return toResult('dayFirst', true, dayFirstCell);

  // Dates with periods are day first in most places that use them, so they have no default.
  const periodCell = candidates.find((cell) => cell.separator === '.');
  if (periodCell && !chosenOrder) {
    throw new AppError('AMBIGUOUS_DATE_ORDER', `No dateOrder for ${periodCell.text}`, {
      userMessage: `${describeCell(periodCell)} could be ${formatDate(periodCell.monthFirst)} or ${formatDate(periodCell.dayFirst)}. Choose whether the month or the day comes first.`,
    });
  }
  return toResult(chosenOrder ?? 'monthFirst', false, candidates[0]);
}

/** Parses a cell into { date } or { error }. */
export function parseDateCell(text, dateOrder, today) {
  if (text === '') return { error: 'The date is empty. Give every row its own date.' };
  const refuse = (reason) => ({ error: `${quoteCell(text)} ${reason}` });
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return refuse('is a number, not a date. Format the column as dates in your spreadsheet.');
  }
  const parts = splitDate(text);
  if (!parts) return refuse('isn’t a full date. Write it with its year, like 2026-09-14.');
  const date = joinDate(parts, dateOrder);
  if (!date) return refuse('isn’t a day on the calendar. Check the month and the day.');
  if (parts.year < MIN_YEAR) return refuse(`is before ${MIN_YEAR}. Check the year.`);
  if (date > today) return refuse(`is in the future (${formatDate(date)}). Check the date.`);
  return { date };
}
