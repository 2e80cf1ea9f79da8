import { combineSlices, configureStore } from '@reduxjs/toolkit';

import { api } from './api';
import { draftsSlice } from './draftsSlice';
import { entitlementSlice } from './entitlementSlice';
import { lockSlice } from './lockSlice';
import { createPersistenceMiddleware } from './persistence';
import { selectionSlice } from './selectionSlice';
import { sessionSlice } from './sessionSlice';
import { timerSlice } from './timerSlice';

const reducer = combineSlices(
  api,
  draftsSlice,
  entitlementSlice,
  lockSlice,
  selectionSlice,
  sessionSlice,
  timerSlice,
);

export function createStore(services, preloadedState) {
  return configureStore({
    reducer,
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks walk every cached row on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createPersistenceMiddleware(services)),
  });
}
