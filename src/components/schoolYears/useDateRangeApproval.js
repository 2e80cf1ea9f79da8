import { getSchoolYearErrors } from '../../domain/schoolYears';
import { formatCount } from '../../domain/text';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useLazyCountExcludedEntriesQuery } from '../../store/endpoints/schoolYears';
import { useConfirm } from '../ui/ConfirmProvider';

/**
 * Returns approveDateRange(), which resolves to true when the form's dates are valid and the parent
 * accepts any lessons leaving schoolYear. schoolYear is undefined for a new year.
 */
export function useDateRangeApproval(form, schoolYear) {
  const { schoolYears } = useSchoolYears();
  const [countExcludedEntries] = useLazyCountExcludedEntriesQuery();
  const confirm = useConfirm();

  return async function approveDateRange() {
    const { startDate, endDate } = form.values;
    const range = { id: schoolYear?.id, startDate, endDate };
    if (!form.validate(getSchoolYearErrors(range, schoolYears))) return false;
    if (!schoolYear) return true;

    const { data: entryCount, error } = await countExcludedEntries(range);
    if (error) {
      form.showError(error);
      return false;
    }
    if (entryCount === 0) return true;
    return confirm({
      title: `${formatCount(entryCount, 'lesson')} would leave ${schoolYear.label}`,
      message:
        'Lessons outside the new dates stop counting toward this year’s totals and reports. ' +
        'They stay in Log under “No school year”.',
      confirmLabel: 'Change dates',
      cancelLabel: 'Keep editing',
    });
  };
}
