import { api } from '../api';

export const { useListAbsencesQuery, useMarkAbsencesMutation, useRemoveAbsencesMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listAbsences: build.query({
        query: (range) => (services) => services.absences.list(range),
        providesTags: ['Absence', 'Entry', 'Student'],
      }),
      markAbsences: build.mutation({
        query: (fields) => (services) => services.absences.mark(fields),
        invalidatesTags: ['Absence'],
      }),
      removeAbsences: build.mutation({
        query: (range) => (services) => services.absences.remove(range),
        invalidatesTags: ['Absence'],
      }),
    }),
  });
