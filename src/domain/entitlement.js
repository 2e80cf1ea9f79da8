// An "entitlement" is the store's answer, { plan, expiresAt }. Settings cache it in the columns
// entitlement and entitlementExpiresAt.
export const FREE_ENTRY_LIMIT = 14;

export const FREE_ENTITLEMENT = { plan: 'free', expiresAt: null };

/** Returns the plan in force at timestamp now: 'free', 'lifetime' or 'yearly'. */
export function getCurrentPlan({ entitlement, entitlementExpiresAt }, now) {
  const isExpired = entitlement === 'yearly' && now >= entitlementExpiresAt;
  return isExpired ? 'free' : entitlement;
}

export function countRemainingFreeEntries(lifetimeEntryCount) {
  return Math.max(0, FREE_ENTRY_LIMIT - lifetimeEntryCount);
}
