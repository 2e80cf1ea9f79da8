import { api } from '../api';
import { ENTRY_TAGS } from './entries';

export const { useListLogPagesInfiniteQuery, useHasEntriesOutsideSchoolYearsQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listLogPages: build.infiniteQuery({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextEndDate,
        },
        query:
          ({ queryArg: filter, pageParam: pageEndDate }) =>
          (services) =>
            services.entryLog.getPage(filter, pageEndDate),
        providesTags: ENTRY_TAGS,
        // Each keystroke of a search is a new cache entry.
        keepUnusedDataFor: 0,
      }),
      hasEntriesOutsideSchoolYears: build.query({
        query: () => (services) => services.entryLog.hasEntriesOutsideSchoolYears(),
        providesTags: ['Entry', 'SchoolYear'],
      }),
    }),
  });
