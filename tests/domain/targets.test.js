import {
  buildTarget,
  findStateRule,
  formatRequirement,
  parseTargetNumbers,
  resolveRequirement,
} from '../../src/domain/targets';

function resolveFor(stateCode, { days = null, hours = null, ...enrollment } = {}) {
  return resolveRequirement(buildTarget(findStateRule(stateCode), { days, hours }), {
    grade: null,
    daysOverride: null,
    hoursOverride: null,
    ...enrollment,
  });
}

describe('resolveRequirement', () => {
  test('prefers the student’s override to the year’s custom number', () => {
    expect(resolveFor('NY', { grade: 8, hours: 800, hoursOverride: 700 }).hours).toBe(700);
  });

  test('prefers the year’s custom number to the grade band', () => {
    expect(resolveFor('NY', { grade: 8, hours: 800 }).hours).toBe(800);
  });

  test('resolves days and hours separately', () => {
    expect(resolveFor('CO', { hoursOverride: 700 })).toMatchObject({ days: 172, hours: 700 });
  });

  test.each([
    [1, 900],
    [6, 900],
    [7, 990],
    [12, 990],
  ])('gives New York’s grade %i %i hours', (grade, expectedHours) => {
    expect(resolveFor('NY', { grade }).hours).toBe(expectedHours);
  });

  test('uses the band with the most hours without a grade', () => {
    expect(resolveFor('NY').hours).toBe(990);
  });

  test('gives a grade outside every band no number', () => {
    expect(resolveFor('NY', { grade: 0 })).toMatchObject({ days: null, hours: null });
  });

  test.each([
    [0, null],
    [1, 6],
  ])('gives Kansas’s grade %i a minimum day of %s hours', (grade, expectedHours) => {
    expect(resolveFor('KS', { grade }).minimumDayHours).toBe(expectedHours);
  });
});

describe('parseTargetNumbers', () => {
  test.each([
    ['', null],
    [' 900 ', 900],
    ['1,000', 1000],
    ['962,5', 962.5],
  ])('reads hours "%s" as %s', (hours, expectedHours) => {
    expect(parseTargetNumbers({ hours })).toMatchObject({
      hours: expectedHours,
      errors: { hours: null },
    });
  });

  test.each(['0', '-1', '180.5', '367', 'abc'])('refuses days "%s"', (days) => {
    expect(parseTargetNumbers({ days }).errors.days).toMatch(/whole days from 1 to 366/);
  });

  test.each(['0', '-900', '4001', '1e3'])('refuses hours "%s"', (hours) => {
    expect(parseTargetNumbers({ hours }).errors.hours).toMatch(/hours from 1 to 4,000/);
  });
});

test.each([
  ['KY', '170 days and 1,062 hours'],
  ['WA', '180 days or 1,000 hours'],
  ['WI', '875 hours'],
  ['TX', 'No set days or hours'],
])('formats the requirement of %s as "%s"', (stateCode, expectedText) => {
  expect(formatRequirement(resolveFor(stateCode))).toBe(expectedText);
});
