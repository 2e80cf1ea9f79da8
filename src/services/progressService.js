import { listEnrollments } from '../db/enrollmentRepository';
import { listDailyTotals, listSubjectTotals } from '../db/entryTotalsQueries';
import { listStudents } from '../db/studentRepository';
import { findTarget } from '../db/targetRepository';
import { groupItems } from '../domain/collections';
import { calculateTotals, combineProgress, isTargetReached } from '../domain/progress';
import { EMPTY_ENROLLMENT, resolveRequirement } from '../domain/targets';
import { requireSchoolYear } from './schoolYearService';

/**
 * Loads every student's progress in a school year, up to endDate when given. Home, Calendar and
 * the reports all read their totals here.
 */
export async function loadProgress(connection, { schoolYearId, endDate }) {
  const schoolYear = await requireSchoolYear(connection, schoolYearId);
  const target = await findTarget(connection, schoolYearId);
  const students = await listStudents(connection);
  const enrollments = await listEnrollments(connection, schoolYearId);
  const range = { startDate: schoolYear.startDate, endDate: endDate ?? schoolYear.endDate };
  const rows = await listDailyTotals(connection, range);
  const rowsByStudentId = groupItems(rows, (row) => row.studentId);

  const studentProgresses = students.map((student) => {
    const enrollment =
      enrollments.find(({ studentId }) => studentId === student.id) ?? EMPTY_ENROLLMENT;
    const requirement = resolveRequirement(target, enrollment);
    const dailyTotals = rowsByStudentId.get(student.id) ?? [];
    const totals = calculateTotals(dailyTotals, requirement);
    const isReached = isTargetReached(totals, requirement);
    return { student, grade: enrollment.grade, requirement, dailyTotals, totals, isReached };
  });
  return { schoolYear, target, students: studentProgresses };
}

export function createProgressService({ database }) {
  return {
    /** Returns each student's progress and `all`. An archived student counts only with lessons. */
    async getYearProgress(schoolYearId) {
      const progress = await database.read((connection) =>
        loadProgress(connection, { schoolYearId }),
      );
      const students = progress.students.filter(
        ({ student, totals }) => !student.archived || totals.entryCount > 0,
      );
      return { ...progress, students, all: combineProgress(students) };
    },

    listSubjectTotals: (filter) =>
      database.read((connection) => listSubjectTotals(connection, filter)),
  };
}
