import { api } from '../api';
import { ENTRY_TAGS } from './entries';

export const { useGetSuggestionsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getSuggestions: build.query({
      query: (options) => (services) => services.suggestions.get(options),
      providesTags: [...ENTRY_TAGS, 'Absence'],
    }),
  }),
});
