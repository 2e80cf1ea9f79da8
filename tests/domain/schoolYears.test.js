import {
  getDefaultSchoolYearRange,
  getNextSchoolYear,
  getSchoolYearErrors,
  proposeSchoolYear,
} from '../../src/domain/schoolYears';

const ACTIVE_YEAR = {
  id: 'active',
  label: '2026–27',
  startDate: '2026-07-01',
  endDate: '2027-06-30',
  isActive: true,
};

test.each([
  ['2027-06-30', '2026-07-01', '2027-06-30'],
  ['2027-07-01', '2027-07-01', '2028-06-30'],
])('the default year on %s is %s to %s', (date, startDate, endDate) => {
  expect(getDefaultSchoolYearRange(date)).toEqual({ startDate, endDate });
});

test('the next year starts the day after the active one and lasts twelve months', () => {
  expect(getNextSchoolYear([{ ...ACTIVE_YEAR, endDate: '2027-05-28' }])).toEqual({
    label: '2027–28',
    startDate: '2027-05-29',
    endDate: '2028-05-28',
  });
});

test('a proposed year ends before the year that follows it', () => {
  const schoolYears = [{ ...ACTIVE_YEAR, startDate: '2026-06-01' }];

  expect(proposeSchoolYear(schoolYears, '2026-03-02')).toMatchObject({
    startDate: '2025-07-01',
    endDate: '2026-05-31',
  });
});

describe('getSchoolYearErrors', () => {
  test('accepts a year that starts the day after another ends', () => {
    const range = { startDate: '2027-07-01', endDate: '2028-06-30' };

    expect(getSchoolYearErrors(range, [ACTIVE_YEAR])).toEqual({});
  });

  test('does not compare a year with itself', () => {
    expect(getSchoolYearErrors(ACTIVE_YEAR, [ACTIVE_YEAR])).toEqual({});
  });

  test.each([
    ['startDate', '2027-06-30', '2028-06-29'],
    ['endDate', '2025-07-02', '2026-07-01'],
    ['endDate', '2026-06-01', '2027-07-31'],
  ])('names the overlapped year at %s for %s to %s', (fieldName, startDate, endDate) => {
    expect(getSchoolYearErrors({ startDate, endDate }, [ACTIVE_YEAR])).toEqual({
      [fieldName]: 'These dates overlap 2026–27 (Jul 1, 2026 – Jun 30, 2027).',
    });
  });

  test('refuses a year longer than 18 months', () => {
    expect(getSchoolYearErrors({ startDate: '2026-07-01', endDate: '2028-01-01' })).toEqual({
      endDate: 'A school year can be up to 18 months long.',
    });
  });
});
