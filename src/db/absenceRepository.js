import { insertRows } from './statements';

const TABLE = {
  tableName: 'absences',
  columns: ['date', 'studentId', 'reason'],
  onConflict: 'REPLACE',
};

/** Lists the days off in a date range. A lesson on the same date takes precedence and hides one. */
export function listEffectiveAbsences(connection, { startDate, endDate }) {
  return connection.getAllAsync(
    `SELECT * FROM absences
     WHERE date BETWEEN ? AND ? AND NOT EXISTS (
       SELECT 1 FROM entries WHERE entries.studentId = absences.studentId AND entries.date = absences.date
     )
     ORDER BY date, studentId`,
    [startDate, endDate],
  );
}

/** Inserts each absence or replaces the one for the same student and date. */
export function saveAbsences(connection, absences) {
  return insertRows(connection, TABLE, absences);
}

export async function deleteAbsences(connection, { studentIds, startDate, endDate }) {
  await connection.runAsync(
    `DELETE FROM absences
     WHERE date BETWEEN ? AND ? AND studentId IN (SELECT value FROM json_each(?))`,
    [startDate, endDate, JSON.stringify(studentIds)],
  );
}
