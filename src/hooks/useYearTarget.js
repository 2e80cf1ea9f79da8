import { EMPTY_ENROLLMENT } from '../domain/targets';
import { useGetTargetQuery, useListEnrollmentsQuery } from '../store/endpoints/targets';
import { useSchoolYears } from './useSchoolYears';

/** Loads the target and the enrollments of schoolYearId, which defaults to the active year. */
export function useYearTarget(schoolYearId) {
  const { query, schoolYears, activeYear } = useSchoolYears();
  const schoolYear = schoolYears.find(({ id }) => id === schoolYearId) ?? activeYear;
  const targetQuery = useGetTargetQuery(schoolYear?.id, { skip: !schoolYear });
  const enrollmentsQuery = useListEnrollmentsQuery(schoolYear?.id, { skip: !schoolYear });
  return {
    queries: [query, targetQuery, enrollmentsQuery],
    schoolYear,
    target: targetQuery.data,
    getEnrollment: (id) =>
      enrollmentsQuery.data.find(({ studentId }) => studentId === id) ?? EMPTY_ENROLLMENT,
  };
}
