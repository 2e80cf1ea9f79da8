import { listStudents } from '../db/studentRepository';
import { listSubjects } from '../db/subjectRepository';
import { findLatestEntryDate, listSuggestibleEntries } from '../db/suggestionQueries';
import { addDaysToDate } from '../domain/dates';
import { rankSuggestions } from '../domain/suggestions';
import { excludeAbsentStudents } from './absenceService';

/** The window ends at the latest lesson rather than today, so suggestions outlast a long break. */
const WINDOW_DAY_COUNT = 21;

async function listSuggestedLessons(connection, students, endDate) {
  const subjects = await listSubjects(connection);
  const entries = await listSuggestibleEntries(connection, {
    studentIds: students.map(({ id }) => id),
    startDate: addDaysToDate(endDate, 1 - WINDOW_DAY_COUNT),
    endDate,
  });
  return rankSuggestions(entries).map(({ studentIds, subjectId, ...lesson }) => ({
    ...lesson,
    students: students.filter(({ id }) => studentIds.includes(id)),
    subject: subjects.find(({ id }) => id === subjectId),
  }));
}

export function createSuggestionService({ database }) {
  return {
    /**
     * Returns { lessons, lastSchoolDate, hasEntries } for one student, or for every active student
     * when studentId is null. lastSchoolDate is the latest school day before today, or null.
     */
    get: ({ studentId, today }) =>
      database.read(async (connection) => {
        const students = (await listStudents(connection)).filter(
          ({ id, archived }) => !archived && (studentId === null || id === studentId),
        );
        const studentIds = students.map(({ id }) => id);
        const findLatestDate = (endDate) =>
          findLatestEntryDate(connection, { studentIds, endDate });
        const latestDate = await findLatestDate(today);
        if (latestDate === null) return { lessons: [], lastSchoolDate: null, hasEntries: false };
        const presentStudents = await excludeAbsentStudents(connection, students, today);
        return {
          lessons: await listSuggestedLessons(connection, presentStudents, latestDate),
          lastSchoolDate: await findLatestDate(addDaysToDate(today, -1)),
          hasEntries: true,
        };
      }),
  };
}
