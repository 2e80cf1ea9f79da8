import { buildDailyLessons } from '../support/schoolDays';
import { createTestContext, logLessons, TODAY } from '../support/testContext';

const getSuggestions = ({ services }) =>
  services.suggestions.get({ studentId: null, today: TODAY });

async function listSuggestedLessons(context) {
  const { lessons } = await getSuggestions(context);
  return lessons.map(({ students, subject, hours }) =>
    [...students.map(({ name }) => name), subject.name, hours].join(' '),
  );
}

test('ranks by frequency, then by recency', async () => {
  const context = await createTestContext();
  await logLessons(context, [
    ...buildDailyLessons({ startDate: '2027-01-11', dayCount: 2, hours: 1 }),
    { date: '2027-01-13', hours: 2 },
    { date: '2027-01-14', hours: 3 },
  ]);

  expect(await listSuggestedLessons(context)).toEqual(['Ada Math 1', 'Ada Math 3', 'Ada Math 2']);
});

test('keeps apart equal lessons that were saved separately', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  await logLessons(context, [{}]);
  context.device.clock.advance(60_000);
  await logLessons(context, [{ studentIds: [context.students[1].id] }]);

  expect(await listSuggestedLessons(context)).toEqual(['Ben Math 1', 'Ada Math 1']);
});

test('leaves an archived student out of a shared lesson', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  await logLessons(context, [{ studentIds: context.students.map(({ id }) => id) }]);

  await context.services.students.setArchived({ id: context.students[1].id, archived: true });

  expect(await listSuggestedLessons(context)).toEqual(['Ada Math 1']);
});

test('leaves out a hidden subject', async () => {
  const context = await createTestContext();
  await logLessons(context, [{}, { subjectId: context.subjects.Art.id }]);

  await context.services.subjects.setHidden({ id: context.subjects.Art.id, hidden: true });

  expect(await listSuggestedLessons(context)).toEqual(['Ada Math 1']);
});

test('after a long break suggests from the last three weeks of lessons', async () => {
  const context = await createTestContext();
  await logLessons(context, [
    { date: '2026-09-09', hours: 1 },
    { date: '2026-09-10', hours: 2 },
    { date: '2026-09-30', hours: 3 },
  ]);

  expect(await listSuggestedLessons(context)).toEqual(['Ada Math 3', 'Ada Math 2']);
});

test('carries over Away from home, so that core hours at home are not overstated', async () => {
  const context = await createTestContext({ target: { stateCode: 'MO' } });
  await logLessons(context, [{ isAwayFromHome: true }]);

  const { lessons } = await getSuggestions(context);

  expect(lessons[0].isAwayFromHome).toBe(true);
});

test('one field trip leaves the usual lesson at home', async () => {
  const context = await createTestContext({ target: { stateCode: 'MO' } });
  await logLessons(context, [
    ...buildDailyLessons({ startDate: '2027-01-18', dayCount: 2 }),
    { date: '2027-01-20', isAwayFromHome: true },
  ]);

  const { lessons } = await getSuggestions(context);

  expect(lessons.map(({ isAwayFromHome }) => isAwayFromHome)).toEqual([false, true]);
});

describe('with a day off today', () => {
  async function createSharedLessonContext(absentNames) {
    const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
    const { students, services } = context;
    await logLessons(context, [{ studentIds: students.map(({ id }) => id), date: '2027-01-20' }]);
    await services.absences.mark({
      studentIds: students.filter(({ name }) => absentNames.includes(name)).map(({ id }) => id),
      reason: 'sick',
      startDate: TODAY,
      endDate: TODAY,
    });
    return context;
  }

  test('leaves the absent student out of a shared lesson', async () => {
    const context = await createSharedLessonContext(['Ben']);

    expect(await listSuggestedLessons(context)).toEqual(['Ada Math 1']);
  });

  test('keeps the suggestions when every student is off', async () => {
    const context = await createSharedLessonContext(['Ada', 'Ben']);

    expect(await listSuggestedLessons(context)).toEqual(['Ada Ben Math 1']);
  });
});
