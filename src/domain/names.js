import { countCharacters } from './text';

export const MAX_STUDENT_NAME_LENGTH = 40;
export const MAX_SUBJECT_NAME_LENGTH = 30;

export function normalizeName(name) {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns the key under which names that differ in case, spacing or Unicode form are equal. */
export function getNameKey(name) {
  return normalizeName(name).toLowerCase();
}

function getNameError(name, maxLength, blankMessage) {
  const length = countCharacters(normalizeName(name));
  if (length === 0) return blankMessage;
  if (length > maxLength) return `Use ${maxLength} characters or fewer. This name has ${length}.`;
  return null;
}

export function getStudentNameError(name) {
  return getNameError(name, MAX_STUDENT_NAME_LENGTH, 'Enter the student’s name.');
}

export function getSubjectNameError(name) {
  return getNameError(name, MAX_SUBJECT_NAME_LENGTH, 'Enter the subject’s name.');
}
