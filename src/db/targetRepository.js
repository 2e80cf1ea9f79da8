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

export async function findTarget(connection, schoolYearId) {
  const row = await connection.getFirstAsync('SELECT * FROM targets WHERE schoolYearId = ?', [
    schoolYearId,
  ]);
  return row && { ...row, stateRule: JSON.parse(row.stateRule) };
}

/** Inserts each target or replaces its school year's; stateRule is stored as JSON text. */
export function saveTargets(connection, targets) {
  return insertRows(connection, TABLE, targets);
}
