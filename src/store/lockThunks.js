import { lockDisabled, lockEnabled } from './lockSlice';
import { runService } from './serviceThunk';

/** Resolves to { data: whether the parent authenticated } or { error }. */
export function setLockEnabled(isEnabled) {
  return async (dispatch) => {
    const result = await dispatch(
      runService(({ lock }) => (isEnabled ? lock.enable() : lock.disable())),
    );
    if (result.data) dispatch(isEnabled ? lockEnabled() : lockDisabled());
    return result;
  };
}

/** Resolves to { data: a status of lockService.unlock } or { error }. */
export function requestUnlock(promptMessage) {
  return runService(({ lock, plan }) => lock.unlock(promptMessage, plan.getCurrent));
}
