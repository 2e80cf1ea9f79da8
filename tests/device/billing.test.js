import { createStoreBilling } from '../../src/device/billing';
import { createStoreModuleFake } from '../support/storeModuleFake';
import { createEmptyContext } from '../support/testContext';

const LIFETIME_ID = 'app.hearthbook.lifetime';
const YEARLY_ID = 'app.hearthbook.yearly';
const NOW = '2027-01-21T15:00:00';
const ONE_YEAR_LATER = new Date('2028-01-21T15:00:00').getTime();
const FREE = { plan: 'free', expiresAt: null };
const LIFETIME = { plan: 'lifetime', expiresAt: null };

async function createFakeFixture() {
  const { billing, clock } = (await createEmptyContext({ now: NOW })).device;
  return { billing, clock, store: billing };
}

async function createStoreFixture(reportsExpiry) {
  const { clock } = (await createEmptyContext({ now: NOW })).device;
  const store = createStoreModuleFake({ clock, reportsExpiry });
  return { billing: createStoreBilling(store, clock), clock, store };
}

describe.each([
  ['the fake', createFakeFixture],
  ['store billing on the App Store', () => createStoreFixture(true)],
  ['store billing on Google Play', () => createStoreFixture(false)],
])('the Billing contract of %s', (_name, createFixture) => {
  let billing, clock, store;
  beforeEach(async () => {
    ({ billing, clock, store } = await createFixture());
  });

  test('lists lifetime and then yearly, with prices', async () => {
    expect(await billing.getProducts()).toEqual([
      { id: LIFETIME_ID, plan: 'lifetime', price: '$39.99' },
      { id: YEARLY_ID, plan: 'yearly', price: '$14.99' },
    ]);
  });

  test('grants nothing before a purchase', async () => {
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test('grants lifetime without an expiry', async () => {
    expect(await billing.purchase(LIFETIME_ID)).toEqual({
      status: 'purchased',
      entitlement: LIFETIME,
    });
  });

  test('grants yearly for one year', async () => {
    await billing.purchase(YEARLY_ID);

    expect(await billing.getEntitlement()).toEqual({ plan: 'yearly', expiresAt: ONE_YEAR_LATER });
  });

  test('grants nothing after a year that was not renewed', async () => {
    await billing.purchase(YEARLY_ID);

    clock.setNow(ONE_YEAR_LATER);

    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test('prefers lifetime when the account owns both', async () => {
    await billing.purchase(LIFETIME_ID);
    await billing.purchase(YEARLY_ID);

    expect(await billing.getEntitlement()).toEqual(LIFETIME);
  });

  test.each(['cancelled', 'pending'])('grants nothing for a %s purchase', async (status) => {
    store.setMode(status);

    expect(await billing.purchase(LIFETIME_ID)).toEqual({ status });
    expect(await billing.getEntitlement()).toEqual(FREE);
  });

  test('notifies a subscriber and grants the plan when a pending purchase is approved', async () => {
    const listener = jest.fn();
    billing.subscribe(listener);
    store.setMode('pending');
    await billing.purchase(LIFETIME_ID);

    store.approvePendingPurchase();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(await billing.getEntitlement()).toEqual(LIFETIME);
  });

  test('restores an earlier purchase', async () => {
    await billing.purchase(LIFETIME_ID);

    expect(await billing.restore()).toEqual({ status: 'restored', entitlement: LIFETIME });
  });

  test('reports that there is nothing to restore', async () => {
    expect(await billing.restore()).toEqual({ status: 'notFound', entitlement: FREE });
  });

  test('reports a cancelled restore without an entitlement', async () => {
    store.setMode('cancelled');

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });

  test.each(['getProducts', 'purchase', 'restore', 'getEntitlement'])(
    '%s rejects when the store is unavailable',
    async (methodName) => {
      store.setMode('unavailable');

      await expect(billing[methodName](LIFETIME_ID)).rejects.toThrow('unavailable');
    },
  );
});

test('store billing rejects a product list that lacks a plan', async () => {
  const { billing, store } = await createStoreFixture(true);
  store.getProducts = async () => [{ id: LIFETIME_ID, price: '$39.99' }];

  await expect(billing.getProducts()).rejects.toThrow(YEARLY_ID);
});

test('store billing rejects a purchase that returns an expired transaction', async () => {
  const { billing, store } = await createStoreFixture(true);
  const purchases = [{ productId: YEARLY_ID, purchasedAt: 1, expiresAt: 2 }];
  store.purchase = async () => ({ status: 'purchased', purchases });

  await expect(billing.purchase(YEARLY_ID)).rejects.toThrow('grants no plan');
});
