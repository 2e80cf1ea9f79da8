import { createDraftPhoto, listStoredFiles } from '../support/photos';
import { createTestContext, logLessons } from '../support/testContext';

const TWO_STUDENTS = { studentNames: ['Ada', 'Ben'] };

test('trims a name and collapses its spaces', async () => {
  const { services } = await createTestContext();

  const student = await services.students.create({ name: '  Mary   Jane ' });

  expect(student.name).toBe('Mary Jane');
});

test('accepts a name of 40 emoji', async () => {
  const { services } = await createTestContext();

  await services.students.create({ name: '🦊'.repeat(40) });

  expect(await services.students.list()).toHaveLength(2);
});

test('refuses the name of an archived student', async () => {
  const { services, student } = await createTestContext(TWO_STUDENTS);
  await services.students.setArchived({ id: student.id, archived: true });

  await expect(services.students.create({ name: 'ADA' })).rejects.toMatchObject({
    fieldErrors: { name: 'You already have an archived student named Ada.' },
  });
});

test('adds no student when the own target is invalid', async () => {
  const { services } = await createTestContext();

  await expect(services.students.create({ name: 'Ben', days: 0 })).rejects.toMatchObject({
    code: 'INVALID_INPUT',
  });
  expect(await services.students.list()).toHaveLength(1);
});

test('refuses to archive the last active student', async () => {
  const { services, student } = await createTestContext();

  await expect(
    services.students.setArchived({ id: student.id, archived: true }),
  ).rejects.toMatchObject({ code: 'LAST_ACTIVE_STUDENT' });
});

test('refuses to delete the last active student beside an archived one', async () => {
  const { services, students } = await createTestContext(TWO_STUDENTS);
  await services.students.setArchived({ id: students[1].id, archived: true });

  await expect(services.students.delete(students[0].id)).rejects.toMatchObject({
    code: 'LAST_ACTIVE_STUDENT',
  });
});

test('deleting a student keeps only the sibling’s entry and photo files', async () => {
  const context = await createTestContext(TWO_STUDENTS);
  const [ada, ben] = context.students;
  const photos = [await createDraftPhoto(context)];
  await logLessons(context, [{ studentIds: [ada.id, ben.id], photos }]);

  await context.services.students.delete(ada.id);

  const entries = await context.services.entries.list({});
  expect(entries).toMatchObject([{ studentId: ben.id }]);
  const [{ fileUri, thumbnailUri }] = entries[0].photos;
  expect(await listStoredFiles(context)).toEqual([fileUri, thumbnailUri].sort());
});
