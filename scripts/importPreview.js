// Prints the app's parse of a CSV file as JSON. See docs/csv-format.md.
import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { toDate } from '../src/domain/dates';
import { assertFileSize, matchColumns, parseRows, readTable } from '../src/domain/import';
import { isLongEntry } from '../src/domain/import/limits';
import { getDefaultSchoolYearRange, getSchoolYearLabel } from '../src/domain/schoolYears';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--student NAME] [--day-first | --month-first] [--start-year YYYY] [--fill-down]';
const OPTIONS = {
  student: { type: 'string' },
  'day-first': { type: 'boolean' },
  'month-first': { type: 'boolean' },
  'start-year': { type: 'string' },
  'fill-down': { type: 'boolean' },
};

function getDateOrder(values) {
  if (values['day-first']) return 'dayFirst';
  return values['month-first'] ? 'monthFirst' : undefined;
}

/** Returns the school year that starts on July 1 of startYear. */
function getSchoolYear(startYear) {
  if (startYear === undefined) return undefined;
  if (!/^\d{4}$/.test(startYear)) throw new Error(`--start-year ${startYear} is not YYYY`);
  const range = getDefaultSchoolYearRange(`${startYear}-07-01`);
  return { ...range, label: getSchoolYearLabel(range) };
}

/** Prints to stderr what the app's preview says beside the lessons. */
function printRemarks({ entries, skippedRows, dateReading }) {
  if (dateReading) {
    const { text, date } = dateReading.example;
    console.error(`dateOrder is ${dateReading.order}: ${text} is ${date}`);
  }
  for (const { lineNumber, reason } of skippedRows) {
    console.error(`Line ${lineNumber} skipped: ${reason}`);
  }
  for (const { lineNumber, roundedFrom, hours } of entries) {
    if (roundedFrom) console.error(`Line ${lineNumber} rounded: ${roundedFrom} to ${hours} h`);
  }
  for (const { lineNumber, hours } of entries.filter(isLongEntry)) {
    console.error(`Line ${lineNumber} is unusually long: ${hours} h`);
  }
}

function printPreview() {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(USAGE);
  // npm runs scripts in the project root; INIT_CWD is the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', positionals[0]);
  assertFileSize(fs.statSync(filePath).size);
  const table = readTable(fs.readFileSync(filePath));
  const parsed = parseRows(table, {
    columns: matchColumns(table),
    studentName: values.student,
    dateOrder: getDateOrder(values),
    schoolYear: getSchoolYear(values['start-year']),
    shouldFillDown: values['fill-down'],
    today: toDate(Date.now()),
  });

  const entries = parsed.entries.map(({ lineNumber, roundedFrom, ...entry }) => entry);
  const errors = parsed.rejectedRows.map(({ lineNumber, reason }) => ({
    line: lineNumber,
    reason,
  }));
  console.log(JSON.stringify({ entries, errors }, null, 1));
  printRemarks(parsed);
  if (entries.length === 0) throw new Error(`No row is a lesson. ${errors[0]?.reason ?? ''}`);
}

try {
  printPreview();
} catch (error) {
  console.error(error.userMessage ?? error.message);
  process.exitCode = 1;
}
