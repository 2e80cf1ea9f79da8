// A timer is { running, startedAt, accumulatedSeconds }: the timestamp of the current run, and the
// length of the runs before it.
import { MAX_ENTRY_HOURS, MIN_ENTRY_HOURS, roundHours } from './hours';

export const SECONDS_PER_HOUR = 3600;

/** Never negative, also when the phone's clock is set back. */
export function getElapsedSeconds({ running, startedAt, accumulatedSeconds }, now) {
  const runSeconds = running ? Math.max(0, Math.floor((now - startedAt) / 1000)) : 0;
  return accumulatedSeconds + runSeconds;
}

/**
 * Returns { hours, outcome }. outcome is 'rounded', 'minimum' when the time rounds to zero, or
 * 'tooLong', with hours null, past MAX_ENTRY_HOURS.
 */
export function convertToLessonHours(elapsedSeconds) {
  const exactHours = elapsedSeconds / SECONDS_PER_HOUR;
  if (exactHours > MAX_ENTRY_HOURS) return { hours: null, outcome: 'tooLong' };
  const hours = roundHours(exactHours);
  return hours === 0
    ? { hours: MIN_ENTRY_HOURS, outcome: 'minimum' }
    : { hours, outcome: 'rounded' };
}

/** Gives "04:09" or "1:04:09". */
export function formatElapsedTime(elapsedSeconds) {
  const hours = Math.floor(elapsedSeconds / SECONDS_PER_HOUR);
  const minutesAndSeconds = [Math.floor(elapsedSeconds / 60) % 60, elapsedSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
