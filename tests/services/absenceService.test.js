import { createTestContext, logLessons } from '../support/testContext';

function markDays({ services, student }, fields) {
  return services.absences.mark({
    studentIds: [student.id],
    reason: 'sick',
    startDate: '2027-01-11',
    endDate: '2027-01-12',
    ...fields,
  });
}

const listAbsences = ({ services, schoolYear }) => services.absences.list(schoolYear);

test('lets a lesson take precedence over a day off, and reports it', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ date: '2027-01-11' }]);

  const result = await markDays(context);

  expect(result).toEqual({ schoolDayCount: 1 });
  expect(await listAbsences(context)).toMatchObject([{ date: '2027-01-12' }]);
});

test('replaces the reason of a day that is marked again', async () => {
  const context = await createTestContext();
  await markDays(context);

  await markDays(context, { reason: 'holiday', startDate: '2027-01-12' });

  expect(await listAbsences(context)).toMatchObject([{ reason: 'sick' }, { reason: 'holiday' }]);
});

test('uses none of the free lessons', async () => {
  const context = await createTestContext({ settings: { lifetimeEntryCount: 14 } });

  await markDays(context);

  expect(await context.services.settings.get()).toMatchObject({ lifetimeEntryCount: 14 });
});

test('removes the marks of the given students only', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  const [adaId, benId] = context.students.map(({ id }) => id);
  const range = { startDate: '2027-01-11', endDate: '2027-01-11' };
  await markDays(context, { ...range, studentIds: [adaId, benId] });

  await context.services.absences.remove({ ...range, studentIds: [adaId] });

  expect(await listAbsences(context)).toMatchObject([{ studentId: benId }]);
});

test.each([
  ['studentIds', []],
  ['reason', 'vacation'],
  ['startDate', '2027-02-30'],
  ['endDate', '2027-01-10'],
  ['endDate', '2029-01-10'],
])('refuses %s %j with a message for that field', async (fieldName, value) => {
  const context = await createTestContext();

  await expect(markDays(context, { [fieldName]: value })).rejects.toMatchObject({
    fieldErrors: { [fieldName]: expect.any(String) },
  });
});
