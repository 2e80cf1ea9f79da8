import { groupItems } from '../domain/collections';
import { buildEntryFilter } from './entryFilter';
import { listPhotosOfEntries } from './photoRepository';

const ORDER_CLAUSES = {
  oldestFirst: 'entries.date, creationOrder',
  newestFirst: 'entries.date DESC, creationOrder DESC',
  newestDateFirst: 'entries.date DESC, creationOrder',
};

function toEntry(row, photos) {
  const { studentName, studentAccentIndex, subjectName, subjectAccentIndex, iconName, ...entry } =
    row;
  return {
    ...entry,
    isAwayFromHome: Boolean(entry.isAwayFromHome),
    student: { name: studentName, accentIndex: studentAccentIndex },
    subject: { name: subjectName, accentIndex: subjectAccentIndex, iconName },
    photos,
  };
}

/**
 * Lists the entries that match filter (see buildEntryFilter), each with its student, subject and
 * photos. order is a key of ORDER_CLAUSES.
 */
export async function listEntries(
  connection,
  filter,
  { order = 'oldestFirst', limit = -1, offset = 0 } = {},
) {
  const { condition, parameters } = buildEntryFilter(filter);
  // CROSS JOIN keeps entries as the outer loop, so its date index supplies the order.
  const rows = await connection.getAllAsync(
    `SELECT entries.*, students.name AS studentName, students.accentIndex AS studentAccentIndex,
       subjects.name AS subjectName, subjects.accentIndex AS subjectAccentIndex, subjects.iconName
     FROM entries
     CROSS JOIN students ON students.id = entries.studentId
     CROSS JOIN subjects ON subjects.id = entries.subjectId
     WHERE ${condition} ORDER BY ${ORDER_CLAUSES[order]} LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
  const photos = await listPhotosOfEntries(
    connection,
    rows.map((row) => row.id),
  );
  const photosByEntryId = groupItems(photos, (photo) => photo.entryId);
  return rows.map((row) => toEntry(row, photosByEntryId.get(row.id) ?? []));
}

export async function findEntry(connection, id) {
  const [entry = null] = await listEntries(connection, { id });
  return entry;
}

/** Returns { entryCount, photoCount } for the entries that match filter. */
export function countEntries(connection, filter) {
  const { condition, parameters } = buildEntryFilter(filter);
  return connection.getFirstAsync(
    `SELECT count(DISTINCT creationOrder) AS entryCount, count(photos.entryId) AS photoCount
     FROM entries LEFT JOIN photos ON photos.entryId = entries.id WHERE ${condition}`,
    parameters,
  );
}
