/** Returns the earliest and latest date of entries, which must not be empty. */
export function getDateRange(entries) {
  const dates = [...new Set(entries.map((entry) => entry.date))].sort();
  return { startDate: dates[0], endDate: dates[dates.length - 1] };
}
