import { getEntryDateError } from './entries';

function hasSameStudentAndSubject(left, right) {
  return left.studentId === right.studentId && left.subjectId === right.subjectId;
}

function hasSameStudentSubjectAndHours(left, right) {
  return hasSameStudentAndSubject(left, right) && left.hours === right.hours;
}

/**
 * Returns the Set of ids of sourceEntries that existingEntries already cover. Each existing entry
 * covers one source entry of its student and subject, by preference one with the same hours.
 */
export function findAlreadyLoggedIds(sourceEntries, existingEntries) {
  const matchedIds = new Set();
  const unmatchedEntries = [...existingEntries];
  for (const isMatch of [hasSameStudentSubjectAndHours, hasSameStudentAndSubject]) {
    for (const source of sourceEntries.filter(({ id }) => !matchedIds.has(id))) {
      const index = unmatchedEntries.findIndex((existing) => isMatch(source, existing));
      if (index === -1) continue;
      unmatchedEntries.splice(index, 1);
      matchedIds.add(source.id);
    }
  }
  return matchedIds;
}

export function getRepeatDateError({ sourceDate, date }, today) {
  if (date === sourceDate) return 'These lessons are from this date. Choose another one.';
  return getEntryDateError(date, today);
}
