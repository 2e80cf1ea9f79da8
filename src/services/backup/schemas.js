// These schemas accept whatever the app can store, so that every backup it writes can be restored.
import * as v from 'valibot';

import { TABLE_NAMES } from '../../db/backupQueries';
import { isValidDate } from '../../domain/dates';
import { MAX_NOTES_LENGTH } from '../../domain/entries';
import { GRADES } from '../../domain/grades';
import { HOURS_STEP, MAX_ENTRY_HOURS, MIN_ENTRY_HOURS } from '../../domain/hours';
import { MAX_STUDENT_NAME_LENGTH, MAX_SUBJECT_NAME_LENGTH } from '../../domain/names';
import { countCharacters } from '../../domain/text';
import { createBackupError } from './backupErrors';
import { FORMAT_NAME, FORMAT_VERSION, MANIFEST_PATH } from './format';

const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

// A photo's id becomes a file name, so an id has no separator, dot or capital letter.
const id = v.pipe(v.string(), v.regex(/^[a-z0-9-]{1,64}$/));
const date = v.pipe(v.string(), v.check(isValidDate));
const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const positiveInteger = v.pipe(count, v.minValue(1));
const timestamp = v.pipe(count, v.maxValue(MAX_TIMESTAMP));
const optionalDays = v.nullable(positiveInteger);
const optionalHours = v.nullable(v.pipe(v.number(), v.finite(), v.gtValue(0)));
const grade = v.picklist(GRADES);

function createTextSchema(minLength, maxLength) {
  const isWithinMaximum = (text) => text.length <= maxLength || countCharacters(text) <= maxLength;
  return v.pipe(v.string(), v.minLength(minLength), v.check(isWithinMaximum));
}

const stateNumbers = { days: optionalDays, hours: optionalHours, minimumDayHours: optionalHours };

const stateRule = v.looseObject({
  code: v.string(),
  name: v.string(),
  ...stateNumbers,
  isEitherEnough: v.boolean(),
  coreHours: optionalHours,
  coreHoursAtHome: optionalHours,
  gradeBands: v.array(v.looseObject({ fromGrade: grade, toGrade: grade, ...stateNumbers })),
  summary: v.string(),
  sourceLabel: v.string(),
  checkedOn: date,
});

const RECORD_SCHEMAS = {
  students: v.object({
    id,
    name: createTextSchema(1, MAX_STUDENT_NAME_LENGTH),
    archived: v.boolean(),
    accentIndex: count,
    createdAt: timestamp,
  }),
  subjects: v.object({
    id,
    name: createTextSchema(1, MAX_SUBJECT_NAME_LENGTH),
    isDefault: v.boolean(),
    hidden: v.boolean(),
    isCore: v.boolean(),
    sortOrder: count,
    accentIndex: count,
    iconName: v.string(),
  }),
  schoolYears: v.object({
    id,
    label: v.string(),
    startDate: date,
    endDate: date,
    isActive: v.boolean(),
  }),
  targets: v.object({
    id,
    schoolYearId: id,
    stateCode: v.string(),
    daysRequired: optionalDays,
    hoursRequired: optionalHours,
    source: v.picklist(['state', 'custom']),
    stateRule: v.nullable(stateRule),
  }),
  enrollments: v.object({
    studentId: id,
    schoolYearId: id,
    grade: v.nullable(grade),
    daysOverride: optionalDays,
    hoursOverride: optionalHours,
  }),
  entries: v.object({
    id,
    studentId: id,
    subjectId: id,
    date,
    hours: v.pipe(
      v.number(),
      v.minValue(MIN_ENTRY_HOURS),
      v.maxValue(MAX_ENTRY_HOURS),
      v.multipleOf(HOURS_STEP),
    ),
    notes: createTextSchema(0, MAX_NOTES_LENGTH),
    isAwayFromHome: v.boolean(),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  photos: v.object({
    id,
    entryId: id,
    width: positiveInteger,
    height: positiveInteger,
    takenAt: timestamp,
    sortOrder: count,
  }),
  absences: v.object({ date, studentId: id, reason: v.picklist(['sick', 'holiday']) }),
};

const MANIFEST_SCHEMA = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: timestamp,
  settings: v.object({
    parentName: v.nullable(v.string()),
    schoolName: v.nullable(v.string()),
    lifetimeEntryCount: count,
  }),
  recordCounts: v.object(v.entriesFromList(TABLE_NAMES, count)),
  photoFileCount: count,
});

function parseValue(schema, value, path) {
  const { success, output, issues } = v.safeParse(schema, value, { abortEarly: true });
  if (success) return output;
  const message = `${path} is invalid at ${v.getDotPath(issues[0])}: ${issues[0].message}`;
  throw createBackupError('BACKUP_INCONSISTENT', message);
}

/** Checks format and formatVersion first, as a later version may differ in everything else. */
export function parseManifest(value) {
  if (value?.format !== FORMAT_NAME) {
    throw createBackupError('BACKUP_FOREIGN', `Manifest format is not ${FORMAT_NAME}`);
  }
  if (value.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion ${value.formatVersion} exceeds maximum ${FORMAT_VERSION}`;
    throw createBackupError('BACKUP_TOO_NEW', message);
  }
  return parseValue(MANIFEST_SCHEMA, value, MANIFEST_PATH);
}

/** Returns value itself, as valibot's copy would reorder the keys of a stored stateRule. */
export function parseRecordPage(value, { tableName, path, recordCount }) {
  const schema = v.pipe(v.array(RECORD_SCHEMAS[tableName]), v.length(recordCount));
  parseValue(schema, value, path);
  return value;
}
