export const FREE_ENTRY_LIMIT = 14;

/** Returns the plan in force at timestamp now: 'free', 'lifetime' or 'yearly'. */
export function getCurrentPlan({ entitlement, entitlementExpiresAt }, now) {
  const isExpired = entitlement === 'yearly' && now >= entitlementExpiresAt;
  return isExpired ? 'free' : entitlement;
}

export function countRemainingFreeEntries(lifetimeEntryCount) {
  return Math.max(0, FREE_ENTRY_LIMIT - lifetimeEntryCount);
}
