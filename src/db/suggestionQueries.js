import { buildEntryFilter } from './entryFilter';

/** Returns the latest date up to endDate on which any of studentIds has an entry, or null. */
export async function findLatestEntryDate(connection, { studentIds, endDate }) {
  // One index lookup per student; a single max() over an IN list reads all of their entries.
  const { date } = await connection.getFirstAsync(
    `SELECT max((
       SELECT max(date) FROM entries WHERE studentId = studentIds.value AND date <= ?
     )) AS date FROM json_each(?) AS studentIds`,
    [endDate, JSON.stringify(studentIds)],
  );
  return date;
}

/** Lists the entries that match filter, newest first, without notes, photos or hidden subjects. */
export async function listSuggestibleEntries(connection, filter) {
  const { condition, parameters } = buildEntryFilter(filter);
  const rows = await connection.getAllAsync(
    `SELECT studentId, subjectId, date, hours, isAwayFromHome, createdAt
     FROM entries CROSS JOIN subjects ON subjects.id = entries.subjectId
     WHERE ${condition} AND NOT hidden ORDER BY date DESC, creationOrder DESC`,
    parameters,
  );
  return rows.map((row) => ({ ...row, isAwayFromHome: Boolean(row.isAwayFromHome) }));
}
