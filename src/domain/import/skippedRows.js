import { getCell } from './cellText';
import { getMonthNumber } from './dateCells';

const TOTAL_WORD = /\b((sub)?totals?|sum)\b/i;
const TOTAL_LABEL = /^(grand |daily |weekly |monthly )?(sub)?totals?( hours| minutes| time)?:?$/i;
const COMMENT_OR_PERIOD = /^(#|(week|term|quarter|semester) \d+$)/i;
const MONTH_AND_YEAR = /^([a-z]{3,})( \d{4})?$/i;

function isSectionHeading(text) {
  const monthName = text.match(MONTH_AND_YEAR)?.[1].toLowerCase();
  return monthName ? getMonthNumber(monthName) > 0 : COMMENT_OR_PERIOD.test(text);
}

/** A daily total can have a date and hours, so it would otherwise parse as a lesson. */
export function hasTotalLabel(row, columns) {
  return [columns.student, columns.subject].some((index) => TOTAL_LABEL.test(getCell(row, index)));
}

/** For a row that did not parse, says what it is when it is layout and not a faulty lesson. */
export function getSkipReason(row, { headers, headerLineNumber }, columns) {
  if (row.lineNumber < headerLineNumber) return 'Above the column names';
  const filledCells = row.cells.filter(Boolean);
  if (TOTAL_WORD.test(getCell(row, columns.date) || filledCells[0])) return 'A total';
  if (filledCells.length === 1 && isSectionHeading(filledCells[0])) return 'A heading';
  // A checkbox or formula column fills rows that are otherwise empty.
  const isBlank = Object.values(columns).every((index) => getCell(row, index) === '');
  if (isBlank && row.cells.length > 1) return 'Empty in the matched columns';
  const isHeader = row.cells.every(
    (cell, index) => cell.toLowerCase() === (headers[index] ?? '').toLowerCase(),
  );
  return isHeader ? 'The column names again' : null;
}
