import { PRODUCT_IDS } from '../config/products';
import { toEntitlement } from '../domain/purchases';

/**
 * Returns the Billing interface on storeModule, the native module in modules/store-billing. Every
 * request rejects when the store cannot answer it. storeModule provides:
 * - getProducts(productIds): [{ id, price }], without the ids that the store does not know
 * - purchase(productId): { status, purchases }
 * - getPurchases(): the purchases that the account owns (see domain/purchases.js)
 * - syncPurchases(): false when the parent cancels the store's sign-in
 */
export function createStoreBilling(storeModule, clock) {
  async function getEntitlement() {
    return toEntitlement(await storeModule.getPurchases(), clock.getNow());
  }

  return {
    /** The store's page for canceling a subscription. */
    subscriptionsUrl: storeModule.subscriptionsUrl,

    /** Returns [{ id, plan, price }], lifetime first; price is text in the account's currency. */
    async getProducts() {
      const products = await storeModule.getProducts(Object.values(PRODUCT_IDS));
      return Object.entries(PRODUCT_IDS).map(([plan, id]) => {
        const price = products.find((product) => product.id === id)?.price;
        if (!price) throw new Error(`The store returned no price for productId ${id}`);
        return { id, plan, price };
      });
    },

    /** Returns { status: 'purchased', entitlement }, or only the status 'pending' or 'cancelled'. */
    async purchase(productId) {
      const { status, purchases } = await storeModule.purchase(productId);
      if (status !== 'purchased') return { status };
      const entitlement = toEntitlement(purchases, clock.getNow());
      // The App Store can answer with an expired transaction that was never finished.
      if (entitlement.plan === 'free') throw new Error(`Purchase of ${productId} grants no plan`);
      return { status, entitlement };
    },

    /** Returns { status: 'restored' or 'notFound', entitlement }, or only the status 'cancelled'. */
    async restore() {
      if (!(await storeModule.syncPurchases())) return { status: 'cancelled' };
      const entitlement = await getEntitlement();
      return { status: entitlement.plan === 'free' ? 'notFound' : 'restored', entitlement };
    },

    /** Returns { plan, expiresAt }; expiresAt is a timestamp for 'yearly' and otherwise null. */
    getEntitlement,

    /** Calls listener on a renewal, refund or approval; returns the unsubscribe function. */
    subscribe(listener) {
      const subscription = storeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
