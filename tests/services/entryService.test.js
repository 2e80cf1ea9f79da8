import { failNextStatement } from '../support/failures';
import { createTestContext, logLessons, TODAY } from '../support/testContext';

test('creates one entry for each student', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });

  await logLessons(context, [{ studentIds: context.students.map(({ id }) => id) }]);

  const entries = await context.services.entries.list({});
  expect(entries.map(({ student }) => student.name)).toEqual(['Ada', 'Ben']);
});

test('stores notes that look like SQL or JSON as text', async () => {
  const context = await createTestContext();
  const notes = `'); DROP TABLE entries; -- ["a", {"b": 1}] \\ 🦉\nsecond line`;

  const [entryId] = await logLessons(context, [{ notes }]);

  expect((await context.services.entries.get(entryId)).notes).toBe(notes);
});

test('keeps the creation order of a date after an edit', async () => {
  const context = await createTestContext();
  const entryIds = await logLessons(context, [{ notes: 'first' }, { notes: 'second' }]);
  context.device.clock.advance(60_000);

  await context.services.entries.update({ id: entryIds[0], hours: 2 });

  expect((await context.services.entries.list({})).map(({ id }) => id)).toEqual(entryIds);
});

test('edits an entry whose date is tomorrow after travel to an earlier time zone', async () => {
  const context = await createTestContext();
  const [id] = await logLessons(context, [{}]);
  context.device.clock.setNow('2027-01-20T22:00:00');

  await context.services.entries.update({ id, hours: 2 });

  expect(await context.services.entries.get(id)).toMatchObject({ date: TODAY, hours: 2 });
});

test('leaves no entry and no count when the write fails after the insert', async () => {
  const context = await createTestContext();
  failNextStatement(context, 'UPDATE settings');

  await expect(logLessons(context, [{}])).rejects.toThrow('disk is full');

  expect(await context.services.entries.list({})).toEqual([]);
  expect((await context.services.settings.get()).lifetimeEntryCount).toBe(0);
});
