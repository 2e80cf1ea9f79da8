import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { runService } from '../store/serviceThunk';

/**
 * Runs a long service call that takes { signal, onProgress }. progress is null when idle, and
 * otherwise { ratio, label } as last reported. Unmounting cancels the call.
 */
export function useCancellableTask() {
  const dispatch = useDispatch();
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Resolves to { data } or { error }, or to { isCancelled: true }, also for a repeated press. */
  async function run(call) {
    if (controllerRef.current) return { isCancelled: true };
    const controller = new AbortController();
    const { signal } = controller;
    controllerRef.current = controller;
    setProgress({ ratio: 0 });
    const result = await dispatch(
      runService((services) => call(services, { signal, onProgress: setProgress })),
    );
    controllerRef.current = null;
    setProgress(null);
    return signal.aborted ? { isCancelled: true } : result;
  }

  return { progress, run, cancel: () => controllerRef.current?.abort() };
}
