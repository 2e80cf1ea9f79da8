import { useSelector } from 'react-redux';

import { findActiveSchoolYear } from '../domain/schoolYears';
import { useListSchoolYearsQuery } from '../store/endpoints/schoolYears';
import { selectSchoolYearId } from '../store/selectionSlice';

const NO_SCHOOL_YEARS = [];

/** viewedYear is the one chosen in the year pill, or else activeYear; both are null while loading. */
export function useSchoolYears() {
  const query = useListSchoolYearsQuery();
  const selectedId = useSelector(selectSchoolYearId);
  const schoolYears = query.data ?? NO_SCHOOL_YEARS;
  const activeYear = findActiveSchoolYear(schoolYears);
  const viewedYear = schoolYears.find(({ id }) => id === selectedId) ?? activeYear;
  return { query, schoolYears, activeYear, viewedYear };
}
