import { createTestContext, logLessons } from '../support/testContext';

test('starts with the eight default subjects, five of them core', async () => {
  const { services } = await createTestContext();

  const subjects = await services.subjects.list();

  expect(subjects.map(({ name, isCore }) => [name, isCore])).toEqual([
    ['Math', true],
    ['Reading', true],
    ['Writing', true],
    ['Science', true],
    ['History', true],
    ['Art', false],
    ['Music', false],
    ['PE', false],
  ]);
});

test.each([
  ['case and surrounding space', ' FRANÇAIS '],
  ['Unicode form', 'Franc\u0327ais'],
])('refuses a name that differs only in %s', async (_description, name) => {
  const { services } = await createTestContext();
  await services.subjects.create({ name: 'Français' });

  await expect(services.subjects.create({ name })).rejects.toMatchObject({
    code: 'DUPLICATE_SUBJECT',
  });
});

test.each([
  ['', 'Enter the subject’s name.'],
  ['x'.repeat(31), 'Use 30 characters or fewer. This name has 31.'],
])('refuses the name "%s"', async (name, expectedMessage) => {
  const { services } = await createTestContext();

  await expect(services.subjects.create({ name })).rejects.toMatchObject({
    fieldErrors: { name: expectedMessage },
  });
});

test('lets a subject change the case of its own name', async () => {
  const { services, subjects } = await createTestContext();

  await services.subjects.update({ ...subjects.Math, name: 'MATH' });

  expect(await services.subjects.list()).toContainEqual({ ...subjects.Math, name: 'MATH' });
});

test('keeps a hidden subject’s hours in the totals', async () => {
  const context = await createTestContext();
  const { services, subjects, schoolYear } = context;
  await logLessons(context, [{ hours: 2 }]);

  await services.subjects.setHidden({ id: subjects.Math.id, hidden: true });

  const { all } = await services.progress.getYearProgress(schoolYear.id);
  expect(all.totals.hours).toBe(2);
});

test('refuses to hide the last visible subject', async () => {
  const { services, subjects } = await createTestContext();
  const [lastSubject, ...otherSubjects] = Object.values(subjects);
  for (const { id } of otherSubjects) await services.subjects.setHidden({ id, hidden: true });

  await expect(
    services.subjects.setHidden({ id: lastSubject.id, hidden: true }),
  ).rejects.toMatchObject({ code: 'LAST_VISIBLE_SUBJECT' });
});
