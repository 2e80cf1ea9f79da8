// An enrollment holds one student's grade and own target for one school year. The row is optional.
import { insertRows } from './statements';

const TABLE = {
  tableName: 'enrollments',
  columns: ['studentId', 'schoolYearId', 'grade', 'daysOverride', 'hoursOverride'],
  onConflict: 'REPLACE',
};

export function listEnrollments(connection, schoolYearId) {
  return connection.getAllAsync(
    'SELECT * FROM enrollments WHERE schoolYearId = ? ORDER BY studentId',
    [schoolYearId],
  );
}

/** Inserts each enrollment or replaces the one for the same student and school year. */
export function saveEnrollments(connection, enrollments) {
  return insertRows(connection, TABLE, enrollments);
}
