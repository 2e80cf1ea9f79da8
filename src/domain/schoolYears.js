import {
  addDaysToDate,
  addMonthsToDate,
  containsDate,
  formatDateRange,
  isValidDate,
} from './dates';

const MAX_SCHOOL_YEAR_MONTHS = 18;

/** Gives "2026–27", or "2027" for a year within one calendar year. */
export function getSchoolYearLabel({ startDate, endDate }) {
  const startYear = startDate.slice(0, 4);
  const endYear = endDate.slice(0, 4);
  return startYear === endYear ? startYear : `${startYear}–${endYear.slice(2)}`;
}

/** Returns the twelve months that contain date and start on an anniversary of anchorDate. */
function getTwelveMonthRange(date, anchorDate) {
  const getAnniversary = (yearCount) => addMonthsToDate(anchorDate, yearCount * 12);
  const yearDifference = Number(date.slice(0, 4)) - Number(anchorDate.slice(0, 4));
  const yearCount = getAnniversary(yearDifference) <= date ? yearDifference : yearDifference - 1;
  return {
    startDate: getAnniversary(yearCount),
    endDate: addDaysToDate(getAnniversary(yearCount + 1), -1),
  };
}

/** Returns the Jul 1 – Jun 30 range that contains date. */
export function getDefaultSchoolYearRange(date) {
  return getTwelveMonthRange(date, '2000-07-01');
}

export function findSchoolYear(schoolYears, date) {
  return schoolYears.find((schoolYear) => containsDate(schoolYear, date)) ?? null;
}

export function findActiveSchoolYear(schoolYears) {
  return schoolYears.find((schoolYear) => schoolYear.isActive) ?? null;
}

/**
 * Proposes a year for a date that no year contains. It ends on the same day of the year as the
 * active one and is shortened to fit between its neighbors.
 */
export function proposeSchoolYear(schoolYears, date) {
  const anchorDate = addDaysToDate(findActiveSchoolYear(schoolYears).endDate, 1);
  const range = getTwelveMonthRange(date, anchorDate);
  for (const { startDate, endDate } of schoolYears) {
    if (endDate < date && endDate >= range.startDate) range.startDate = addDaysToDate(endDate, 1);
    if (startDate > date && startDate <= range.endDate)
      range.endDate = addDaysToDate(startDate, -1);
  }
  return { ...range, label: getSchoolYearLabel(range) };
}

/** Returns the year that follows the active one: an existing year, or a proposal without an id. */
export function getNextSchoolYear(schoolYears) {
  const firstDate = addDaysToDate(findActiveSchoolYear(schoolYears).endDate, 1);
  const nextRange = getTwelveMonthRange(firstDate, firstDate);
  const [existingYear] = schoolYears
    .filter(({ startDate }) => containsDate(nextRange, startDate))
    .sort((left, right) => left.startDate.localeCompare(right.startDate));
  return existingYear ?? proposeSchoolYear(schoolYears, firstDate);
}

/** Returns a message for each invalid date field. A year with the same id is not an overlap. */
export function getSchoolYearErrors({ id, startDate, endDate }, schoolYears = []) {
  if (!isValidDate(startDate)) return { startDate: 'Choose the first day.' };
  if (!isValidDate(endDate)) return { endDate: 'Choose the last day.' };
  if (endDate < startDate) return { endDate: 'The last day can’t be before the first day.' };
  if (endDate >= addMonthsToDate(startDate, MAX_SCHOOL_YEAR_MONTHS)) {
    return { endDate: `A school year can be up to ${MAX_SCHOOL_YEAR_MONTHS} months long.` };
  }
  const otherYear = schoolYears.find(
    (other) => other.id !== id && other.startDate <= endDate && startDate <= other.endDate,
  );
  if (!otherYear) return {};
  const field = containsDate(otherYear, startDate) ? 'startDate' : 'endDate';
  return { [field]: `These dates overlap ${otherYear.label} (${formatDateRange(otherYear)}).` };
}
