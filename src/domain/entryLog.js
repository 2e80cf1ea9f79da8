import { groupItems, sumBy } from './collections';
import { addDaysToDate } from './dates';

const MIN_DATE = '0001-01-01';
const MAX_DATE = '9999-12-31';

/** Lists the date ranges that no school year covers. Both lists are ordered latest first. */
export function listRangesOutsideSchoolYears(schoolYears) {
  const endDates = [MAX_DATE, ...schoolYears.map(({ startDate }) => addDaysToDate(startDate, -1))];
  const startDates = [...schoolYears.map(({ endDate }) => addDaysToDate(endDate, 1)), MIN_DATE];
  return startDates
    .map((startDate, index) => ({ startDate, endDate: endDates[index] }))
    .filter(({ startDate, endDate }) => startDate <= endDate);
}

/** Flattens entries into list items: for each date, a 'day' with its total and then each 'entry'. */
export function buildLogItems(entries) {
  return [...groupItems(entries, (entry) => entry.date)].flatMap(([date, dayEntries]) => [
    { type: 'day', key: date, date, hours: sumBy(dayEntries, (entry) => entry.hours) },
    ...dayEntries.map((entry, index) => ({
      type: 'entry',
      key: entry.id,
      entry,
      isFirst: index === 0,
      isLast: index === dayEntries.length - 1,
    })),
  ]);
}
