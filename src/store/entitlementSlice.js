import { createSlice } from '@reduxjs/toolkit';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { plan: 'free' },
  reducers: {
    planChanged(state, { payload: plan }) {
      state.plan = plan;
    },
  },
  selectors: { selectPlan: (state) => state.plan },
});

export const { planChanged } = entitlementSlice.actions;
export const { selectPlan } = entitlementSlice.selectors;
