import { insertRows, updateRow } from './statements';

const TABLE = {
  tableName: 'students',
  columns: ['id', 'name', 'archived', 'accentIndex', 'createdAt'],
};

/** Lists every student, archived ones included, in the order they were added. */
export async function listStudents(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM students ORDER BY accentIndex, rowid');
  return rows.map((row) => ({ ...row, archived: Boolean(row.archived) }));
}

export function insertStudents(connection, students) {
  return insertRows(connection, TABLE, students);
}

export function updateStudent(connection, id, changes) {
  return updateRow(connection, TABLE.tableName, id, changes);
}

/** Cascades to the student's entries, photos, enrollments and absences. */
export async function deleteStudent(connection, id) {
  await connection.runAsync('DELETE FROM students WHERE id = ?', [id]);
}
