import { toEntitlement } from '../../src/domain/purchases';

const toTimestamp = (date) => new Date(`${date}T12:00:00`).getTime();
const NOW = toTimestamp('2027-01-21');
const YEARLY = { productId: 'app.hearthbook.yearly', purchasedAt: toTimestamp('2024-09-01') };

test('estimates a renewed Google Play subscription to last until its next anniversary', () => {
  expect(toEntitlement([YEARLY], NOW)).toEqual({
    plan: 'yearly',
    expiresAt: toTimestamp('2027-09-01'),
  });
});

test('extends an App Store subscription through its grace period', () => {
  const gracePeriodExpiresAt = toTimestamp('2027-02-01');
  const purchase = { ...YEARLY, expiresAt: toTimestamp('2027-01-16'), gracePeriodExpiresAt };

  expect(toEntitlement([purchase], NOW)).toEqual({
    plan: 'yearly',
    expiresAt: gracePeriodExpiresAt,
  });
});

test.each([
  ['an expired subscription', { ...YEARLY, expiresAt: toTimestamp('2027-01-20') }],
  ['a suspended subscription', { ...YEARLY, isSuspended: true }],
  ['a pending purchase', { productId: 'app.hearthbook.lifetime', isPending: true }],
  ['an unknown product', { productId: 'app.hearthbook.other', purchasedAt: NOW }],
])('grants nothing for %s', (_description, purchase) => {
  expect(toEntitlement([purchase], NOW).plan).toBe('free');
});
