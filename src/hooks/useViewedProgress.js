import { skipToken } from '@reduxjs/toolkit/query';

import { useGetYearProgressQuery } from '../store/endpoints/progress';
import { useSchoolYears } from './useSchoolYears';
import { useStudents } from './useStudents';

function selectView({ schoolYear, target, students, all }, studentId) {
  const studentProgress = students.find(({ student }) => student.id === studentId);
  return {
    schoolYear,
    stateRule: target.stateRule,
    student: studentProgress?.student ?? null,
    studentProgresses: studentProgress ? [studentProgress] : students,
    progress: studentProgress ?? all,
    entryFilter: {
      studentIds: studentProgress ? [studentId] : undefined,
      startDate: schoolYear.startDate,
      endDate: schoolYear.endDate,
    },
  };
}

/**
 * Loads the progress that the year pill and the student switcher select. view is null until queries
 * have data. Under All, view.student is null and view.progress combines view.studentProgresses.
 */
export function useViewedProgress() {
  const { query: studentsQuery, selectedStudent } = useStudents();
  const { query: yearsQuery, viewedYear } = useSchoolYears();
  const progressQuery = useGetYearProgressQuery(viewedYear?.id ?? skipToken);
  return {
    queries: [studentsQuery, yearsQuery, progressQuery],
    view: progressQuery.data ? selectView(progressQuery.data, selectedStudent?.id) : null,
  };
}
