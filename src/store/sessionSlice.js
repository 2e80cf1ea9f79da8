import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isOnboarded: false, today: null },
  reducers: {
    todayChanged(state, { payload: today }) {
      state.today = today;
    },
    /** Follows onboarding, a restore or "Delete all data"; other slices reset on it. */
    recordsReplaced(state, { payload }) {
      state.isOnboarded = payload.isOnboarded;
    },
  },
  selectors: {
    selectIsOnboarded: (state) => state.isOnboarded,
    selectToday: (state) => state.today,
  },
});

export const { recordsReplaced, todayChanged } = sessionSlice.actions;
export const { selectIsOnboarded, selectToday } = sessionSlice.selectors;
