import { useCallback, useSyncExternalStore } from 'react';

import { getElapsedSeconds } from '../../domain/timer';
import { useDevice } from '../../hooks/useDevice';

/** Shorter than a second, so that the display never skips one. A poll re-renders only on a change. */
const POLL_INTERVAL_MS = 250;

/** Reads the elapsed time from the clock. Call it in the smallest component that shows the time. */
export function useElapsedSeconds(timer) {
  const { clock } = useDevice();
  const isRunning = Boolean(timer?.running);
  const subscribe = useCallback(
    (notify) => {
      const intervalId = isRunning ? setInterval(notify, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isRunning],
  );
  return useSyncExternalStore(subscribe, () =>
    timer ? getElapsedSeconds(timer, clock.getNow()) : 0,
  );
}
