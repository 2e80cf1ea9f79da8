import * as fc from 'fast-check';

import { createTestContext, logLessons } from '../support/testContext';

const STUDENT_NAMES = ['Ada', 'Ben', 'Cora'];
const CORE_SUBJECT_NAMES = ['Math', 'Science'];
const DATES_IN_YEAR = ['2026-07-01', '2026-11-01', '2026-12-31', '2027-03-14', '2027-06-30'];
const DATES_OUTSIDE_YEAR = ['2026-06-30', '2027-07-01'];
const TENNESSEE_DAY_QUARTER_HOURS = 16;

const lessonArbitrary = fc.record({
  studentNames: fc.subarray(STUDENT_NAMES, { minLength: 1 }),
  subjectName: fc.constantFrom(...CORE_SUBJECT_NAMES, 'Art', 'PE'),
  date: fc.constantFrom(...DATES_IN_YEAR, ...DATES_OUTSIDE_YEAR),
  quarterHours: fc.integer({ min: 1, max: 20 }),
  isAwayFromHome: fc.boolean(),
});

/** Counts in whole quarter hours, with none of the app's code. */
function calculateExpectedTotals(lessons, studentName) {
  const quarterHoursByDate = {};
  const sums = { all: 0, core: 0, coreAtHome: 0 };
  for (const { studentNames, subjectName, date, quarterHours, isAwayFromHome } of lessons) {
    if (!studentNames.includes(studentName) || !DATES_IN_YEAR.includes(date)) continue;
    quarterHoursByDate[date] = (quarterHoursByDate[date] ?? 0) + quarterHours;
    sums.all += quarterHours;
    if (!CORE_SUBJECT_NAMES.includes(subjectName)) continue;
    sums.core += quarterHours;
    if (!isAwayFromHome) sums.coreAtHome += quarterHours;
  }
  const dayLengths = Object.values(quarterHoursByDate);
  return {
    dayCount: dayLengths.length,
    shortDayCount: dayLengths.filter((length) => length < TENNESSEE_DAY_QUARTER_HOURS).length,
    hours: sums.all / 4,
    coreHours: sums.core / 4,
    coreHoursAtHome: sums.coreAtHome / 4,
  };
}

async function getProgressAfterLessons(lessons) {
  const context = await createTestContext({
    studentNames: STUDENT_NAMES,
    target: { stateCode: 'TN' },
  });
  context.device.clock.setNow('2027-07-02T09:00:00');
  await logLessons(
    context,
    lessons.map(({ studentNames, subjectName, quarterHours, ...lesson }) => ({
      ...lesson,
      studentIds: studentNames.map((name) => context.students[STUDENT_NAMES.indexOf(name)].id),
      subjectId: context.subjects[subjectName].id,
      hours: quarterHours / 4,
    })),
  );
  return context.services.progress.getYearProgress(context.schoolYear.id);
}

test('totals agree with an independent calculation for generated lessons', async () => {
  const lessonsArbitrary = fc.array(lessonArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(lessonsArbitrary, async (lessons) => {
    const expectedTotals = STUDENT_NAMES.map((name) => calculateExpectedTotals(lessons, name));

    const { students, all } = await getProgressAfterLessons(lessons);

    expect(students.map(({ totals }) => totals)).toMatchObject(expectedTotals);
    expect(all.totals).toMatchObject({
      dayCount: DATES_IN_YEAR.filter((date) => lessons.some((each) => each.date === date)).length,
      hours: expectedTotals.reduce((sum, { hours }) => sum + hours, 0),
    });
  });

  await fc.assert(property, { seed: 20270110, numRuns: 50 });
});

test('All covers an archived student only in a year with their lessons', async () => {
  const context = await createTestContext({ studentNames: STUDENT_NAMES });
  const [, ben, cora] = context.students;
  await logLessons(context, [{ studentIds: [ben.id] }]);
  await context.services.students.setArchived({ id: ben.id, archived: true });
  await context.services.students.setArchived({ id: cora.id, archived: true });

  const { students } = await context.services.progress.getYearProgress(context.schoolYear.id);

  expect(students.map(({ student }) => student.name)).toEqual(['Ada', 'Ben']);
});

test('All has the largest days target, and no hours target when a student lacks one', async () => {
  const context = await createTestContext({ target: { stateCode: 'CUSTOM', days: 180 } });
  await context.services.students.create({ name: 'Ben', days: 200, hours: 900 });

  const { all } = await context.services.progress.getYearProgress(context.schoolYear.id);

  expect(all.requirement).toEqual({ days: 200, hours: null });
});
