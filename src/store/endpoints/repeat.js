import { api } from '../api';
import { ENTRY_TAGS } from './entries';

export const { useGetRepeatChecklistQuery, useCopyEntriesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getRepeatChecklist: build.query({
      query: (options) => (services) => services.repeat.getChecklist(options),
      providesTags: [...ENTRY_TAGS, 'Absence'],
    }),
    copyEntries: build.mutation({
      query: (fields) => (services) => services.repeat.copyEntries(fields),
      invalidatesTags: ['Entry', 'Settings'],
    }),
  }),
});
