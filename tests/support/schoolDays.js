import { addDaysToDate } from '../../src/domain/dates';

/** Returns dayCount lessons for logLessons, one on each consecutive date from startDate. */
export function buildDailyLessons({ startDate = '2026-07-01', dayCount, ...lesson }) {
  return Array.from({ length: dayCount }, (_, index) => ({
    ...lesson,
    date: addDaysToDate(startDate, index),
  }));
}
