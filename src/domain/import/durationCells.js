import { MAX_ENTRY_HOURS, MIN_ENTRY_HOURS, parseDecimal, roundHours } from '../hours';
import { quoteCell } from './cellText';

const MINUTES_PER_HOUR = 60;
const MAX_DURATION_LENGTH = 40;
const FRACTION_CHARACTERS = { '¼': ' 1/4', '½': ' 1/2', '¾': ' 3/4' };

const FRACTION = /^(?:(\d+)\s+)?(\d)\/([1-9])$/;
const SCIENTIFIC = /^\d(\.\d+)?e[+-]\d+$/;
const CLOCK = /^(\d*):([0-5]\d)(?::([0-5]\d))?(?:\s*(?:hours?|hrs?|h))?$/;
const MINUTES_ONLY = /^([\d\s.,/]+)(?:minutes?|mins?|m)\.?$/;
const HOURS_AND_MINUTES =
  /^([\d\s.,/]+)(?:hours?|hrs?|h)\.?(?:[,\s]*(?:and\s)?([0-5]?\d)\s*(?:minutes?|mins?|m)?\.?)?$/;

/** Parses a number or a fraction such as "1 1/2"; returns null for any other text. */
function parseQuantity(text) {
  if (SCIENTIFIC.test(text)) return Number(text);
  const fraction = text.trim().match(FRACTION);
  if (!fraction) return parseDecimal(text);
  const [, whole = 0, numerator, denominator] = fraction;
  return Number(whole) + numerator / denominator;
}

/** Returns unrounded hours, or null. A number without a unit is in unit: 'hours' or 'minutes'. */
function parseDuration(cell, unit) {
  if (cell.length > MAX_DURATION_LENGTH) return null;
  const text = cell
    .toLowerCase()
    .replace(/^['+]/, '')
    .replace(/[¼½¾]/, (character) => FRACTION_CHARACTERS[character]);

  const clock = text.match(CLOCK);
  if (clock) {
    const [, hours, minutes, seconds = 0] = clock;
    // Under a minutes header, 10:00 may be ten minutes or ten hours.
    if (unit === 'minutes') return null;
    return Number(hours) + minutes / MINUTES_PER_HOUR + seconds / MINUTES_PER_HOUR ** 2;
  }
  const hoursAndMinutes = text.match(HOURS_AND_MINUTES);
  if (hoursAndMinutes) {
    const [, hoursText, minutes = 0] = hoursAndMinutes;
    const hours = parseQuantity(hoursText);
    return hours === null ? null : hours + minutes / MINUTES_PER_HOUR;
  }
  const minutesText = text.match(MINUTES_ONLY)?.[1];
  const quantity = parseQuantity(minutesText ?? text);
  if (quantity === null) return null;
  return minutesText || unit === 'minutes' ? quantity / MINUTES_PER_HOUR : quantity;
}

/** Two columns hold either the parts of a duration (1 and 30) or the same one twice (1.5 and 90). */
function combineDurations(fromHours, fromMinutes) {
  if (fromHours === 0 || fromMinutes === 0) return fromHours + fromMinutes;
  if (Number.isInteger(fromHours) && fromMinutes < 1) return fromHours + fromMinutes;
  return roundHours(fromHours) === roundHours(fromMinutes) ? fromMinutes : null;
}

function appendUnit(cell, unitLabel) {
  return parseDecimal(cell) === null ? cell : `${cell} ${unitLabel}`;
}

/** Parses a row's hours and minutes cells into { hours, isRounded, text } or { error }. */
export function parseDurationCells(hoursText, minutesText) {
  if (hoursText === '' && minutesText === '') {
    return { error: 'The time is empty. Enter how long the lesson took.' };
  }
  const fromHours = hoursText === '' ? 0 : parseDuration(hoursText, 'hours');
  if (fromHours === null) {
    return {
      error: `${quoteCell(hoursText)} isn’t a length of time. Write it like 1.5, 1:30 or 90 min.`,
    };
  }
  const fromMinutes = minutesText === '' ? 0 : parseDuration(minutesText, 'minutes');
  if (fromMinutes === null) {
    return { error: `${quoteCell(minutesText)} isn’t a number of minutes. Write it like 90.` };
  }

  const text = `${appendUnit(hoursText, 'h')} ${appendUnit(minutesText, 'min')}`.trim();
  const exactHours = combineDurations(fromHours, fromMinutes);
  if (exactHours === null) {
    return { error: `The hours and minutes disagree (${text}). Correct one, or match only one.` };
  }
  const hours = roundHours(exactHours);
  if (hours < MIN_ENTRY_HOURS || hours > MAX_ENTRY_HOURS) {
    return {
      error: `${quoteCell(text)} is outside a lesson’s ${MIN_ENTRY_HOURS} to ${MAX_ENTRY_HOURS} hours. Check the number and its unit.`,
    };
  }
  return { hours, isRounded: hours !== exactHours, text };
}
