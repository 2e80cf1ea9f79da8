import { countDaysBetween, formatDate, toDate } from './dates';
import { formatCount } from './text';

const REMINDER_DAY_COUNT = 30;
const MAX_RELATIVE_DAY_COUNT = 60;

export const MEGABYTE = 1000 ** 2;
export const GIGABYTE = 1000 ** 3;

function isReminderAge(timestamp, today) {
  return countDaysBetween(toDate(timestamp), today) >= REMINDER_DAY_COUNT;
}

/**
 * True when a lesson has had no backup for REMINDER_DAY_COUNT days, and the reminder was not
 * dismissed within as many. unprotectedSince and dismissedAt are timestamps or null.
 */
export function isBackupReminderDue({ unprotectedSince, dismissedAt }, today) {
  if (unprotectedSince === null || !isReminderAge(unprotectedSince, today)) return false;
  return dismissedAt === null || isReminderAge(dismissedAt, today);
}

/** True for a backup that holds every entry, or is less than REMINDER_DAY_COUNT days old. */
export function isBackupCurrent({ lastBackupAt, newEntryCount }, today) {
  if (lastBackupAt === null) return false;
  return newEntryCount === 0 || !isReminderAge(lastBackupAt, today);
}

/** Gives "Never", "Today", "Yesterday", "6 days ago" or, for an old backup, its date. */
export function formatBackupAge(lastBackupAt, today) {
  if (lastBackupAt === null) return 'Never';
  const date = toDate(lastBackupAt);
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return dayCount <= MAX_RELATIVE_DAY_COUNT
    ? `${formatCount(dayCount, 'day')} ago`
    : formatDate(date);
}

/** Gives "40 KB", "12 MB" or "1.5 GB", rounded up, in decimal units and with a no-break space. */
export function formatFileSize(byteCount) {
  if (byteCount >= GIGABYTE) return `${Math.ceil((byteCount * 10) / GIGABYTE) / 10}\u00A0GB`;
  if (byteCount >= MEGABYTE) return `${Math.ceil(byteCount / MEGABYTE)}\u00A0MB`;
  return `${Math.ceil(byteCount / 1000)}\u00A0KB`;
}
