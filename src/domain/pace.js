import { addDaysToDate, countDaysBetween } from './dates';
import { listMeasures } from './progress';

const MIN_SCHOOL_DAY_COUNT = 10;
const DAYS_PER_WEEK = 7;
const MAX_WEEKLY_HOURS = 60;

/** Returns null where a weekly figure misleads: under a week remains, or no week could hold it. */
function calculateWeeklyAmount({ name, total, required }, remainingDayCount) {
  if (remainingDayCount < DAYS_PER_WEEK) return null;
  const weeklyAmount = Math.ceil(((required - total) * DAYS_PER_WEEK) / remainingDayCount);
  return weeklyAmount <= (name === 'days' ? DAYS_PER_WEEK : MAX_WEEKLY_HOURS) ? weeklyAmount : null;
}

function projectMeasure(measure, { today, elapsedDayCount, remainingDayCount }) {
  const { name, total, required } = measure;
  // A total of 0 gives Infinity, which is past the end of any year.
  const neededDayCount = Math.ceil(((required - total) * elapsedDayCount) / total);
  if (neededDayCount <= remainingDayCount) {
    return { name, finishDate: addDaysToDate(today, neededDayCount), weeklyAmount: null };
  }
  return {
    name,
    finishDate: null,
    weeklyAmount: calculateWeeklyAmount(measure, remainingDayCount),
  };
}

/**
 * Projects each unmet measure at the student's rate since the first lesson of the year. A projection
 * has a finishDate within the year, or else the weeklyAmount still needed, or neither. Returns null
 * before MIN_SCHOOL_DAY_COUNT school days, after the year, and with no target left to reach.
 */
export function calculatePace({ dailyTotals, totals, requirement, isReached }, schoolYear, today) {
  const measures = listMeasures(totals, requirement).filter((each) => each.total < each.required);
  if (isReached || measures.length === 0 || totals.dayCount < MIN_SCHOOL_DAY_COUNT) return null;
  const firstDate = dailyTotals[0].date;
  if (today < firstDate || today > schoolYear.endDate) return null;

  const period = {
    today,
    elapsedDayCount: countDaysBetween(firstDate, today) + 1,
    remainingDayCount: countDaysBetween(today, schoolYear.endDate),
  };
  const projections = measures.map((measure) => projectMeasure(measure, period));
  const isOnTime = ({ finishDate }) => finishDate !== null;
  return {
    projections,
    isOnPace: requirement.isEitherEnough ? projections.some(isOnTime) : projections.every(isOnTime),
  };
}
