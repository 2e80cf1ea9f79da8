import Papa from 'papaparse';

import { listEntries } from '../../db/entryListQueries';
import { escapeCell } from '../../domain/csvText';
import { getReportBaseName, getReportFilter } from '../../domain/reports';
import { writeReportFile } from './reportFiles';

const COLUMNS = ['date', 'student', 'subject', 'hours', 'notes'];

function toRow({ date, student, subject, hours, notes }) {
  return [date, escapeCell(student.name), escapeCell(subject.name), hours, escapeCell(notes)];
}

/** Some spreadsheets also split an unquoted cell at a semicolon or a tab. */
function hasOtherDelimiter(value) {
  return /[;\t]/.test(value);
}

export async function writeReport(
  { database, device, directory, schoolYear },
  { studentId, range },
) {
  const entries = await database.read((connection) =>
    listEntries(connection, getReportFilter({ studentId, range })),
  );
  const text = Papa.unparse(
    { fields: COLUMNS, data: entries.map(toRow) },
    { newline: '\r\n', quotes: hasOtherDelimiter },
  );
  const studentName = studentId ? entries[0].student.name : 'All students';
  const file = await writeReportFile(device.files, directory, {
    name: `${getReportBaseName({ studentName, title: 'Lessons', schoolYear, range })}.csv`,
    mimeType: 'text/csv',
    // Excel reads UTF-8 only after a byte order mark.
    bytes: new TextEncoder().encode(`${Papa.BYTE_ORDER_MARK}${text}`),
  });
  return [file];
}
