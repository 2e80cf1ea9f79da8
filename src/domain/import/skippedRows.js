import { getCell } from './cellText';
import { getMonthNumber, hasDateShape } from './dateParts';

const TOTAL_WORD = /\b((sub)?totals?|sum)\b/i;
// These match "Week 1 total" and "Total for the day", but not a subject such as "Total Fitness".
const TOTAL_AT_END = /(^sum|\b(sub-?)?totals?)\W*(hours|hrs|minutes|mins?|time)?\W*$/i;
const TOTAL_AT_START =
  /^(sub-?)?totals?\W+(hours|hrs|minutes|for|of|this|to|per|day|week|month|year|\d+)\b/i;
const MAX_TOTAL_LABEL_LENGTH = 60;
const COMMENT_OR_PERIOD = /^(#(?!#+$)|(week|term|quarter|semester) \d+$)/i;
const MONTH_AND_YEAR = /^([a-z]{3,})( \d{4}|-\d\d)?$/i;

function isSectionHeading(text) {
  const monthName = text.match(MONTH_AND_YEAR)?.[1].toLowerCase();
  return monthName ? getMonthNumber(monthName) > 0 : COMMENT_OR_PERIOD.test(text);
}

function isTotalLabel(text) {
  if (text.length > MAX_TOTAL_LABEL_LENGTH) return false;
  return TOTAL_AT_END.test(text) || TOTAL_AT_START.test(text);
}

/** A daily total can have a date and hours, so it would otherwise parse as a lesson. */
export function isTotalRow(row, columns) {
  return (
    TOTAL_WORD.test(getCell(row, columns.date)) ||
    [columns.student, columns.subject].some((index) => isTotalLabel(getCell(row, index)))
  );
}

/** For a row that did not parse, says what it is when it is layout and not a faulty lesson. */
export function getSkipReason(row, { headers, headerLineNumber }, columns) {
  if (row.lineNumber < headerLineNumber) return 'Above the column names';
  const filledCells = row.cells.filter(Boolean);
  const filledFields = Object.keys(columns).filter((field) => getCell(row, columns[field]) !== '');
  const hasOnlyFields = (...fields) => filledFields.every((field) => fields.includes(field));
  const dateText = getCell(row, columns.date);

  if (filledCells.length === 1 && isSectionHeading(filledCells[0])) return 'A heading';
  if (!filledFields.includes('subject') && filledCells.some(isTotalLabel)) return 'A total';
  if (!dateText && TOTAL_WORD.test(filledCells[0])) return 'A total';
  // A checkbox or formula column fills rows that are otherwise empty.
  if (filledFields.length === 0)
    return row.cells.length > 1 ? 'Empty in the matched columns' : null;
  if (hasOnlyFields('hours', 'minutes')) return 'A time without a lesson, such as a total';
  if (hasOnlyFields('date') && hasDateShape(dateText)) return 'A date without a lesson';
  if (hasOnlyFields('student')) return 'A name without a lesson';
  const isHeader = row.cells.every(
    (cell, index) => cell.toLowerCase() === (headers[index] ?? '').toLowerCase(),
  );
  return isHeader ? 'The column names again' : null;
}
