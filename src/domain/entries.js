import { isValidDate } from './dates';
import { parseEntryHours } from './hours';
import { countCharacters, formatNumber } from './text';

export const MAX_NOTES_LENGTH = 2000;
export const MAX_PHOTO_COUNT = 5;

export function getEntryDateError(date, latestDate) {
  if (!isValidDate(date)) return 'Choose a date.';
  if (date > latestDate) return 'A lesson can’t be in the future. Choose today or earlier.';
  return null;
}

export function getNotesError(notes) {
  const excessLength = countCharacters(notes) - MAX_NOTES_LENGTH;
  if (excessLength <= 0) return null;
  return `Notes hold ${formatNumber(MAX_NOTES_LENGTH)} characters. Remove ${formatNumber(excessLength)}.`;
}

/** Returns a message or null for each field of the lesson form. */
export function getEntryErrors({ studentIds, subjectId, hours, date, notes, photos }, latestDate) {
  return {
    studentIds: studentIds.length === 0 ? 'Choose at least one student.' : null,
    subjectId: subjectId ? null : 'Choose a subject.',
    hours: parseEntryHours(hours).error,
    date: getEntryDateError(date, latestDate),
    notes: getNotesError(notes),
    photos: photos.length > MAX_PHOTO_COUNT ? `A lesson holds ${MAX_PHOTO_COUNT} photos.` : null,
  };
}
