import { api } from '../api';
import { recordsReplaced } from '../sessionSlice';

export const { useCompleteOnboardingMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    completeOnboarding: build.mutation({
      query: (fields) => (services) => services.onboarding.complete(fields),
      invalidatesTags: ['SchoolYear', 'Student', 'Subject', 'Target'],
      async onQueryStarted(_fields, { dispatch, queryFulfilled }) {
        const [{ status }] = await Promise.allSettled([queryFulfilled]);
        if (status === 'fulfilled') dispatch(recordsReplaced({ isOnboarded: true }));
      },
    }),
  }),
});
