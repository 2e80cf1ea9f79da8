import { api } from '../api';

export const {
  useListSubjectsQuery,
  useCreateSubjectMutation,
  useUpdateSubjectMutation,
  useSetSubjectHiddenMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listSubjects: build.query({
      query: () => (services) => services.subjects.list(),
      providesTags: ['Subject'],
    }),
    createSubject: build.mutation({
      query: (fields) => (services) => services.subjects.create(fields),
      invalidatesTags: ['Subject'],
    }),
    updateSubject: build.mutation({
      query: (fields) => (services) => services.subjects.update(fields),
      invalidatesTags: ['Subject'],
    }),
    setSubjectHidden: build.mutation({
      query: (fields) => (services) => services.subjects.setHidden(fields),
      invalidatesTags: ['Subject'],
    }),
  }),
});
