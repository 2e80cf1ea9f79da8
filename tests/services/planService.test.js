import { createFreeContext, createYearlyContext, YEAR_END } from '../support/plans';
import { createTestContext } from '../support/testContext';

const DAY_MS = 86_400_000;
const FREE = { plan: 'free', expiresAt: null };

test('an unreachable store keeps a cached lifetime plan', async () => {
  const { device, services } = await createTestContext();
  device.billing.setEntitlement(FREE);
  device.billing.setMode('unavailable');

  expect(await services.plan.refresh()).toBe('lifetime');
});

test('an unreachable store keeps a cached year until its expiry', async () => {
  const { device, services } = await createYearlyContext();
  device.billing.setMode('unavailable');

  device.clock.setNow(YEAR_END - 1);
  expect(await services.plan.refresh()).toBe('yearly');
  device.clock.setNow(YEAR_END);
  expect(await services.plan.refresh()).toBe('free');
});

test('an answer without purchases revokes the cached plan', async () => {
  const { device, services } = await createTestContext();
  device.billing.setEntitlement(FREE);

  await services.plan.refresh();

  expect(await services.settings.get()).toMatchObject({ entitlement: 'free' });
});

test('getCurrent finds a renewal before it acts on a passed expiry', async () => {
  const { device, services } = await createYearlyContext();
  device.billing.setEntitlement({ plan: 'yearly', expiresAt: YEAR_END + 365 * DAY_MS });
  device.clock.setNow(YEAR_END + DAY_MS);

  expect(await services.plan.getCurrent()).toBe('yearly');
});

test('getCurrent does not wait for the store before the expiry', async () => {
  const { device, services } = await createYearlyContext();
  const getEntitlement = jest.spyOn(device.billing, 'getEntitlement');

  await services.plan.getCurrent();

  expect(getEntitlement).not.toHaveBeenCalled();
});

test('getCurrent times out on a store that never answers', async () => {
  const { device, services } = await createYearlyContext();
  device.billing.getEntitlement = () => new Promise(() => {});
  device.clock.setNow(YEAR_END);

  expect(await services.plan.getCurrent()).toBe('free');
});

test('an answer requested before a purchase does not undo that purchase', async () => {
  const { device, services } = await createFreeContext();
  let resolveEntitlement;
  device.billing.getEntitlement = () => new Promise((resolve) => (resolveEntitlement = resolve));
  const refreshPromise = services.plan.refresh();
  await services.plan.purchase('app.hearthbook.lifetime');

  resolveEntitlement(FREE);

  expect(await refreshPromise).toBe('lifetime');
});

test('Delete all data keeps the count and the purchase', async () => {
  const { device, services } = await createFreeContext({ settings: { lifetimeEntryCount: 14 } });
  await services.plan.purchase('app.hearthbook.lifetime');
  device.billing.setMode('unavailable');

  await services.storage.deleteAllData();

  expect(await services.settings.get()).toMatchObject({
    entitlement: 'lifetime',
    lifetimeEntryCount: 14,
  });
});
