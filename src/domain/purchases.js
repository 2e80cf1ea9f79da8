// A "purchase" is a verified fact from the store: { productId, purchasedAt }, and
// - from the App Store, for a subscription: expiresAt, and gracePeriodExpiresAt while payment is retried;
// - from Google Play: isPending and isSuspended.
import { addYears } from 'date-fns/addYears';

import { PRODUCT_IDS } from '../config/products';
import { FREE_ENTITLEMENT } from './entitlement';

function getNextAnniversary(timestamp, now) {
  let yearCount = 1;
  while (addYears(timestamp, yearCount).getTime() <= now) yearCount += 1;
  return addYears(timestamp, yearCount).getTime();
}

function getExpiry({ purchasedAt, expiresAt, gracePeriodExpiresAt = 0 }, now) {
  // Google Play reports no expiry and does not move purchasedAt on renewal. The result is then an
  // estimate, so no screen displays an expiry.
  if (expiresAt === undefined) return getNextAnniversary(purchasedAt, now);
  return Math.max(expiresAt, gracePeriodExpiresAt);
}

/** Returns the entitlement that purchases grant at timestamp now. Lifetime takes precedence. */
export function toEntitlement(purchases, now) {
  const paidPurchases = purchases.filter(
    ({ isPending, isSuspended }) => !isPending && !isSuspended,
  );
  if (paidPurchases.some(({ productId }) => productId === PRODUCT_IDS.lifetime)) {
    return { plan: 'lifetime', expiresAt: null };
  }
  const expiries = paidPurchases
    .filter(({ productId }) => productId === PRODUCT_IDS.yearly)
    .map((purchase) => getExpiry(purchase, now));
  const expiresAt = Math.max(now, ...expiries);
  return expiresAt > now ? { plan: 'yearly', expiresAt } : FREE_ENTITLEMENT;
}
