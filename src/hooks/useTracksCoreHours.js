import { findSchoolYear } from '../domain/schoolYears';
import { tracksCoreHours } from '../domain/targets';
import { useGetTargetQuery } from '../store/endpoints/targets';
import { useSchoolYears } from './useSchoolYears';

/** Tells whether the target of date's school year, or else the active one's, has core hours. */
export function useTracksCoreHours(date) {
  const { schoolYears, activeYear } = useSchoolYears();
  const schoolYear = findSchoolYear(schoolYears, date) ?? activeYear;
  const { data: target } = useGetTargetQuery(schoolYear?.id, { skip: !schoolYear });
  return tracksCoreHours(target);
}
