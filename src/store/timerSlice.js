import { createSlice } from '@reduxjs/toolkit';

import { toDate } from '../domain/dates';
import { getElapsedSeconds } from '../domain/timer';
import { recordsReplaced } from './sessionSlice';

/** The state is null, or the one timer: { draftId, startedOn, running, startedAt, accumulatedSeconds }. */
export const timerSlice = createSlice({
  name: 'timer',
  initialState: null,
  reducers: {
    /** Starts a timer for draftId, or resumes the paused one. */
    timerStarted(timer, { payload: { draftId, now } }) {
      if (timer?.running) return timer;
      const pausedTimer = timer ?? { draftId, startedOn: toDate(now), accumulatedSeconds: 0 };
      return { ...pausedTimer, running: true, startedAt: now };
    },
    timerPaused(timer, { payload: { now } }) {
      return {
        ...timer,
        running: false,
        startedAt: null,
        accumulatedSeconds: getElapsedSeconds(timer, now),
      };
    },
    timerCleared: () => null,
  },
  extraReducers: (builder) => builder.addCase(recordsReplaced, () => null),
});

export const { timerCleared, timerPaused, timerStarted } = timerSlice.actions;

export function selectTimer(state) {
  return state.timer;
}
