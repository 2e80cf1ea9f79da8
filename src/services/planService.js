import { getSettings, updateSettings } from '../db/settingsRepository';
import { getCurrentPlan } from '../domain/entitlement';
import { AppError } from '../domain/errors';

const RENEWAL_CHECK_TIMEOUT_MS = 3000;

/** Returns the result of request(), and converts any failure to STORE_UNAVAILABLE. */
async function callStore(request) {
  try {
    return await request();
  } catch (cause) {
    throw new AppError('STORE_UNAVAILABLE', `Store request failed: ${cause.message}`, {
      userMessage: 'Store unavailable, try later',
      cause,
    });
  }
}

/** Resolves when promise does, or after timeoutMs. */
function waitWithTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}

export function createPlanService({ database, device }) {
  let purchaseCount = 0;

  async function getCachedPlan() {
    return getCurrentPlan(await database.read(getSettings), device.clock.getNow());
  }

  async function cacheEntitlement({ plan, expiresAt }) {
    const cached = await database.read(getSettings);
    if (cached.entitlement === plan && cached.entitlementExpiresAt === expiresAt) return;
    await database.transact((connection) =>
      updateSettings(connection, { entitlement: plan, entitlementExpiresAt: expiresAt }),
    );
  }

  /** Caches the store's entitlement and returns the plan. An unreachable store changes nothing. */
  async function refresh() {
    const initialPurchaseCount = purchaseCount;
    const entitlement = await device.billing.getEntitlement().catch(() => null);
    // An answer that was requested before a purchase completed may not include that purchase.
    if (entitlement && purchaseCount === initialPurchaseCount) await cacheEntitlement(entitlement);
    return getCachedPlan();
  }

  async function completeRequest(request) {
    const { status, entitlement } = await callStore(request);
    if (entitlement) {
      purchaseCount += 1;
      await cacheEntitlement(entitlement);
    }
    return { status, plan: await getCachedPlan() };
  }

  return {
    refresh,

    /** Returns the cached plan. After its expiry, it first asks the store whether it was renewed. */
    async getCurrent() {
      const settings = await database.read(getSettings);
      const plan = getCurrentPlan(settings, device.clock.getNow());
      if (plan === settings.entitlement) return plan;
      await waitWithTimeout(refresh(), RENEWAL_CHECK_TIMEOUT_MS);
      return getCachedPlan();
    },

    listProducts: () => callStore(() => device.billing.getProducts()),

    /** Returns { status, plan }; status is 'purchased', 'pending' or 'cancelled'. */
    purchase: (productId) => completeRequest(() => device.billing.purchase(productId)),

    /** Returns { status, plan }; status is 'restored', 'notFound' or 'cancelled'. */
    restore: () => completeRequest(() => device.billing.restore()),
  };
}
