import { api } from '../api';

export const {
  useListSchoolYearsQuery,
  useLazyCountExcludedEntriesQuery,
  useCreateSchoolYearMutation,
  useUpdateSchoolYearMutation,
  useActivateSchoolYearMutation,
  useDeleteSchoolYearMutation,
  useRollOverSchoolYearMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listSchoolYears: build.query({
      query: () => (services) => services.schoolYears.list(),
      providesTags: ['SchoolYear'],
    }),
    countExcludedEntries: build.query({
      query: (fields) => (services) => services.schoolYears.countExcludedEntries(fields),
    }),
    createSchoolYear: build.mutation({
      query: (range) => (services) => services.schoolYears.create(range),
      invalidatesTags: ['SchoolYear'],
    }),
    updateSchoolYear: build.mutation({
      query: (fields) => (services) => services.schoolYears.update(fields),
      invalidatesTags: ['SchoolYear'],
    }),
    activateSchoolYear: build.mutation({
      query: (id) => (services) => services.schoolYears.activate(id),
      invalidatesTags: ['SchoolYear'],
    }),
    deleteSchoolYear: build.mutation({
      query: (id) => (services) => services.schoolYears.delete(id),
      invalidatesTags: ['SchoolYear'],
    }),
    rollOverSchoolYear: build.mutation({
      query: () => (services) => services.schoolYears.rollOver(),
      invalidatesTags: ['SchoolYear', 'Target'],
    }),
  }),
});
