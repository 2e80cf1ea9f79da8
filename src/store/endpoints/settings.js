import { api } from '../api';

export const { useGetSettingsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query({
      query: () => (services) => services.settings.get(),
      providesTags: ['Settings'],
    }),
  }),
});
