import { insertRows, updateRow } from './statements';

const TABLE = {
  tableName: 'entries',
  columns: [
    'id',
    'studentId',
    'subjectId',
    'date',
    'hours',
    'notes',
    'isAwayFromHome',
    'createdAt',
    'updatedAt',
  ],
};

/** Inserts entries; their position in the array becomes their creationOrder. */
export function insertEntries(connection, entries) {
  return insertRows(connection, TABLE, entries);
}

export function updateEntry(connection, id, changes) {
  return updateRow(connection, TABLE.tableName, id, changes);
}

/** Cascades to the entry's photo rows. */
export async function deleteEntry(connection, id) {
  await connection.runAsync('DELETE FROM entries WHERE id = ?', [id]);
}

/** Returns an object from subject id to the hours of its latest entry, or null without one. */
export async function getLastHoursBySubject(connection) {
  const rows = await connection.getAllAsync(
    `SELECT id, (
       SELECT hours FROM entries WHERE subjectId = subjects.id
       ORDER BY date DESC, creationOrder DESC LIMIT 1
     ) AS hours FROM subjects`,
  );
  return Object.fromEntries(rows.map(({ id, hours }) => [id, hours]));
}

/** Lists the students of the latest lesson: the entries that were saved together with it. */
export async function listLastLessonStudentIds(connection) {
  const rows = await connection.getAllAsync(
    `SELECT DISTINCT entries.studentId FROM entries
     JOIN (SELECT * FROM entries ORDER BY date DESC, creationOrder DESC LIMIT 1)
       USING (date, subjectId, createdAt)`,
  );
  return rows.map((row) => row.studentId);
}
