import {
  addDaysToDate,
  formatRelativeDate,
  isValidDate,
  listDates,
  toDate,
} from '../../src/domain/dates';

test('takes the local date of an instant that is already tomorrow in UTC', () => {
  expect(toDate(Date.UTC(2027, 6, 1, 2))).toBe('2027-06-30');
});

test('lists each date once across the end of daylight saving', () => {
  expect(listDates('2026-10-31', '2026-11-02')).toEqual(['2026-10-31', '2026-11-01', '2026-11-02']);
});

test('adds a day into February 29 of a leap year', () => {
  expect(addDaysToDate('2028-02-28', 1)).toBe('2028-02-29');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '', null])('refuses %j as a date', (date) => {
  expect(isValidDate(date)).toBe(false);
});

test.each([
  ['2027-01-21', 'Today'],
  ['2027-01-20', 'Yesterday'],
  ['2027-01-04', 'Monday, Jan 4'],
  ['2026-12-18', 'Friday, Dec 18, 2026'],
])('formats %s relative to 2027-01-21 as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-21')).toBe(expectedText);
});
