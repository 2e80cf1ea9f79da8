import { buildEntryFilter } from './entryFilter';

/** Lists one row per student and school day, in date order. Every total derives from these rows. */
export function listDailyTotals(connection, filter) {
  const { condition, parameters } = buildEntryFilter(filter);
  return connection.getAllAsync(
    `SELECT studentId, date, count(*) AS entryCount, total(hours) AS hours,
       total(hours * isCore) AS coreHours,
       total(hours * isCore * (1 - isAwayFromHome)) AS coreHoursAtHome
     FROM entries CROSS JOIN subjects ON subjects.id = entries.subjectId
     WHERE ${condition} GROUP BY date, studentId ORDER BY date, studentId`,
    parameters,
  );
}

/** Lists each subject with entries that match filter, hidden ones included, by descending hours. */
export function listSubjectTotals(connection, filter) {
  const { condition, parameters } = buildEntryFilter(filter);
  // The unary plus keeps SQLite from grouping through the subject index, which spans all years.
  return connection.getAllAsync(
    `SELECT subjectId, name, accentIndex, iconName, hours, entryCount FROM (
       SELECT subjectId, total(hours) AS hours, count(*) AS entryCount
       FROM entries WHERE ${condition} GROUP BY +subjectId
     ) JOIN subjects ON subjects.id = subjectId
     ORDER BY hours DESC, sortOrder`,
    parameters,
  );
}
