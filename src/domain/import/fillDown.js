// Parents often write a date or a student once, on the first of the rows that share it.
import { getCell } from './cellText';
import { isTotalRow } from './skippedRows';

const EMPTY_OR_DITTO = /^(["“”〃]*|''|same|ditto)$/i;

function getNextLineNumber({ lineNumber, cells }) {
  return lineNumber + cells.join('').split('\n').length;
}

/**
 * Returns { rows, filledRowCount }. Each row with a subject takes a missing date or student from the
 * nearest row above that has one. A date stops at a total or an empty line, since a summary by
 * subject can follow there.
 */
export function fillDown({ rows, headerLineNumber }, columns) {
  const columnIndexes = [columns.date, columns.student].filter((index) => index !== null);
  const lastValues = new Map();

  function fillRow(row, rowIndex) {
    const isTotal = isTotalRow(row, columns);
    const followsEmptyLine = rowIndex > 0 && row.lineNumber > getNextLineNumber(rows[rowIndex - 1]);
    if (isTotal || followsEmptyLine) lastValues.delete(columns.date);
    if (isTotal || row.lineNumber < headerLineNumber) return row;
    let filledRow = row;
    for (const index of columnIndexes) {
      const text = getCell(row, index);
      if (!EMPTY_OR_DITTO.test(text)) {
        lastValues.set(index, text);
      } else if (lastValues.has(index) && getCell(row, columns.subject) !== '') {
        filledRow = { ...row, cells: [...filledRow.cells] };
        filledRow.cells[index] = lastValues.get(index);
      }
    }
    return filledRow;
  }

  const filledRows = rows.map(fillRow);
  return {
    rows: filledRows,
    filledRowCount: filledRows.filter((row, index) => row !== rows[index]).length,
  };
}
