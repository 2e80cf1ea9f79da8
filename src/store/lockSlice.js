import { createSlice } from '@reduxjs/toolkit';

import { hasLockTimedOut } from '../domain/lock';
import { recordsReplaced } from './sessionSlice';

/** The app starts locked whenever the lock is enabled. */
export function createLockState(isEnabled) {
  return { isEnabled, isLocked: isEnabled, backgroundedAt: null };
}

export const lockSlice = createSlice({
  name: 'lock',
  initialState: createLockState(false),
  reducers: {
    appBackgrounded(state, { payload: now }) {
      if (state.isEnabled) state.backgroundedAt ??= now;
    },
    appResumed(state, { payload: now }) {
      if (state.backgroundedAt === null) return;
      if (hasLockTimedOut(state.backgroundedAt, now)) state.isLocked = true;
      state.backgroundedAt = null;
    },
    unlocked(state, { payload: now }) {
      state.isLocked = false;
      // Android's passcode screen backgrounds the app; the time spent on it does not count.
      if (state.backgroundedAt !== null) state.backgroundedAt = now;
    },
    lockEnabled(state) {
      state.isEnabled = true;
    },
    lockDisabled: () => createLockState(false),
  },
  extraReducers: (builder) =>
    builder.addCase(recordsReplaced, (state, { payload }) =>
      payload.isOnboarded ? state : createLockState(false),
    ),
  selectors: {
    selectIsLockEnabled: (state) => state.isEnabled,
    selectIsLocked: (state) => state.isLocked,
    /** Records are also covered in the background, so that a resume paints none before it locks. */
    selectIsCovered: (state) => state.isLocked || state.backgroundedAt !== null,
  },
});

export const { appBackgrounded, appResumed, lockDisabled, lockEnabled, unlocked } =
  lockSlice.actions;
export const { selectIsCovered, selectIsLocked, selectIsLockEnabled } = lockSlice.selectors;
