import { unescapeCell } from '../csvText';
import { getNotesError } from '../entries';
import { assertValid } from '../errors';
import { getNameKey } from '../names';
import { getCell, getExcerpt } from './cellText';
import { countNamedFields, isDateHeader } from './columns';
import { findYearlessDate, parseDateCell, resolveDateOrder } from './dateCells';
import { parseDurationCells } from './durationCells';
import { createSecondHeaderRefusal } from './fileChecks';
import { fillDown } from './fillDown';
import { memoize } from './memoize';
import { parseStudentCell, parseSubjectCell } from './nameCells';
import { getSkipReason, isTotalRow } from './skippedRows';

/** A date, a subject and a length. */
const REQUIRED_FIELD_COUNT = 3;

function parseNotesCell(text) {
  const notes = unescapeCell(text).normalize('NFC').trim();
  return { notes, error: getNotesError(notes) };
}

/** An unquoted delimiter shifts the later cells. In "1,5," only an empty cell ends up extra. */
function hasShiftedCells({ cells }, columnCount, hoursIndex) {
  if (cells.length <= columnCount) return false;
  if (cells.slice(columnCount).some(Boolean)) return true;
  return hoursIndex !== null && /^\d+,\d\d?$/.test(cells.slice(hoursIndex, hoursIndex + 2).join());
}

/** Returns the first { text, lineNumber } of each distinct value below the header. */
function listDistinctCells({ rows, headerLineNumber }, columnIndex) {
  const cells = new Map();
  for (const row of rows) {
    const text = getCell(row, columnIndex);
    if (text === '' || row.lineNumber < headerLineNumber || cells.has(text)) continue;
    cells.set(text, { text, lineNumber: row.lineNumber });
  }
  return [...cells.values()];
}

/** Returns a function from a row to { entry }, or to the first { field, error }. */
function createRowParser(table, { columns, studentName, storedNames = [], ...dateOptions }) {
  const fileNames = listDistinctCells(table, columns.student).map(({ text }) => text);
  const knownKeys = new Set([...storedNames, ...fileNames].map(getNameKey));
  const parseDate = memoize((text) => parseDateCell(text, dateOptions));
  const parseStudent = memoize((text) =>
    storedNames.includes(text) ? { name: text } : parseStudentCell(text, knownKeys),
  );
  const parseSubject = memoize(parseSubjectCell);

  return (row) => {
    if (hasShiftedCells(row, table.headers.length, columns.hours)) {
      const error =
        'This row has more cells than there are column names. Put quotation marks around a value that holds a comma or semicolon.';
      return { field: 'layout', error };
    }
    const results = {
      date: parseDate(getCell(row, columns.date)),
      student:
        columns.student === null
          ? { name: studentName }
          : parseStudent(getCell(row, columns.student)),
      subject: parseSubject(getCell(row, columns.subject)),
      hours: parseDurationCells(getCell(row, columns.hours), getCell(row, columns.minutes)),
      notes: parseNotesCell(getCell(row, columns.notes)),
    };
    const field = Object.keys(results).find((key) => results[key].error);
    if (field) return { field, error: results[field].error };
    const entry = {
      lineNumber: row.lineNumber,
      date: results.date.date,
      student: results.student.name,
      subject: results.subject.name,
      hours: results.hours.hours,
      notes: results.notes.notes,
      roundedFrom: results.hours.isRounded ? results.hours.text : null,
    };
    return { entry };
  };
}

function assertColumnsMatched({ date, student, subject, hours, minutes }, studentName) {
  assertValid({
    date: date === null && 'No single column is named Date. Choose the one with the dates.',
    subject:
      subject === null &&
      'No single column is named Subject. Choose the one with the subjects. If each subject has its own column, rearrange the sheet to one row for each lesson.',
    hours:
      hours === null &&
      minutes === null &&
      'No single column is named Hours or Minutes. Choose the one with each lesson’s length, or add one. Start and end times aren’t read.',
    student:
      student === null &&
      !studentName &&
      'No column names the student. Choose whose lessons these are.',
  });
}

/** Returns a test for a second header, whose rows would parse with their cells in the wrong fields. */
function createHeaderTest(dateIndex) {
  const isCachedDateHeader = memoize(isDateHeader);
  return (row) =>
    isCachedDateHeader(getCell(row, dateIndex)) &&
    countNamedFields(row.cells) >= REQUIRED_FIELD_COUNT;
}

function classifyRows(rows, table, options) {
  const { columns } = options;
  const parseRow = createRowParser(table, options);
  const isHeader = createHeaderTest(columns.date);
  const entries = [];
  const rejectedRows = [];
  const skippedRows = [];
  for (const row of rows) {
    const isTotal = isTotalRow(row, columns);
    const { entry, field, error } = parseRow(row);
    if (entry && !isTotal) {
      entries.push(entry);
      continue;
    }
    const { lineNumber, cells } = row;
    const excerpt = getExcerpt(cells.filter(Boolean).join(' · '));
    const skipReason = isTotal ? 'A total' : getSkipReason(row, table, columns);
    if (skipReason) skippedRows.push({ lineNumber, excerpt, reason: skipReason });
    else if (isHeader(row)) throw createSecondHeaderRefusal(lineNumber);
    else rejectedRows.push({ lineNumber, excerpt, field, reason: error });
  }
  return { entries, rejectedRows, skippedRows };
}

/**
 * Sorts every row of table into entries, rejectedRows or skippedRows. options holds columns, today,
 * storedNames (the app's students) and the parent's answers, all optional:
 * - studentName, without a student column
 * - dateOrder ('monthFirst' or 'dayFirst'), when dateReading is not certain
 * - schoolYear, when the result has a yearlessDateText
 * - shouldFillDown, when the result has a fillableRowCount
 */
export function parseRows(table, options) {
  const { columns, studentName, shouldFillDown } = options;
  assertColumnsMatched(columns, studentName);
  const dateCells = listDistinctCells(table, columns.date);
  const dateReading = resolveDateOrder(dateCells, options);
  const filled = fillDown(table, columns);
  const rows = shouldFillDown ? filled.rows : table.rows;
  return {
    ...classifyRows(rows, table, { ...options, dateOrder: dateReading?.order }),
    dateReading,
    yearlessDateText: findYearlessDate(dateCells),
    fillableRowCount: filled.filledRowCount,
  };
}
