import { api } from '../api';

export const { useGetReportSummaryQuery, useSaveReportNamesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    getReportSummary: build.query({
      query: (selection) => (services) => services.reports.getSummary(selection),
      providesTags: ['Entry'],
    }),
    saveReportNames: build.mutation({
      query: (names) => (services) => services.reports.saveNames(names),
      invalidatesTags: ['Settings'],
    }),
  }),
});
