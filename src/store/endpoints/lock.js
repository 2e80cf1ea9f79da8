import { api } from '../api';

export const { useGetSecurityLevelQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSecurityLevel: build.query({
      query: () => (services) => services.lock.getSecurityLevel(),
      keepUnusedDataFor: 0,
    }),
  }),
});
