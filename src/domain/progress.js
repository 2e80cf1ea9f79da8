// Hours are multiples of 0.25, which binary floating point adds without error.
import { sumBy } from './collections';

/** True when the state sets a minimum length for each day and this day's hours are below it. */
export function isShortDay(hours, { minimumDayHours }) {
  return minimumDayHours !== null && hours < minimumDayHours;
}

/** Sums one student's daily totals, which hold one item per school day. */
export function calculateTotals(dailyTotals, requirement) {
  return {
    dayCount: dailyTotals.length,
    shortDayCount: dailyTotals.filter((day) => isShortDay(day.hours, requirement)).length,
    entryCount: sumBy(dailyTotals, (day) => day.entryCount),
    hours: sumBy(dailyTotals, (day) => day.hours),
    coreHours: sumBy(dailyTotals, (day) => day.coreHours),
    coreHoursAtHome: sumBy(dailyTotals, (day) => day.coreHoursAtHome),
  };
}

/** Returns min(1, total / required), or 0 when nothing is required. */
export function getProgressRatio(total, required) {
  return required ? Math.min(1, total / required) : 0;
}

/** Short days count as school days but not toward reaching the days target. */
export function countFullDays(totals) {
  return totals.dayCount - totals.shortDayCount;
}

/** Lists { name, total, required } for each measure that has a target. */
export function listMeasures(totals, requirement) {
  return Object.entries({
    days: countFullDays(totals),
    hours: totals.hours,
    coreHours: totals.coreHours,
    coreHoursAtHome: totals.coreHoursAtHome,
  })
    .map(([name, total]) => ({ name, total, required: requirement[name] }))
    .filter(({ required }) => required !== null);
}

export function isTargetReached(totals, requirement) {
  const measures = listMeasures(totals, requirement);
  const isMet = ({ total, required }) => total >= required;
  if (measures.length === 0) return false;
  return requirement.isEitherEnough ? measures.some(isMet) : measures.every(isMet);
}

/** Combines students' progress for "All". A measure that any student lacks has no target. */
export function combineProgress(studentProgresses) {
  const dates = studentProgresses.flatMap(({ dailyTotals }) => dailyTotals.map((day) => day.date));
  const requiredDays = studentProgresses.map(({ requirement }) => requirement.days);
  const requiredHours = studentProgresses.map(({ requirement }) => requirement.hours);
  return {
    totals: {
      dayCount: new Set(dates).size,
      entryCount: sumBy(studentProgresses, ({ totals }) => totals.entryCount),
      hours: sumBy(studentProgresses, ({ totals }) => totals.hours),
    },
    requirement: {
      days: requiredDays.includes(null) ? null : Math.max(...requiredDays),
      hours: requiredHours.includes(null) ? null : sumBy(requiredHours, (hours) => hours),
    },
    isReached: studentProgresses.every(({ isReached }) => isReached),
  };
}
