import { addYears } from 'date-fns/addYears';

import { PRODUCT_IDS } from '../src/config/products';
import { getSettings } from '../src/db/settingsRepository';
import { FREE_ENTITLEMENT } from '../src/domain/entitlement';

export const SLOW_RESPONSE_MS = 4000;

const MODES = ['normal', 'unavailable', 'cancelled', 'slow', 'pending'];

const PRODUCTS = [
  { id: PRODUCT_IDS.lifetime, plan: 'lifetime', price: '$39.99' },
  { id: PRODUCT_IDS.yearly, plan: 'yearly', price: '$14.99' },
];

async function readCachedEntitlement(openDatabase) {
  const settings = await getSettings(await openDatabase());
  return { plan: settings.entitlement, expiresAt: settings.entitlementExpiresAt };
}

/**
 * A store with the Billing interface of src/device/billing.js. Its account starts by owning the plan
 * that the database has cached, so a seeded plan is kept and a purchase survives a reload.
 * setMode, setEntitlement and approvePendingPurchase control it from tests.
 */
export function createBillingFake({ clock, openDatabase }, initialMode = 'normal') {
  const listeners = new Set();
  let mode;
  let ownedEntitlement = null;
  let pendingProduct = null;

  function setMode(nextMode) {
    if (!MODES.includes(nextMode)) {
      throw new RangeError(`Billing mode ${nextMode} is not one of ${MODES.join(', ')}`);
    }
    mode = nextMode;
  }

  async function simulateRequest() {
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    if (mode === 'unavailable') throw new Error('Billing mode is unavailable');
  }

  async function getActiveEntitlement() {
    const { plan, expiresAt } = ownedEntitlement ?? (await readCachedEntitlement(openDatabase));
    ownedEntitlement ??= { plan, expiresAt };
    const isExpired = plan === 'yearly' && clock.getNow() >= expiresAt;
    return isExpired ? FREE_ENTITLEMENT : { plan, expiresAt };
  }

  function grantProduct({ plan }) {
    if (ownedEntitlement?.plan === 'lifetime') return;
    const expiresAt = plan === 'yearly' ? addYears(clock.getNow(), 1).getTime() : null;
    ownedEntitlement = { plan, expiresAt };
  }

  setMode(initialMode);
  return {
    subscriptionsUrl: 'about:blank',

    async getProducts() {
      await simulateRequest();
      return PRODUCTS;
    },

    async purchase(productId) {
      await simulateRequest();
      const product = PRODUCTS.find(({ id }) => id === productId);
      if (!product) throw new RangeError(`No product has id ${productId}`);
      if (mode === 'cancelled') return { status: 'cancelled' };
      if (mode === 'pending') {
        pendingProduct = product;
        return { status: 'pending' };
      }
      grantProduct(product);
      return { status: 'purchased', entitlement: await getActiveEntitlement() };
    },

    async restore() {
      await simulateRequest();
      if (mode === 'cancelled') return { status: 'cancelled' };
      const entitlement = await getActiveEntitlement();
      return { status: entitlement.plan === 'free' ? 'notFound' : 'restored', entitlement };
    },

    async getEntitlement() {
      await simulateRequest();
      return getActiveEntitlement();
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setMode,

    /** Replaces what the account owns without notifying the app, as when it is not running. */
    setEntitlement(entitlement) {
      ownedEntitlement = entitlement;
    },

    approvePendingPurchase() {
      grantProduct(pendingProduct);
      listeners.forEach((listener) => listener());
    },
  };
}
