import { calculatePace } from '../../src/domain/pace';

const SCHOOL_YEAR = { startDate: '2026-07-01', endDate: '2027-06-30' };
const NO_REQUIREMENT = { days: null, hours: null, coreHours: null, coreHoursAtHome: null };

/** By default 10 school days and 40 hours over the 20 days that end on 2027-01-20. */
function getPace({ requirement, totals, today = '2027-01-20' }) {
  const progress = {
    dailyTotals: [{ date: '2027-01-01' }],
    totals: { dayCount: 10, shortDayCount: 0, hours: 40, coreHours: 0, ...totals },
    requirement: { ...NO_REQUIREMENT, ...requirement },
    isReached: false,
  };
  return calculatePace(progress, SCHOOL_YEAR, today);
}

test('measures the rate from the first lesson rather than the start of the year', () => {
  const pace = getPace({ requirement: { hours: 60 } });

  expect(pace.projections[0].finishDate).toBe('2027-01-30');
});

test('gives no pace before the tenth school day', () => {
  expect(getPace({ requirement: { hours: 60 }, totals: { dayCount: 9 } })).toBeNull();
});

test('gives no pace when the clock is before the first lesson', () => {
  expect(getPace({ requirement: { hours: 60 }, today: '2026-12-01' })).toBeNull();
});

test('rounds the weekly hours up, so that they suffice', () => {
  // 461 hours in 23 weeks is 20.04 a week.
  const pace = getPace({ requirement: { hours: 501 } });

  expect(pace.projections[0]).toEqual({ name: 'hours', finishDate: null, weeklyAmount: 21 });
});

test.each([
  ['hundreds of hours a week', '2027-06-10'],
  ['the last day of the year', '2027-06-30'],
])('gives no weekly figure for %s', (_, today) => {
  const pace = getPace({ requirement: { hours: 900 }, today });

  expect(pace.projections[0]).toEqual({ name: 'hours', finishDate: null, weeklyAmount: null });
});

test('projects days from full days only', () => {
  const pace = getPace({ requirement: { days: 10 }, totals: { shortDayCount: 5 } });

  expect(pace.projections[0].finishDate).toBe('2027-02-09');
});

test('is behind on a measure with nothing logged', () => {
  expect(getPace({ requirement: { hours: 60, coreHours: 30 } }).isOnPace).toBe(false);
});

test.each([true, false])(
  'with isEitherEnough %s and only days on time, isOnPace is the same',
  (isEitherEnough) => {
    const pace = getPace({ requirement: { days: 20, hours: 900, isEitherEnough } });

    expect(pace.isOnPace).toBe(isEitherEnough);
  },
);
