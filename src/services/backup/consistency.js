// The rules that span records: the schema's keys, and the invariants that the services maintain.
import { TABLE_NAMES } from '../../db/backupQueries';
import { groupItems } from '../../domain/collections';
import { MAX_PHOTO_COUNT } from '../../domain/entries';
import { getNameKey } from '../../domain/names';
import { createBackupError } from './backupErrors';

const REFERENCED_TABLES = Object.entries({
  studentId: 'students',
  subjectId: 'subjects',
  schoolYearId: 'schoolYears',
  entryId: 'entries',
});

/** For each table, the values that no two of its records may share. */
const UNIQUE_KEYS = {
  students: ({ id, name }) => [id, `name ${getNameKey(name)}`],
  subjects: ({ id, name }) => [id, `name ${getNameKey(name)}`],
  schoolYears: ({ id }) => [id],
  targets: ({ id, schoolYearId }) => [id, `schoolYear ${schoolYearId}`],
  enrollments: ({ schoolYearId, studentId }) => [`${schoolYearId} ${studentId}`],
  entries: ({ id }) => [id],
  photos: ({ id }) => [id],
  absences: ({ date, studentId }) => [`${date} ${studentId}`],
};

export function assertConsistent(condition, message) {
  if (!condition) throw createBackupError('BACKUP_INCONSISTENT', message);
}

/** Returns checkKeys(tableName, record), to be called for every record in TABLE_NAMES order. */
export function createKeyChecker() {
  const keySets = Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, new Set()]));
  return function checkKeys(tableName, record) {
    for (const key of UNIQUE_KEYS[tableName](record)) {
      assertConsistent(!keySets[tableName].has(key), `A unique key repeats in ${tableName}`);
      keySets[tableName].add(key);
    }
    for (const [column, referencedTable] of REFERENCED_TABLES) {
      if (!(column in record)) continue;
      assertConsistent(
        keySets[referencedTable].has(record[column]),
        `${tableName}.${column} ${record[column]} names no record`,
      );
    }
  };
}

function areRangesDisjoint(ranges) {
  const sorted = [...ranges].sort((left, right) => left.startDate.localeCompare(right.startDate));
  return sorted.every(
    ({ startDate, endDate }, index) =>
      startDate <= endDate && (index === 0 || sorted[index - 1].endDate < startDate),
  );
}

export function assertInvariants({ students, subjects, schoolYears, targets, photos }) {
  const activeYears = schoolYears.filter(({ isActive }) => isActive);
  const photoGroups = [...groupItems(photos, ({ entryId }) => entryId).values()];
  const conditions = {
    'A student must be active': students.some(({ archived }) => !archived),
    'A subject must be visible': subjects.some(({ hidden }) => !hidden),
    'Exactly one school year must be active': activeYears.length === 1,
    'School years must be disjoint date ranges': areRangesDisjoint(schoolYears),
    'Each school year must have a target': targets.length === schoolYears.length,
    [`An entry must have at most ${MAX_PHOTO_COUNT} photos`]: photoGroups.every(
      (group) => group.length <= MAX_PHOTO_COUNT,
    ),
  };
  for (const [message, isMet] of Object.entries(conditions)) assertConsistent(isMet, message);
}
