import { useStore } from 'react-redux';

import { selectIsCovered } from '../store/lockSlice';

/**
 * Returns a function that resolves once the lock covers nothing. Await it between long work and a
 * system sheet, which the system would draw above the lock.
 */
export function useWaitUntilUncovered() {
  const store = useStore();
  return () =>
    new Promise((resolve) => {
      const unsubscribe = store.subscribe(checkState);
      function checkState() {
        if (selectIsCovered(store.getState())) return;
        unsubscribe();
        resolve();
      }
      checkState();
    });
}
