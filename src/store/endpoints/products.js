import { api } from '../api';

export const { useListProductsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listProducts: build.query({
      query: () => (services) => services.plan.listProducts(),
      // Prices depend on the store account, so each opening of the Paywall asks again.
      keepUnusedDataFor: 0,
    }),
  }),
});
