import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { listRangesOutsideSchoolYears } from '../../domain/entryLog';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useStudents } from '../../hooks/useStudents';
import { useHasEntriesOutsideSchoolYearsQuery } from '../../store/endpoints/entryLog';
import { useListSubjectsQuery } from '../../store/endpoints/subjects';
import { schoolYearSelected } from '../../store/selectionSlice';

/** schoolYear is the year that every tab views, or null for the lessons in no school year. */
function useSchoolYearFilter() {
  const dispatch = useDispatch();
  const { query, schoolYears, activeYear, viewedYear } = useSchoolYears();
  const { data: hasEntriesOutsideYears = false } = useHasEntriesOutsideSchoolYearsQuery();
  const [isOutsideYears, setIsOutsideYears] = useState(false);
  if (isOutsideYears && !hasEntriesOutsideYears) setIsOutsideYears(false);

  function selectSchoolYear(id) {
    setIsOutsideYears(id === null);
    if (id !== null) dispatch(schoolYearSelected(id === activeYear.id ? null : id));
  }

  const schoolYear = isOutsideYears ? null : viewedYear;
  return { query, schoolYears, schoolYear, hasEntriesOutsideYears, selectSchoolYear };
}

/**
 * Holds Log's filters. student and subject are null for all; searchText is null while the search
 * field is closed. entryFilter is the argument of the page query, and null until the years load.
 */
export function useLogFilters() {
  const { query: yearsQuery, ...yearFilter } = useSchoolYearFilter();
  const { query: studentsQuery, students } = useStudents();
  const subjectsQuery = useListSubjectsQuery();
  const [studentId, selectStudent] = useState(null);
  const [subjectId, selectSubject] = useState(null);
  const [searchText, setSearchText] = useState(null);

  const { schoolYears, schoolYear } = yearFilter;
  const subjects = subjectsQuery.data ?? [];
  const student = students.find(({ id }) => id === studentId) ?? null;
  const subject = subjects.find(({ id }) => id === subjectId) ?? null;
  const entryFilter = {
    ranges: schoolYear
      ? [{ startDate: schoolYear.startDate, endDate: schoolYear.endDate }]
      : listRangesOutsideSchoolYears(schoolYears),
    studentIds: student && [student.id],
    subjectIds: subject && [subject.id],
    searchText: searchText?.trim() ?? '',
  };

  function clearFilters() {
    selectStudent(null);
    selectSubject(null);
    setSearchText(null);
  }

  return {
    ...yearFilter,
    queries: [yearsQuery, studentsQuery, subjectsQuery],
    entryFilter: yearsQuery.data ? entryFilter : null,
    students,
    student,
    selectStudent,
    subjects,
    subject,
    selectSubject,
    searchText,
    setSearchText,
    clearFilters,
  };
}
