import { api } from '../api';

export const { useGetTargetQuery, useListEnrollmentsQuery, useUpdateTargetMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      getTarget: build.query({
        query: (schoolYearId) => (services) => services.targets.get(schoolYearId),
        providesTags: ['Target'],
      }),
      listEnrollments: build.query({
        query: (schoolYearId) => (services) => services.targets.listEnrollments(schoolYearId),
        providesTags: ['Target'],
      }),
      updateTarget: build.mutation({
        query: (fields) => (services) => services.targets.update(fields),
        invalidatesTags: ['SchoolYear', 'Target'],
      }),
    }),
  });
