import { createTestContext } from './testContext';

export const YEAR_END = new Date('2027-02-01T12:00:00').getTime();

export function createFreeContext({ settings, ...options } = {}) {
  return createTestContext({ settings: { entitlement: 'free', ...settings }, ...options });
}

/** Returns a family whose yearly plan lasts until YEAR_END, eleven days after TODAY. */
export function createYearlyContext(settings) {
  return createTestContext({
    settings: { entitlement: 'yearly', entitlementExpiresAt: YEAR_END, ...settings },
  });
}
