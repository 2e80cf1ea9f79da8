import { MAX_ENTRY_HOURS, parseDecimal } from '../hours';
import { getCell, getExcerpt } from './cellText';
import { LONG_ENTRY_HOURS } from './limits';

/** The usual headers of each field, the preferred one first. `duration` names no unit. */
const HEADER_NAMES = {
  date: 'date, lesson date, date of lesson, school date, date completed, day, when, timestamp',
  student: 'student, student name, child, child name, pupil, learner, kid, name, first name, who',
  subject: 'subject, subject name, subject area, course, course name, class, topic',
  hours: 'hours, hrs, h',
  minutes: 'minutes, mins',
  totalHours: 'total hours, total hrs',
  totalMinutes: 'total minutes, total mins',
  duration: 'duration, time spent, length, how long, total time, time',
  notes: `notes, lesson notes, description, what we did, what was covered, details, comments,
    activity, activities, assignment, lesson, memo, remarks, topic`,
};
const FIELDS = Object.keys(HEADER_NAMES);

const UNIT_PATTERN = /\b(hour|hr|h|minute|min)\b/;
/** Marks a column of hours that are not a lesson's length, such as "Hours remaining". */
const OTHER_QUANTITY_PATTERN =
  /\b(cumulative|running|ytd|to date|so far|remaining|left|planned|goal|target|required|credit|start|end)\b/;

/** Gives lowercase singular words without punctuation: "Child’s_Name:" becomes "child name". */
function getHeaderKey(header) {
  const words = getExcerpt(header)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’]s\b|\(s\)/g, '');
  const toKey = (text) =>
    text
      .replace(/[^a-z]+/g, ' ')
      .replace(/s\b/g, '')
      .trim();
  // A header that names a unit, such as "Time (min)", is that unit's column whatever else it says.
  const unit = /\d/.test(words) ? undefined : toKey(words).match(UNIT_PATTERN)?.[1];
  if (!unit) return toKey(words.replace(/\(.*\)/, ''));
  if (OTHER_QUANTITY_PATTERN.test(toKey(words))) return '';
  return /\btotal\b/.test(toKey(words)) ? `total ${unit}` : unit;
}

const HEADER_KEYS = Object.fromEntries(
  FIELDS.map((field) => [field, HEADER_NAMES[field].split(',').map(getHeaderKey)]),
);

/** Returns the index of the best header, or null when there is none or two are equally good. */
function findColumn(keys, field) {
  const key = HEADER_KEYS[field].find((each) => keys.includes(each));
  const index = keys.indexOf(key);
  return key && index === keys.lastIndexOf(key) ? index : null;
}

/** Counts the fields that cells name, which measures how likely they are the header row. */
export function countNamedFields(cells) {
  const keys = cells.map(getHeaderKey);
  return FIELDS.filter((field) => findColumn(keys, field) !== null).length;
}

function holdsMinutes(rows, columnIndex) {
  const numbers = rows.map((row) => parseDecimal(getCell(row, columnIndex))).filter(Boolean);
  return numbers.filter((number) => number > MAX_ENTRY_HOURS).length > numbers.length / 2;
}

function holdsTimesOfDay(rows, columnIndex) {
  const clockHours = rows
    .map((row) => getCell(row, columnIndex).match(/^(\d\d?):\d\d/)?.[1])
    .filter(Boolean);
  return clockHours.filter((hour) => Number(hour) > LONG_ENTRY_HOURS).length > rows.length / 2;
}

/** A "Total hours" column may add up several lessons, so it is used only when no other is. */
function matchDurationColumns({ hours, minutes, duration, totalHours, totalMinutes }, rows) {
  if (hours !== null || minutes !== null) return { hours, minutes };
  if (duration === null || holdsTimesOfDay(rows, duration)) {
    return { hours: totalHours, minutes: totalMinutes };
  }
  return holdsMinutes(rows, duration)
    ? { hours: null, minutes: duration }
    : { hours: duration, minutes: null };
}

/** Proposes a column index, or null, for date, student, subject, hours, minutes and notes. */
export function matchColumns({ headers, rows }) {
  const keys = headers.map(getHeaderKey);
  const indexes = Object.fromEntries(FIELDS.map((field) => [field, findColumn(keys, field)]));
  const { date, student, subject, notes } = indexes;
  return {
    date,
    student,
    subject,
    ...matchDurationColumns(indexes, rows),
    notes: notes === subject ? null : notes,
  };
}

export function isDateHeader(text) {
  return HEADER_KEYS.date.includes(getHeaderKey(text));
}
