import { router } from 'expo-router';

/** Goes back, or to Home from a screen that a link opened directly. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** reason is 'limit', 'reports', 'lock' or 'plan', and selects the Paywall's explanation. */
export function openPaywall(reason) {
  router.navigate({ pathname: '/paywall', params: { reason } });
}
