import { listEntries } from '../db/entryListQueries';
import { listSchoolYears } from '../db/schoolYearRepository';
import { addDaysToDate } from '../domain/dates';
import { listRangesOutsideSchoolYears } from '../domain/entryLog';

/** A page ends with the first whole day that reaches this number of entries. */
const MIN_PAGE_SIZE = 100;

/** Lists the latest minCount matching entries, and the rest of the earliest one's day. */
async function listWholeDays(connection, filter, minCount) {
  const entries = await listEntries(connection, filter, {
    order: 'newestDateFirst',
    limit: minCount,
  });
  if (entries.length < minCount) return entries;

  const earliestDate = entries[entries.length - 1].date;
  const remainingEntries = await listEntries(
    connection,
    { ...filter, startDate: earliestDate, endDate: earliestDate },
    { offset: entries.filter(({ date }) => date === earliestDate).length },
  );
  return [...entries, ...remainingEntries];
}

export function createEntryLogService({ database }) {
  return {
    /**
     * Returns { entries, nextEndDate }: whole days up to pageEndDate (null for the first page) that
     * match filter within ranges, which are ordered latest first. nextEndDate is null at the end.
     */
    getPage: ({ ranges, ...filter }, pageEndDate) =>
      database.read(async (connection) => {
        let entries = [];
        for (const range of ranges) {
          const endDate = pageEndDate && pageEndDate < range.endDate ? pageEndDate : range.endDate;
          const rangeFilter = { ...filter, startDate: range.startDate, endDate };
          const minCount = MIN_PAGE_SIZE - entries.length;
          entries = entries.concat(await listWholeDays(connection, rangeFilter, minCount));
          if (entries.length >= MIN_PAGE_SIZE) {
            return { entries, nextEndDate: addDaysToDate(entries[entries.length - 1].date, -1) };
          }
        }
        return { entries, nextEndDate: null };
      }),

    hasEntriesOutsideSchoolYears: () =>
      database.read(async (connection) => {
        for (const range of listRangesOutsideSchoolYears(await listSchoolYears(connection))) {
          const entries = await listEntries(connection, range, { limit: 1 });
          if (entries.length > 0) return true;
        }
        return false;
      }),
  };
}
