import { deleteAbsences, listEffectiveAbsences, saveAbsences } from '../db/absenceRepository';
import { listDailyTotals } from '../db/entryTotalsQueries';
import { getAbsenceErrors, getAbsenceRangeErrors } from '../domain/absences';
import { listDates } from '../domain/dates';
import { assertValid } from '../domain/errors';

/**
 * Leaves out the students who are off on date, as a shared lesson would make it their school day.
 * When all of them are off, none is left out.
 */
export async function excludeAbsentStudents(connection, students, date) {
  const absences = await listEffectiveAbsences(connection, { startDate: date, endDate: date });
  const absentIds = absences.map(({ studentId }) => studentId);
  const presentStudents = students.filter(({ id }) => !absentIds.includes(id));
  return presentStudents.length > 0 ? presentStudents : students;
}

export function createAbsenceService({ database }) {
  return {
    list: (range) => database.read((connection) => listEffectiveAbsences(connection, range)),

    /**
     * Marks every date from startDate to endDate for each of studentIds. Returns { schoolDayCount },
     * the number of those dates on which a lesson takes precedence for at least one student.
     */
    async mark({ reason, ...range }) {
      assertValid(getAbsenceErrors({ reason, ...range }));
      const absences = listDates(range.startDate, range.endDate).flatMap((date) =>
        range.studentIds.map((studentId) => ({ date, studentId, reason })),
      );
      return database.transact(async (connection) => {
        await saveAbsences(connection, absences);
        const dailyTotals = await listDailyTotals(connection, range);
        return { schoolDayCount: new Set(dailyTotals.map(({ date }) => date)).size };
      });
    },

    /** Removes the marks of studentIds from startDate to endDate. */
    async remove(range) {
      assertValid(getAbsenceRangeErrors(range));
      await database.transact((connection) => deleteAbsences(connection, range));
    },
  };
}
