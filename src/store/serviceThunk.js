import { api, serializeError } from './api';
import { recordsReplaced } from './sessionSlice';

/**
 * Returns a thunk for call(services), for work whose arguments or result do not belong in the
 * store. It resolves to { data } or { error }, like a mutation.
 */
export function runService(call) {
  return async (_dispatch, _getState, services) => {
    try {
      return { data: await call(services) };
    } catch (error) {
      return { error: serializeError(error) };
    }
  };
}

/** Like runService, for a call that replaces every record: it also resets the slices and the cache. */
export function replaceRecords(call, { isOnboarded }) {
  return async (dispatch) => {
    const result = await dispatch(runService(call));
    if (!result.error) {
      dispatch(recordsReplaced({ isOnboarded }));
      dispatch(api.util.resetApiState());
    }
    return result;
  };
}

export function deleteAllData() {
  return replaceRecords((services) => services.storage.deleteAllData(), { isOnboarded: false });
}
