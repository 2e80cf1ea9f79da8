import { groupItems } from './collections';

const MAX_SUGGESTION_COUNT = 8;

/** Entries that were saved together are one lesson for several students. */
function groupIntoLessons(entries) {
  const groups = groupItems(entries, ({ date, subjectId, hours, isAwayFromHome, createdAt }) =>
    [date, subjectId, hours, isAwayFromHome, createdAt].join('/'),
  );
  return Array.from(groups.values(), (group) => {
    const [{ subjectId, hours, isAwayFromHome }] = group;
    const studentIds = [...new Set(group.map((entry) => entry.studentId))].sort();
    const key = [subjectId, hours, isAwayFromHome, ...studentIds].join('/');
    return { key, studentIds, subjectId, hours, isAwayFromHome };
  });
}

/**
 * Ranks combinations of students, subject, hours and location by frequency. entries are newest
 * first, so the more recent combination wins a tie.
 */
export function rankSuggestions(entries) {
  return [...groupItems(groupIntoLessons(entries), (lesson) => lesson.key).values()]
    .sort((left, right) => right.length - left.length)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([lesson]) => lesson);
}
