import { api } from '../api';

export const { useGetYearProgressQuery, useListSubjectTotalsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getYearProgress: build.query({
      query: (schoolYearId) => (services) => services.progress.getYearProgress(schoolYearId),
      providesTags: ['Entry', 'SchoolYear', 'Student', 'Subject', 'Target'],
    }),
    listSubjectTotals: build.query({
      query: (filter) => (services) => services.progress.listSubjectTotals(filter),
      providesTags: ['Entry', 'Subject'],
    }),
  }),
});
