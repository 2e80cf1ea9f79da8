// The reference keeps the same records as the app in plain arrays, and shares no code with it.
// Its records are { students, entries, yearCount }; an entry's photos are their contents as base64.
export const FIRST_YEAR = 2026;

/** Returns the totals of each student with entries in the school year that starts in startYear. */
export function calculateExpectedTotals({ students, entries }, startYear) {
  const isInYear = ({ date }) => date >= `${startYear}-07-01` && date <= `${startYear + 1}-06-30`;
  return students
    .map(({ id }) => {
      const ownEntries = entries.filter((entry) => entry.studentId === id && isInYear(entry));
      return {
        studentId: id,
        dayCount: new Set(ownEntries.map(({ date }) => date)).size,
        hours: ownEntries.reduce((total, { hours }) => total + hours, 0),
      };
    })
    .filter(({ dayCount }) => dayCount > 0);
}

export function hasOtherActiveStudent({ students }, id) {
  return students.some((student) => student.id !== id && !student.archived);
}

export function addEntries(records, newEntries) {
  return { ...records, entries: [...records.entries, ...newEntries] };
}

export function changeEntry(records, id, changes) {
  const entries = records.entries.map((each) => (each.id === id ? { ...each, ...changes } : each));
  return { ...records, entries };
}

export function removeEntry(records, id) {
  return { ...records, entries: records.entries.filter((entry) => entry.id !== id) };
}

export function setArchived(records, id, archived) {
  const students = records.students.map((each) => (each.id === id ? { id, archived } : each));
  return { ...records, students };
}

export function removeStudent(records, id) {
  return {
    ...records,
    students: records.students.filter((student) => student.id !== id),
    entries: records.entries.filter((entry) => entry.studentId !== id),
  };
}

export function addSchoolYear(records) {
  return { ...records, yearCount: records.yearCount + 1 };
}

/** Lists each state in which one of the photos in photoContents is left out of one entry. */
export function listStatesWithoutOnePhoto(records, photoContents) {
  return records.entries.flatMap(({ id, photos }) =>
    photos
      .filter((photo) => photoContents.includes(photo))
      .map((photo) =>
        changeEntry(records, id, { photos: photos.filter((each) => each !== photo) }),
      ),
  );
}
