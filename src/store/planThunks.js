import { logError } from '../domain/errors';
import { planChanged } from './entitlementSlice';
import { runService } from './serviceThunk';

export function refreshPlan() {
  return async (dispatch, _getState, services) => {
    try {
      dispatch(planChanged(await services.plan.refresh()));
    } catch (error) {
      logError('Refreshing the plan', error);
    }
  };
}

function changePlan(call) {
  return async (dispatch) => {
    const result = await dispatch(runService(call));
    if (result.data) dispatch(planChanged(result.data.plan));
    return result;
  };
}

export function purchaseProduct(productId) {
  return changePlan((services) => services.plan.purchase(productId));
}

export function restorePurchases() {
  return changePlan((services) => services.plan.restore());
}
