import { getNameKey } from '../domain/names';
import { insertRows, updateRow } from './statements';

const COLUMNS = [
  'id',
  'name',
  'isDefault',
  'hidden',
  'isCore',
  'sortOrder',
  'accentIndex',
  'iconName',
];

// SQLite folds case for ASCII only, so uniqueness rests on a key computed here.
function addNameKey(fields) {
  return 'name' in fields ? { ...fields, nameKey: getNameKey(fields.name) } : fields;
}

/** Lists every subject, hidden ones included. */
export async function listSubjects(connection) {
  const rows = await connection.getAllAsync(
    `SELECT ${COLUMNS.join(', ')} FROM subjects ORDER BY sortOrder`,
  );
  return rows.map((row) => ({
    ...row,
    isDefault: Boolean(row.isDefault),
    hidden: Boolean(row.hidden),
    isCore: Boolean(row.isCore),
  }));
}

export function insertSubjects(connection, subjects) {
  const table = { tableName: 'subjects', columns: [...COLUMNS, 'nameKey'] };
  return insertRows(connection, table, subjects.map(addNameKey));
}

export function updateSubject(connection, id, changes) {
  return updateRow(connection, 'subjects', id, addNameKey(changes));
}
