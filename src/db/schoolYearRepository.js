import { insertRows, updateRow } from './statements';

const TABLE = {
  tableName: 'schoolYears',
  columns: ['id', 'label', 'startDate', 'endDate', 'isActive'],
};

/** Lists every school year, the latest first. */
export async function listSchoolYears(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM schoolYears ORDER BY startDate DESC');
  return rows.map((row) => ({ ...row, isActive: Boolean(row.isActive) }));
}

export function insertSchoolYears(connection, schoolYears) {
  return insertRows(connection, TABLE, schoolYears);
}

export function updateSchoolYear(connection, id, changes) {
  return updateRow(connection, TABLE.tableName, id, changes);
}

export async function activateSchoolYear(connection, id) {
  await connection.runAsync('UPDATE schoolYears SET isActive = 0 WHERE isActive = 1');
  await updateSchoolYear(connection, id, { isActive: true });
}

/** Cascades to the year's target and enrollments. Entries belong to dates and stay. */
export async function deleteSchoolYear(connection, id) {
  await connection.runAsync('DELETE FROM schoolYears WHERE id = ?', [id]);
}
