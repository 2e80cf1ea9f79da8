/** Empties every table except settings, children before parents. */
export function deleteAllRecords(connection) {
  return connection.execAsync(`
    DELETE FROM photos;
    DELETE FROM entries;
    DELETE FROM absences;
    DELETE FROM enrollments;
    DELETE FROM targets;
    DELETE FROM schoolYears;
    DELETE FROM subjects;
    DELETE FROM students;
  `);
}
