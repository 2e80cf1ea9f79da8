// Table and column names here come from repositories, never from input; values are always bound.
const INSERT_BATCH_SIZE = 1000;

/**
 * Inserts the named columns of each record, in order. A batch is bound as one JSON array, which
 * takes one native call where a statement per row takes three each.
 */
export async function insertRows(
  connection,
  { tableName, columns, onConflict = 'ABORT' },
  records,
) {
  const values = columns.map((_, index) => `value ->> ${index}`).join(', ');
  const sql = `INSERT OR ${onConflict} INTO ${tableName} (${columns.join(', ')})
    SELECT ${values} FROM json_each(?) ORDER BY key`;
  for (let start = 0; start < records.length; start += INSERT_BATCH_SIZE) {
    const batch = records.slice(start, start + INSERT_BATCH_SIZE);
    const rows = batch.map((record) => columns.map((column) => record[column]));
    await connection.runAsync(sql, [JSON.stringify(rows)]);
  }
}

/** Sets each column that is a key of changes on the row with this id. */
export async function updateRow(connection, tableName, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await connection.runAsync(`UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}
