import { listEffectiveAbsences } from '../db/absenceRepository';
import { listEntries } from '../db/entryListQueries';
import { listStudents } from '../db/studentRepository';
import { toDate } from '../domain/dates';
import { assertValid } from '../domain/errors';
import { findAlreadyLoggedIds, getRepeatDateError } from '../domain/repeat';
import { insertCountedEntries } from './planLimits';

async function buildChecklist(connection, { sourceDate, date, studentId }) {
  const range = { startDate: date, endDate: date };
  const sourceEntries = await listEntries(connection, {
    startDate: sourceDate,
    endDate: sourceDate,
    studentIds: studentId && [studentId],
  });
  const loggedIds = findAlreadyLoggedIds(sourceEntries, await listEntries(connection, range));
  const absences = await listEffectiveAbsences(connection, range);
  const students = (await listStudents(connection)).filter(({ id }) =>
    sourceEntries.some((entry) => entry.studentId === id),
  );
  const archivedStudents = students.filter((student) => student.archived);
  const absentStudents = students.filter(
    ({ id, archived }) => !archived && absences.some((absence) => absence.studentId === id),
  );
  const excludedIds = [...archivedStudents, ...absentStudents].map(({ id }) => id);
  return {
    entries: sourceEntries
      .filter((entry) => !excludedIds.includes(entry.studentId))
      .map((entry) => ({ ...entry, isAlreadyLogged: loggedIds.has(entry.id) })),
    archivedStudents,
    absentStudents,
  };
}

export function createRepeatService({ database, device }) {
  return {
    /**
     * Returns { entries, archivedStudents, absentStudents }: the entries of sourceDate that can be
     * copied to date, and the students whose entries cannot. Without studentId it covers everyone.
     */
    getChecklist: (options) => database.read((connection) => buildChecklist(connection, options)),

    /** Copies the checklist's entries with these ids, all or none. Returns { entryCount }. */
    copyEntries: ({ sourceDate, date, entryIds }) =>
      database.transact(async (connection) => {
        const now = device.clock.getNow();
        const { entries } = await buildChecklist(connection, { sourceDate, date });
        const sourceEntries = entries.filter(({ id }) => entryIds.includes(id));
        assertValid({
          date: getRepeatDateError({ sourceDate, date }, toDate(now)),
          entryIds: sourceEntries.length === 0 ? 'Choose at least one lesson.' : null,
        });
        const copies = sourceEntries.map(({ studentId, subjectId, hours, isAwayFromHome }) => ({
          id: device.createId(),
          studentId,
          subjectId,
          date,
          hours,
          notes: '',
          isAwayFromHome,
          createdAt: now,
          updatedAt: now,
        }));
        await insertCountedEntries(connection, copies, now);
        return { entryCount: copies.length };
      }),
  };
}
