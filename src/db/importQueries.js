/** Lists the five CSV columns of every entry from startDate to endDate, both included. */
export function listComparableEntries(connection, { startDate, endDate }) {
  return connection.getAllAsync(
    `SELECT date, students.name AS student, subjects.name AS subject, hours, notes FROM entries
     JOIN students ON students.id = studentId
     JOIN subjects ON subjects.id = subjectId
     WHERE date BETWEEN ? AND ?`,
    [startDate, endDate],
  );
}
