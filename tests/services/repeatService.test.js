import { saveAbsences } from '../../src/db/absenceRepository';
import { getSettings } from '../../src/db/settingsRepository';
import { createDraftPhoto } from '../support/photos';
import { createTestContext, logLessons, TODAY } from '../support/testContext';

const DATES = { sourceDate: '2027-01-20', date: TODAY };

function logSourceLessons(context, lessons) {
  return logLessons(
    context,
    lessons.map((lesson) => ({ date: DATES.sourceDate, ...lesson })),
  );
}

function markSickToday({ database, student }) {
  const absence = { studentId: student.id, date: TODAY, reason: 'sick' };
  return database.transact((connection) => saveAbsences(connection, [absence]));
}

describe('getChecklist', () => {
  async function listLoggedFlags({ services }) {
    const { entries } = await services.repeat.getChecklist(DATES);
    return entries.map((entry) => entry.isAlreadyLogged);
  }

  test.each([
    ['matches equal lessons one for one', [1, 1, 1], [1, 1], [true, true, false]],
    ['prefers the lesson with the same hours', [1, 0.5], [0.5], [false, true]],
    ['matches a lesson of the subject with other hours', [1, 0.5], [2], [true, false]],
  ])('%s', async (_, sourceHours, existingHours, expectedFlags) => {
    const context = await createTestContext();
    await logSourceLessons(
      context,
      sourceHours.map((hours) => ({ hours })),
    );
    await logLessons(
      context,
      existingHours.map((hours) => ({ hours })),
    );

    expect(await listLoggedFlags(context)).toEqual(expectedFlags);
  });

  test('matches neither another student’s lesson nor another subject', async () => {
    const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
    await logSourceLessons(context, [{}]);
    await logLessons(context, [
      { studentIds: [context.students[1].id] },
      { subjectId: context.subjects.Art.id },
    ]);

    expect(await listLoggedFlags(context)).toEqual([false]);
  });

  test('includes a student whose day off already has a lesson', async () => {
    const context = await createTestContext();
    await logSourceLessons(context, [{}]);
    await markSickToday(context);
    await logLessons(context, [{ subjectId: context.subjects.Art.id }]);

    const { entries } = await context.services.repeat.getChecklist(DATES);

    expect(entries).toHaveLength(1);
  });
});

describe('copyEntries', () => {
  test('copies hours and location, without notes or photos', async () => {
    const context = await createTestContext();
    const photos = [await createDraftPhoto(context)];
    const lesson = { hours: 1.25, isAwayFromHome: true, notes: 'Museum', photos };
    const entryIds = await logSourceLessons(context, [lesson]);

    await context.services.repeat.copyEntries({ ...DATES, entryIds });

    expect(await context.services.entries.list({ startDate: TODAY })).toMatchObject([
      { hours: 1.25, isAwayFromHome: true, notes: '', photos: [] },
    ]);
  });

  test('counts the copies toward the free limit, which they may fill exactly', async () => {
    const context = await createTestContext({ settings: { lifetimeEntryCount: 10 } });
    const entryIds = await logSourceLessons(context, [{}, {}]);

    await context.services.repeat.copyEntries({ ...DATES, entryIds });

    expect(await context.database.read(getSettings)).toMatchObject({ lifetimeEntryCount: 14 });
  });

  test('copies nothing for a student who is off', async () => {
    const context = await createTestContext();
    const entryIds = await logSourceLessons(context, [{}]);
    await markSickToday(context);

    const copying = context.services.repeat.copyEntries({ ...DATES, entryIds });

    await expect(copying).rejects.toMatchObject({ userMessage: 'Choose at least one lesson.' });
  });

  test.each([
    ['a future date', '2027-01-22'],
    ['the source date', '2027-01-20'],
    ['a date that does not exist', '2026-02-30'],
  ])('refuses %s', async (_, date) => {
    const context = await createTestContext();
    const entryIds = await logSourceLessons(context, [{}]);

    const copying = context.services.repeat.copyEntries({ ...DATES, date, entryIds });

    await expect(copying).rejects.toMatchObject({ fieldErrors: { date: expect.any(String) } });
  });
});
