import { useSelector } from 'react-redux';

import { countRemainingFreeEntries } from '../domain/entitlement';
import { useGetSettingsQuery } from '../store/endpoints/settings';
import { selectPlan } from '../store/entitlementSlice';

/** remainingEntryCount is null on a paid plan, and until the settings have loaded. */
export function usePlan() {
  const plan = useSelector(selectPlan);
  const { data: settings } = useGetSettingsQuery();
  const isPaid = plan !== 'free';
  const remainingEntryCount =
    isPaid || !settings ? null : countRemainingFreeEntries(settings.lifetimeEntryCount);
  return { plan, isPaid, remainingEntryCount };
}
