const LOCK_TIMEOUT_MS = 60_000;

/** A negative elapsed time means that the clock was set back, which must not postpone the lock. */
export function hasLockTimedOut(backgroundedAt, now) {
  const elapsedMs = now - backgroundedAt;
  return elapsedMs < 0 || elapsedMs >= LOCK_TIMEOUT_MS;
}
