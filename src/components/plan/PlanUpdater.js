import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useDevice } from '../../hooks/useDevice';
import { refreshPlan } from '../../store/planThunks';

/** Asks the store for the plan at launch, on every resume and when the store reports a change. */
export function PlanUpdater() {
  const { appState, billing } = useDevice();
  const dispatch = useDispatch();

  useEffect(() => {
    const updatePlan = () => dispatch(refreshPlan());
    updatePlan();
    const unsubscribeFromBilling = billing.subscribe(updatePlan);
    const unsubscribeFromAppState = appState.subscribe((state) => {
      if (state === 'active') updatePlan();
    });
    return () => {
      unsubscribeFromBilling();
      unsubscribeFromAppState();
    };
  }, [appState, billing, dispatch]);

  return null;
}
