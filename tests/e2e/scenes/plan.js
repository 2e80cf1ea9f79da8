import { pressButton } from '../support/preview';

function createPaywallScene(name, { reason = 'plan', settings = {}, ...options } = {}) {
  return {
    name,
    dataset: 'newFamily',
    datasetOverrides: { settings },
    path: `/paywall?reason=${reason}`,
    ...options,
  };
}

const pressAndWaitFor = (buttonName, text) => async (page) => {
  await pressButton(page, buttonName);
  await page.getByText(text).first().waitFor();
};

const LOCK_OPTIONS = {
  dataset: 'newFamily',
  datasetOverrides: { settings: { entitlement: 'lifetime', lockEnabled: true } },
};

export const scenes = [
  createPaywallScene('paywall-limit', { reason: 'limit', settings: { lifetimeEntryCount: 14 } }),
  createPaywallScene('paywall-loading', {
    reason: 'reports',
    isLoading: true,
    configureDevice: (device) => {
      device.billing.getProducts = () => new Promise(() => {});
    },
  }),
  createPaywallScene('paywall-unavailable', { reason: 'lock', billingMode: 'unavailable' }),
  createPaywallScene('paywall-pending', {
    reason: 'import',
    billingMode: 'pending',
    prepare: pressAndWaitFor('Buy lifetime', 'Waiting for approval'),
  }),
  createPaywallScene('paywall-yearly', {
    settings: { entitlement: 'yearly', entitlementExpiresAt: Date.UTC(2027, 8, 1) },
  }),
  createPaywallScene('paywall-lifetime', { settings: { entitlement: 'lifetime' } }),
  {
    name: 'plan-free-settings',
    dataset: 'newFamily',
    path: '/settings',
  },
  { name: 'legal-privacy', dataset: 'newFamily', path: '/privacy' },
  {
    name: 'lock-failed',
    ...LOCK_OPTIONS,
    configureDevice: (device) => {
      device.authentication.authenticate = async () => false;
    },
  },
  { name: 'lock-passcode-removed', ...LOCK_OPTIONS, securityLevel: 'none' },
];
