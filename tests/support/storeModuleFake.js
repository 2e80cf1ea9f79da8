import { addYears } from 'date-fns/addYears';

const PRICES = { 'app.hearthbook.lifetime': '$39.99', 'app.hearthbook.yearly': '$14.99' };

/**
 * Stands in for modules/store-billing, in the form of the App Store (reportsExpiry) or of Google
 * Play. setMode and approvePendingPurchase match those of dev/billingFake.js.
 */
export function createStoreModuleFake({ clock, reportsExpiry }) {
  const listeners = new Set();
  const orders = [];
  let mode = 'normal';

  function assertAvailable() {
    if (mode === 'unavailable') throw new Error('Store module mode is unavailable');
  }

  function serializeOrder({ expiresAt, isPending, ...purchase }) {
    if (!reportsExpiry) return { ...purchase, isPending, isSuspended: false };
    return expiresAt ? { ...purchase, expiresAt } : purchase;
  }

  function listPurchases() {
    return orders
      .filter(({ expiresAt }) => !expiresAt || expiresAt > clock.getNow())
      .filter(({ isPending }) => !(isPending && reportsExpiry))
      .map(serializeOrder);
  }

  return {
    async getProducts(productIds) {
      assertAvailable();
      // The stores promise no order.
      return productIds.map((id) => ({ id, price: PRICES[id] })).reverse();
    },
    async purchase(productId) {
      assertAvailable();
      if (mode === 'cancelled') return { status: 'cancelled' };
      const purchasedAt = clock.getNow();
      const expiresAt = productId.endsWith('yearly') ? addYears(purchasedAt, 1).getTime() : null;
      const order = { productId, purchasedAt, expiresAt, isPending: mode === 'pending' };
      orders.push(order);
      return {
        status: order.isPending ? 'pending' : 'purchased',
        purchases: [serializeOrder(order)],
      };
    },
    async getPurchases() {
      assertAvailable();
      return listPurchases();
    },
    async syncPurchases() {
      assertAvailable();
      return mode !== 'cancelled';
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    approvePendingPurchase() {
      orders.at(-1).isPending = false;
      listeners.forEach((listener) => listener());
    },
  };
}
