import { insertRows } from './statements';

const TABLE = {
  tableName: 'targets',
  columns: [
    'id',
    'schoolYearId',
    'stateCode',
    'daysRequired',
    'hoursRequired',
    'source',
    'stateRule',
  ],
  onConflict: 'REPLACE',
};

function toTarget(row) {
  return { ...row, stateRule: JSON.parse(row.stateRule) };
}

export async function listTargets(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM targets ORDER BY id');
  return rows.map(toTarget);
}

export async function findTarget(connection, schoolYearId) {
  const row = await connection.getFirstAsync('SELECT * FROM targets WHERE schoolYearId = ?', [
    schoolYearId,
  ]);
  return row && toTarget(row);
}

/** Inserts each target or replaces its school year's; stateRule is stored as JSON text. */
export function saveTargets(connection, targets) {
  return insertRows(connection, TABLE, targets);
}
