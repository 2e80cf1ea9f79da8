import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useDevice } from '../../hooks/useDevice';
import { usePlan } from '../../hooks/usePlan';
import { useSubmit } from '../../hooks/useSubmit';
import { purchaseProduct, restorePurchases } from '../../store/planThunks';
import { goBack } from '../ui/navigation';
import { useToast } from '../ui/ToastProvider';

const SUCCESS_MESSAGES = {
  purchased: 'Thank you. The full version is ready.',
  restored: 'Your purchase is restored.',
};

/**
 * Buys and restores, and leaves the Paywall on success. status is that of the latest request, or
 * 'purchasing' or 'restoring' while it runs, or 'failed' with errorMessage.
 */
export function useCheckout() {
  const dispatch = useDispatch();
  const { haptics } = useDevice();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { plan } = usePlan();
  const [request, setRequest] = useState({ status: 'idle' });

  const [sendRequest, isBusy] = useSubmit(async (thunk, runningStatus, requestedPlan) => {
    setRequest({ status: runningStatus });
    const { data, error } = await dispatch(thunk);
    setRequest({
      status: data?.status ?? 'failed',
      errorMessage: error?.userMessage,
      requestedPlan,
    });
  });

  const isApproved = request.status === 'pending' && request.requestedPlan === plan;
  const status = isApproved ? 'purchased' : request.status;
  const successMessage = SUCCESS_MESSAGES[status];

  useEffect(() => {
    if (!successMessage || !isFocused) return;
    haptics.notifySuccess();
    showToast(successMessage);
    goBack();
  }, [successMessage, isFocused, haptics, showToast]);

  return {
    status,
    errorMessage: request.errorMessage,
    isBusy,
    purchase: (product) => sendRequest(purchaseProduct(product.id), 'purchasing', product.plan),
    restore: () => sendRequest(restorePurchases(), 'restoring'),
  };
}
