import { launchApp } from '../../src/launch';

const SYNCHRONOUS_METHODS = ['resolveDocument', 'resolveCache'];
const HANDLE_METHODS = ['openReader', 'openWriter'];

/**
 * Returns an interceptor whose onCall(description), when set, is awaited before each call to the
 * database, the file system, an open file or the key-value storage.
 */
export function interceptStorageCalls({ connection, device }) {
  const interceptor = { onCall: null };

  function wrapMethods(target) {
    for (const [name, method] of Object.entries(target)) {
      if (SYNCHRONOUS_METHODS.includes(name)) continue;
      target[name] = async (...args) => {
        await interceptor.onCall?.(typeof args[0] === 'string' ? `${name} ${args[0]}` : name);
        const result = await method(...args);
        return HANDLE_METHODS.includes(name) ? wrapMethods(result) : result;
      };
    }
    return target;
  }

  [connection, device.files, device.storage].forEach(wrapMethods);
  return interceptor;
}

/** Returns an onCall that calls onFault(description) at the call with index callIndex, counted from 0. */
export function createFaultTrigger(callIndex, onFault) {
  let callCount = 0;
  return (description) => (callCount++ === callIndex ? onFault(description) : undefined);
}

export function throwDiskError() {
  throw new Error('disk I/O error');
}

/** Launches the app without its screens, waits for the launch clean-up, and returns its services. */
export async function launchServices(device) {
  const store = await launchApp(device);
  // The Node device resolves every call as a microtask, so one macrotask outlasts the clean-up.
  await new Promise((resolve) => setTimeout(resolve, 0));
  return store.dispatch((_dispatch, _getState, services) => services);
}
