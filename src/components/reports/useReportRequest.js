import { useState } from 'react';

const INITIAL_CHOICES = {
  type: 'attendance',
  studentId: null,
  isAllStudents: false,
  rangesBySchoolYearId: {},
  isPhotosOnly: false,
  subjectIds: [],
};

/** Holds the parent's choices and derives the request for services.reports from them. */
export function useReportRequest({ schoolYear, students, defaultStudent }) {
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const updateChoices = (changes) => setChoices((previous) => ({ ...previous, ...changes }));

  const { type, isAllStudents, isPhotosOnly, subjectIds, rangesBySchoolYearId } = choices;
  const student = students.find(({ id }) => id === choices.studentId) ?? defaultStudent;
  const customRange = rangesBySchoolYearId[schoolYear.id] ?? null;
  return {
    customRange,
    request: {
      type,
      schoolYearId: schoolYear.id,
      studentId: isAllStudents ? null : student.id,
      range: customRange ?? { startDate: schoolYear.startDate, endDate: schoolYear.endDate },
      isPhotosOnly,
      subjectIds,
    },
    // Only the CSV covers all students, so each of these two choices can change the other.
    selectType: (nextType) =>
      updateChoices({ type: nextType, isAllStudents: isAllStudents && nextType === 'csv' }),
    selectStudent: (studentId) =>
      updateChoices(
        studentId ? { studentId, isAllStudents: false } : { type: 'csv', isAllStudents: true },
      ),
    setCustomRange: (range) =>
      updateChoices({ rangesBySchoolYearId: { ...rangesBySchoolYearId, [schoolYear.id]: range } }),
    setPortfolioOptions: updateChoices,
  };
}
