import { getNearestMonth, listWeeks } from '../../src/domain/calendar';

/** Gives each week as day numbers, with 0 for a day of another month. */
function listDayNumbers(month) {
  return listWeeks(month).map((week) => week.map((date) => Number(date?.slice(8) ?? 0)));
}

test('lays out February 2028 with its leap day', () => {
  expect(listDayNumbers('2028-02-01')).toEqual([
    [0, 0, 1, 2, 3, 4, 5],
    [6, 7, 8, 9, 10, 11, 12],
    [13, 14, 15, 16, 17, 18, 19],
    [20, 21, 22, 23, 24, 25, 26],
    [27, 28, 29, 0, 0, 0, 0],
  ]);
});

test('skips no day of March 2027, when daylight saving time starts', () => {
  expect(listDayNumbers('2027-03-01')).toEqual([
    [0, 1, 2, 3, 4, 5, 6],
    [7, 8, 9, 10, 11, 12, 13],
    [14, 15, 16, 17, 18, 19, 20],
    [21, 22, 23, 24, 25, 26, 27],
    [28, 29, 30, 31, 0, 0, 0],
  ]);
});

test('repeats no day of November 2026, when daylight saving time ends', () => {
  expect(listDayNumbers('2026-11-01')).toEqual([
    [1, 2, 3, 4, 5, 6, 7],
    [8, 9, 10, 11, 12, 13, 14],
    [15, 16, 17, 18, 19, 20, 21],
    [22, 23, 24, 25, 26, 27, 28],
    [29, 30, 0, 0, 0, 0, 0],
  ]);
});

test.each([
  ['2026-02-01', 4],
  ['2027-01-01', 6],
])('gives month %s %i weeks', (month, expectedWeekCount) => {
  expect(listWeeks(month)).toHaveLength(expectedWeekCount);
});

test.each([
  ['2026-05-03', '2026-08-01'],
  ['2027-01-21', '2027-01-01'],
  ['2028-01-21', '2027-05-01'],
])('finds that the school year’s nearest month to %s is %s', (date, expectedMonth) => {
  const schoolYear = { startDate: '2026-08-17', endDate: '2027-05-28' };

  expect(getNearestMonth(schoolYear, date)).toBe(expectedMonth);
});
