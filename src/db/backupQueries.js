import { saveAbsences } from './absenceRepository';
import { saveEnrollments } from './enrollmentRepository';
import { insertEntries } from './entryRepository';
import { insertPhotos } from './photoRepository';
import { insertSchoolYears } from './schoolYearRepository';
import { insertStudents } from './studentRepository';
import { insertSubjects } from './subjectRepository';
import { saveTargets } from './targetRepository';

const INSERT_FUNCTIONS = {
  students: insertStudents,
  subjects: insertSubjects,
  schoolYears: insertSchoolYears,
  targets: saveTargets,
  enrollments: saveEnrollments,
  entries: insertEntries,
  photos: insertPhotos,
  absences: saveAbsences,
};

/** Every table except settings, parents before children. */
export const TABLE_NAMES = Object.keys(INSERT_FUNCTIONS);

const BOOLEAN_COLUMNS = ['archived', 'hidden', 'isActive', 'isAwayFromHome', 'isCore', 'isDefault'];

/** Drops the columns that inserting derives, and decodes those that SQLite has no type for. */
function toRecord({ rowId, creationOrder, nameKey, ...record }) {
  for (const column of BOOLEAN_COLUMNS) {
    if (column in record) record[column] = Boolean(record[column]);
  }
  if (record.stateRule) record.stateRule = JSON.parse(record.stateRule);
  return record;
}

/** Calls handlePage(records, pageIndex) for each pageSize rows of a table, in insertion order. */
export async function forEachRecordPage(connection, { tableName, pageSize }, handlePage) {
  const sql = `SELECT rowid AS rowId, * FROM ${tableName} WHERE rowid > ? ORDER BY rowid LIMIT ?`;
  let rows = await connection.getAllAsync(sql, [0, pageSize]);
  for (let pageIndex = 0; rows.length > 0; pageIndex += 1) {
    await handlePage(rows.map(toRecord), pageIndex);
    rows = await connection.getAllAsync(sql, [rows[rows.length - 1].rowId, pageSize]);
  }
}

export function insertRecords(connection, tableName, records) {
  return INSERT_FUNCTIONS[tableName](connection, records);
}

/** Returns an object from each of TABLE_NAMES to its row count. */
export function countRecords(connection) {
  const counts = TABLE_NAMES.map((name) => `(SELECT count(*) FROM ${name}) AS ${name}`);
  return connection.getFirstAsync(`SELECT ${counts.join(', ')}`);
}

/** Returns the earliest createdAt of the entries created after timestamp, or null without one. */
export async function findFirstCreationAfter(connection, timestamp) {
  const row = await connection.getFirstAsync(
    'SELECT min(createdAt) AS createdAt FROM entries WHERE createdAt > ?',
    [timestamp],
  );
  return row.createdAt;
}

export async function countEntriesCreatedAfter(connection, timestamp) {
  const row = await connection.getFirstAsync(
    'SELECT count(*) AS entryCount FROM entries WHERE createdAt > ?',
    [timestamp],
  );
  return row.entryCount;
}
