import { createListenerMiddleware } from '@reduxjs/toolkit';

import { logError } from '../domain/errors';

/** Saves the drafts and the timer on every change, so that both survive a killed app. */
export function createPersistenceMiddleware(services) {
  const { middleware, startListening } = createListenerMiddleware({
    onError: (error) => logError('Persisting the store', error),
  });
  const persistSlice = (sliceName, save) =>
    startListening({
      predicate: (_action, state, previousState) => state[sliceName] !== previousState[sliceName],
      effect: (_action, { getState }) => save(getState()[sliceName]),
    });

  persistSlice('drafts', services.drafts.saveDrafts);
  persistSlice('timer', services.drafts.saveTimer);
  return middleware;
}
