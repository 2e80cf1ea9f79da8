import { unescapeCell } from '../csvText';
import { getNotesError } from '../entries';
import { assertValid } from '../errors';
import { getStudentNameError, getSubjectNameError, normalizeName } from '../names';
import { getCell, getExcerpt, quoteCell } from './cellText';
import { parseDateCell, resolveDateOrder } from './dateCells';
import { parseDurationCells } from './durationCells';
import { getSkipReason, hasTotalLabel } from './skippedRows';

/** Spreadsheet errors (#REF!), ditto marks and other stand-ins for a missing name. */
const PLACEHOLDER = /^(#n\/a|#[a-z/0]+[!?]|n\/a|null|[-–—?"”]+)$/i;

/** A column repeats few distinct values, so each is parsed once. */
function memoize(parseCell) {
  const results = new Map();
  return (text) => {
    if (!results.has(text)) results.set(text, parseCell(text));
    return results.get(text);
  };
}

function parseNameCell(text, noun, getNameError) {
  if (text === '') return { error: `The ${noun} is empty. Give every row its own ${noun}.` };
  if (PLACEHOLDER.test(text)) return { error: `${quoteCell(text)} isn’t a ${noun}’s name.` };
  const name = normalizeName(unescapeCell(text));
  const error = getNameError(name);
  return error ? { error: `The ${noun} ${quoteCell(name)} can’t be used. ${error}` } : { name };
}

function parseNotesCell(text) {
  const notes = unescapeCell(text).normalize('NFC').trim();
  return { notes, error: getNotesError(notes) };
}

/** Returns a function from a row to { entry }, or to the first { field, error }. */
function createRowParser({ headers }, { columns, studentName, dateOrder, today }) {
  const parseDate = memoize((text) => parseDateCell(text, dateOrder, today));
  const parseStudent = memoize((text) => parseNameCell(text, 'student', getStudentNameError));
  const parseSubject = memoize((text) => parseNameCell(text, 'subject', getSubjectNameError));

  return (row) => {
    if (row.cells.slice(headers.length).some(Boolean)) {
      const error =
        'This row has more cells than there are column names. Put quotation marks around text that holds a comma or semicolon.';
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
      subject === null && 'No single column is named Subject. Choose the one with the subjects.',
    hours:
      hours === null &&
      minutes === null &&
      'No single column is named Hours or Minutes. Choose the one with each lesson’s length.',
    student:
      student === null &&
      !studentName &&
      'No column names the student. Choose whose lessons these are.',
  });
}

/**
 * Sorts every row of table into entries, rejectedRows or skippedRows. studentName applies without a
 * student column, and dateOrder ('monthFirst' or 'dayFirst') when the dates allow both.
 */
export function parseRows(table, { columns, studentName, dateOrder, today }) {
  assertColumnsMatched(columns, studentName);
  const dateCells = new Map();
  for (const row of table.rows) {
    const text = getCell(row, columns.date);
    if (row.lineNumber < table.headerLineNumber || dateCells.has(text)) continue;
    dateCells.set(text, { text, lineNumber: row.lineNumber });
  }
  const dateReading = resolveDateOrder([...dateCells.values()], dateOrder);
  const parseRow = createRowParser(table, {
    columns,
    studentName,
    dateOrder: dateReading?.order,
    today,
  });

  const entries = [];
  const rejectedRows = [];
  const skippedRows = [];
  for (const row of table.rows) {
    const isTotal = hasTotalLabel(row, columns);
    const { entry, field, error } = parseRow(row);
    if (entry && !isTotal) {
      entries.push(entry);
      continue;
    }
    const { lineNumber } = row;
    const excerpt = getExcerpt(row.cells.filter(Boolean).join(' · '));
    const skipReason = isTotal ? 'A total' : getSkipReason(row, table, columns);
    if (skipReason) skippedRows.push({ lineNumber, excerpt, reason: skipReason });
    else rejectedRows.push({ lineNumber, excerpt, field, reason: error });
  }
  return { entries, rejectedRows, skippedRows, dateReading };
}
