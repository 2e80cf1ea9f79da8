import stateRules from '../config/stateRules.json';
import { formatCount, formatNumber } from './text';

export const CUSTOM_STATE_CODE = 'CUSTOM';
export const LEGAL_DISCLAIMER =
  'This is a summary, not legal advice. Confirm the rules with your state.';

/** Stands for the enrollment of a student who has none in a school year. */
export const EMPTY_ENROLLMENT = { grade: null, daysOverride: null, hoursOverride: null };

const MAX_TARGET_DAYS = 366;
const MAX_TARGET_HOURS = 4000;
const NO_STATE_NUMBERS = { days: null, hours: null, minimumDayHours: null };

export function listStateRules() {
  return stateRules;
}

export function findStateRule(stateCode) {
  return stateRules.find((rule) => rule.code === stateCode) ?? null;
}

/** Keeps the target's copied rule, unless the state differs or usesLatestRule is true. */
export function chooseStateRule(target, { stateCode, usesLatestRule }) {
  const keepsCopy = stateCode === target.stateCode && !usesLatestRule;
  return keepsCopy ? target.stateRule : findStateRule(stateCode);
}

/** Parses "900", "1,000" or "962.5". Blank gives null; any other text gives NaN. */
function parseTargetNumber(input) {
  const text = String(input ?? '').trim();
  if (text === '') return null;
  if (/^\d{1,3},\d{3}(\.\d{1,2})?$/.test(text)) return Number(text.replace(',', ''));
  return /^\d+([.,]\d{1,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

/** Parses optional days and hours fields into numbers or nulls, with a message per bad field. */
export function parseTargetNumbers(input) {
  const days = parseTargetNumber(input.days);
  const hours = parseTargetNumber(input.hours);
  const isDaysValid =
    days === null || (Number.isInteger(days) && days >= 1 && days <= MAX_TARGET_DAYS);
  const isHoursValid = hours === null || (hours >= 1 && hours <= MAX_TARGET_HOURS);
  const errors = {
    days: isDaysValid ? null : `Enter whole days from 1 to ${MAX_TARGET_DAYS}, or leave it blank.`,
    hours: isHoursValid
      ? null
      : `Enter hours from 1 to ${formatNumber(MAX_TARGET_HOURS)}, or leave it blank.`,
  };
  return { days, hours, errors };
}

/** Like parseTargetNumbers, for a preview while the parent types: an invalid field gives null. */
export function parseValidTargetNumbers(input) {
  const { days, hours, errors } = parseTargetNumbers(input);
  return { days: errors.days ? null : days, hours: errors.hours ? null : hours };
}

export function getStateCodeError(stateCode) {
  const isKnown = stateCode === CUSTOM_STATE_CODE || findStateRule(stateCode) !== null;
  return isKnown ? null : 'Choose your state, or a custom target.';
}

/**
 * Builds the stored fields of a year's target. stateRule is a copy, so an app update never changes
 * it; days and hours are the parent's own numbers or null.
 */
export function buildTarget(stateRule, { days, hours }) {
  const isCustom = stateRule === null || days !== null || hours !== null;
  return {
    stateCode: stateRule?.code ?? CUSTOM_STATE_CODE,
    source: isCustom ? 'custom' : 'state',
    daysRequired: isCustom ? days : stateRule.days,
    hoursRequired: isCustom ? hours : stateRule.hours,
    stateRule,
  };
}

/** Returns the parent's own days and hours for the year; each is null where the state's applies. */
export function getCustomNumbers(target) {
  if (target.source === 'state') return { days: null, hours: null };
  return { days: target.daysRequired, hours: target.hoursRequired };
}

/** Returns the state's numbers for grade. Without a grade, the band with the most hours applies. */
export function getStateNumbers(stateRule, grade) {
  if (stateRule === null) return NO_STATE_NUMBERS;
  if (stateRule.gradeBands.length === 0) return stateRule;
  if (grade === null) {
    return stateRule.gradeBands.reduce((best, band) => (band.hours > best.hours ? band : best));
  }
  const band = stateRule.gradeBands.find(
    (each) => each.fromGrade <= grade && grade <= each.toGrade,
  );
  return band ?? NO_STATE_NUMBERS;
}

export function hasGradeBands(stateRule) {
  return stateRule !== null && stateRule.gradeBands.length > 0;
}

/** True when the state sets its numbers by grade and no band contains grade. */
export function isOutsideGradeBands(stateRule, grade) {
  return hasGradeBands(stateRule) && !hasTargetNumber(getStateNumbers(stateRule, grade));
}

export function hasTargetNumber({ days, hours }) {
  return days !== null || hours !== null;
}

export function hasOwnTarget({ daysOverride, hoursOverride }) {
  return daysOverride !== null || hoursOverride !== null;
}

/**
 * Resolves what one student must reach. For each measure the order of precedence is the student's
 * override, the year's custom number, then the state's number for the grade.
 */
export function resolveRequirement(target, { grade, daysOverride, hoursOverride }) {
  const { stateRule } = target;
  const customNumbers = getCustomNumbers(target);
  const stateNumbers = getStateNumbers(stateRule, grade);
  const days = daysOverride ?? customNumbers.days ?? stateNumbers.days;
  const hours = hoursOverride ?? customNumbers.hours ?? stateNumbers.hours;
  return {
    days,
    hours,
    isEitherEnough: Boolean(stateRule?.isEitherEnough) && days !== null && hours !== null,
    minimumDayHours: stateNumbers.minimumDayHours,
    coreHours: stateRule?.coreHours ?? null,
    coreHoursAtHome: stateRule?.coreHoursAtHome ?? null,
  };
}

/** Gives "172 days and 688 hours", "180 days or 900 hours", "875 hours" or "No set days or hours". */
export function formatRequirement({ days, hours, isEitherEnough }) {
  const measures = [days && formatCount(days, 'day'), hours && formatCount(hours, 'hour')];
  return measures.filter(Boolean).join(isEitherEnough ? ' or ' : ' and ') || 'No set days or hours';
}

/** True where the state counts core hours, which shows the Core and Away from home switches. */
export function tracksCoreHours(target) {
  return Boolean(target?.stateRule?.coreHours);
}
