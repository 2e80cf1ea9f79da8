import { AppError } from '../errors';
import { getNameKey } from '../names';
import { findSchoolYear, proposeSchoolYear } from '../schoolYears';
import { formatNumber } from '../text';
import { MAX_NEW_STUDENT_COUNT, MAX_NEW_SUBJECT_COUNT } from './limits';
import { memoize } from './memoize';

/** Notes are compared without spacing, since reading a file changes its line breaks. */
function createKeyGetter() {
  const getCachedNameKey = memoize(getNameKey);
  return ({ date, student, subject, hours, notes }) => {
    const notesKey = notes.normalize('NFC').replace(/[\s\u200B]+/g, '');
    return `${date}\n${getCachedNameKey(student)}\n${getCachedNameKey(subject)}\n${hours}\n${notesKey}`;
  };
}

/** Each stored entry accounts for one equal row, so identical rows in a file stay separate lessons. */
function separateStoredEntries(entries, storedEntries) {
  const getEntryKey = createKeyGetter();
  const storedDates = new Set(storedEntries.map((entry) => entry.date));
  const storedCounts = new Map();
  for (const key of storedEntries.map(getEntryKey)) {
    storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
  }
  const newEntries = [];
  const presentEntries = [];
  for (const entry of entries) {
    const key = storedDates.has(entry.date) ? getEntryKey(entry) : null;
    const storedCount = storedCounts.get(key);
    if (storedCount) storedCounts.set(key, storedCount - 1);
    (storedCount ? presentEntries : newEntries).push(entry);
  }
  return { newEntries, presentEntries };
}

/** Lists the first spelling of each name in entries[field] that no record has. */
function listNewNames(entries, field, records, maxCount) {
  const keys = new Set(records.map(({ name }) => getNameKey(name)));
  const newNames = [];
  for (const name of new Set(entries.map((entry) => entry[field]))) {
    if (!keys.has(getNameKey(name))) newNames.push(name);
    keys.add(getNameKey(name));
  }
  if (newNames.length > maxCount) {
    throw new AppError('TOO_MANY_NAMES', `${field} count ${newNames.length} exceeds ${maxCount}`, {
      userMessage: `This would add ${formatNumber(newNames.length)} ${field}s, and an import can add ${maxCount}. Check which column is matched to the ${field}.`,
    });
  }
  return newNames;
}

function listNewSchoolYears(entries, schoolYears) {
  const allYears = [...schoolYears];
  for (const date of [...new Set(entries.map((entry) => entry.date))].sort()) {
    if (!findSchoolYear(allYears, date)) allYears.push(proposeSchoolYear(allYears, date));
  }
  return allYears.slice(schoolYears.length);
}

/** Compares parsed entries with the stored records, and returns what an import would add. */
export function planImport(entries, { storedEntries, students, subjects, schoolYears }) {
  const { newEntries, presentEntries } = separateStoredEntries(entries, storedEntries);
  return {
    newEntries,
    presentEntries,
    newStudentNames: listNewNames(newEntries, 'student', students, MAX_NEW_STUDENT_COUNT),
    newSubjectNames: listNewNames(newEntries, 'subject', subjects, MAX_NEW_SUBJECT_COUNT),
    newSchoolYears: listNewSchoolYears(newEntries, schoolYears),
  };
}
