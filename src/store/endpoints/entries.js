import { api } from '../api';

/** An entry carries its student's and subject's names, so it depends on all three. */
export const ENTRY_TAGS = ['Entry', 'Student', 'Subject'];

export const {
  useGetEntryQuery,
  useListEntriesQuery,
  useCountEntriesQuery,
  useGetLastHoursBySubjectQuery,
  useCreateEntriesMutation,
  useUpdateEntryMutation,
  useDeleteEntryMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    getEntry: build.query({
      query: (id) => (services) => services.entries.get(id),
      providesTags: ENTRY_TAGS,
    }),
    listEntries: build.query({
      query:
        ({ filter, ...options }) =>
        (services) =>
          services.entries.list(filter, options),
      providesTags: ENTRY_TAGS,
    }),
    countEntries: build.query({
      query: (filter) => (services) => services.entries.count(filter),
      providesTags: ['Entry'],
    }),
    getLastHoursBySubject: build.query({
      query: () => (services) => services.drafts.getLastHoursBySubject(),
      providesTags: ['Entry'],
    }),
    createEntries: build.mutation({
      query: (fields) => (services) => services.entries.create(fields),
      invalidatesTags: ['Entry', 'Settings'],
    }),
    updateEntry: build.mutation({
      query: (fields) => (services) => services.entries.update(fields),
      invalidatesTags: ['Entry'],
    }),
    deleteEntry: build.mutation({
      query: (id) => (services) => services.entries.delete(id),
      invalidatesTags: ['Entry'],
    }),
  }),
});
