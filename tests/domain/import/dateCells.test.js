import { CSV_HEADER, getRefusalMessage, parseLines } from '../../support/importFiles';

function parseDates(dates, options) {
  return parseLines([CSV_HEADER, ...dates.map((date) => `"${date}",Ada,Math,1,`)], options);
}

test.each([
  '2026-09-14',
  '2026/9/14',
  '20260914',
  '9/14/2026',
  '09-14-26',
  '14.09.2026',
  'Sep 14, 2026',
  'Sept. 14th 2026',
  'Monday, September 14, 2026',
  '14 September 2026',
  '14-Sep-26',
  '9/14/2026 9:30 AM',
  '2026-09-14T21:30:00-05:00',
  '2026-09-14T00:00:00.000Z',
])('reads %s as September 14', (text) => {
  expect(parseDates([text]).entries).toMatchObject([{ date: '2026-09-14' }]);
});

test.each([
  ['', /date is empty/],
  ['9/14', /with its year/],
  ['26-09-14', /isn’t a full date/],
  ['2026-09-15T02:00:00Z', /isn’t a full date/],
  ['46279', /Format the column as dates/],
  ['Sep-26', /isn’t a full date/],
  ['Mon 9/15/2026', /would be Tuesday, Sep 15, 2026/],
  ['2026-02-30', /isn’t a day on the calendar/],
  ['1926-09-14', /before 1990/],
  ['2027-01-22', /in the future/],
])('rejects the date %j', (text, reason) => {
  expect(parseDates([text]).rejectedRows).toMatchObject([
    { field: 'date', reason: expect.stringMatching(reason) },
  ]);
});

test('accepts today', () => {
  expect(parseDates(['2027-01-21']).entries).toHaveLength(1);
});

test('reads slash dates month first and says so', () => {
  expect(parseDates(['9/1/2026']).dateReading).toEqual({
    order: 'monthFirst',
    isCertain: false,
    example: { text: '9/1/2026', date: '2026-09-01' },
  });
});

test('reads every date day first when one can only be day first', () => {
  const { entries } = parseDates(['1/9/2026', '14/9/2026']);

  expect(entries.map((entry) => entry.date)).toEqual(['2026-09-01', '2026-09-14']);
});

test('follows dateOrder when the dates allow both orders', () => {
  const { entries } = parseDates(['1/9/2026'], { dateOrder: 'dayFirst' });

  expect(entries).toMatchObject([{ date: '2026-09-01' }]);
});

test('refuses a file with both orders, naming a line of each', () => {
  expect(getRefusalMessage(() => parseDates(['9/14/2026', '15/9/2026']))).toMatch(
    /“9\/14\/2026” on line 2 has the month first, but “15\/9\/2026” on line 3/,
  );
});

test('asks for the order of dates with periods', () => {
  expect(getRefusalMessage(() => parseDates(['01.09.2026']))).toMatch(
    /could be Jan 9, 2026 or Sep 1, 2026/,
  );
});

describe('without a year', () => {
  const schoolYear = { startDate: '2026-07-01', endDate: '2027-06-30', label: '2026–27' };

  test('returns an example for the question about the year', () => {
    expect(parseDates(['9/1/2026', 'Mon 9/14']).yearlessDateText).toBe('Mon 9/14');
  });

  test.each([
    ['9/14', '2026-09-14'],
    ['Mon 9/14', '2026-09-14'],
    ['14-Sep', '2026-09-14'],
    ['September 14th', '2026-09-14'],
    ['7/1', '2026-07-01'],
    ['1/5', '2027-01-05'],
  ])('reads %s in schoolYear as %s', (text, date) => {
    expect(parseDates([text], { schoolYear }).entries).toMatchObject([{ date }]);
  });

  test.each([
    ['a weekday of another year', 'Sun 9/14', {}, /would be Monday, Sep 14, 2026/],
    ['a date outside a short year', '8/20', { startDate: '2026-09-01' }, /isn’t one day of/],
    ['a date that a long year has twice', '7/20', { endDate: '2027-08-31' }, /isn’t one day of/],
  ])('rejects %s', (_description, text, range, reason) => {
    const { rejectedRows } = parseDates([text], { schoolYear: { ...schoolYear, ...range } });

    expect(rejectedRows).toMatchObject([{ reason: expect.stringMatching(reason) }]);
  });
});
