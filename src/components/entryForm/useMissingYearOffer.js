import { formatDate, formatDateRange } from '../../domain/dates';
import { findSchoolYear, proposeSchoolYear } from '../../domain/schoolYears';
import { useSchoolYears } from '../../hooks/useSchoolYears';
import { useCreateSchoolYearMutation } from '../../store/endpoints/schoolYears';
import { useConfirm } from '../ui/ConfirmProvider';
import { useToast } from '../ui/ToastProvider';

/** Returns offerMissingYear(date), which offers to add a school year when none contains date. */
export function useMissingYearOffer() {
  const { schoolYears } = useSchoolYears();
  const [createSchoolYear] = useCreateSchoolYearMutation();
  const confirm = useConfirm();
  const showToast = useToast();

  return async function offerMissingYear(date) {
    if (schoolYears.length === 0 || findSchoolYear(schoolYears, date)) return;
    const proposal = proposeSchoolYear(schoolYears, date);
    const isAccepted = await confirm({
      title: 'Saved outside your school years',
      message:
        `${formatDate(date)} isn’t in a school year, so it doesn’t count toward a target yet. ` +
        `You’ll find it in Log under “No school year”. Add ${formatDateRange(proposal)}?`,
      confirmLabel: `Add ${proposal.label}`,
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return;
    const { error } = await createSchoolYear(proposal);
    if (error) showToast(error.userMessage, 'error');
    else showToast(`${proposal.label} added`);
  };
}
