import * as fc from 'fast-check';

import stateRules from '../../src/config/stateRules.json';
import { DATASETS } from '../../dev/sampleData/datasets';
import { seedDataset } from '../../dev/sampleData/seedDataset';
import { saveAbsences } from '../../src/db/absenceRepository';
import { insertPhotos } from '../../src/db/photoRepository';
import { addDaysToDate } from '../../src/domain/dates';
import {
  createFamilyContext,
  editBackup,
  listOrphanFiles,
  readRecords,
  saveBackup,
} from '../support/backups';
import { createEmptyContext, createTestContext, logLessons, TODAY } from '../support/testContext';

const ZIP_SIGNATURES = [
  [0x50, 0x4b, 3, 4],
  [0x50, 0x4b, 7, 8],
  [0x50, 0x4b, 1, 2],
  [0x50, 0x4b, 5, 6],
];

const fileBytes = fc
  .array(fc.oneof(fc.constantFrom(...ZIP_SIGNATURES), fc.array(fc.nat(255), { maxLength: 40 })))
  .map((parts) => Uint8Array.from([0xff, 0xd8, ...parts.flat()]));

const date = fc.nat(900).map((dayCount) => addDaysToDate(TODAY, -dayCount));

const lesson = fc.record({
  studentIndex: fc.nat(2),
  subjectName: fc.constantFrom('Math', 'Art', 'PE'),
  fields: fc.record({
    date,
    hours: fc.integer({ min: 1, max: 48 }).map((quarterCount) => quarterCount / 4),
    notes: fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('=1+1', "'quoted", 'a "b"\\\n\tc', 'null', '12', '📚'.repeat(2000)),
    ),
    isAwayFromHome: fc.boolean(),
  }),
  photos: fc.array(fc.tuple(fileBytes, fileBytes), { maxLength: 5 }),
  isDeleted: fc.boolean(),
});

const family = fc.record({
  stateCode: fc.constantFrom('CUSTOM', 'MO', 'NY', 'KS'),
  grade: fc.option(fc.nat(12)),
  lessons: fc.array(lesson, { maxLength: 8 }),
  absenceDates: fc.uniqueArray(date, { maxLength: 3 }),
  rolloverCount: fc.nat(2),
  isArchived: fc.boolean(),
});

async function attachPhoto({ database, device }, { entryId, sortOrder, contents }) {
  const id = device.createId();
  const paths = { fileUri: `photos/${id}.jpg`, thumbnailUri: `photos/${id}-thumbnail.jpg` };
  for (const [index, path] of Object.values(paths).entries()) {
    await device.files.writeBytes(device.files.resolveDocument(path), contents[index]);
  }
  const photo = { id, entryId, sortOrder, ...paths, width: 40, height: 30, takenAt: 1 };
  await database.transact((connection) => insertPhotos(connection, [photo]));
}

async function createFamily({
  stateCode,
  grade,
  lessons,
  absenceDates,
  rolloverCount,
  isArchived,
}) {
  const studentNames = ['Ada', 'Zoë “Z” O’Neil', '李明'];
  const context = await createTestContext({ studentNames, grade, target: { stateCode } });
  const { services, students, subjects } = context;
  for (const { studentIndex, subjectName, fields, photos, isDeleted } of lessons) {
    const [entryId] = await logLessons(context, [
      { ...fields, studentIds: [students[studentIndex].id], subjectId: subjects[subjectName].id },
    ]);
    for (const [sortOrder, contents] of photos.entries()) {
      await attachPhoto(context, { entryId, sortOrder, contents });
    }
    if (isDeleted) await services.entries.delete(entryId);
  }
  const absences = absenceDates.map((each) => ({
    date: each,
    studentId: students[1].id,
    reason: 'holiday',
  }));
  await context.database.transact((connection) => saveAbsences(connection, absences));
  for (let index = 0; index < rolloverCount; index += 1) await services.schoolYears.rollOver();
  await services.students.setArchived({ id: students[2].id, archived: isArchived });
  await services.subjects.setHidden({ id: subjects.Art.id, hidden: isArchived });
  return context;
}

async function restoreOnNewPhone(file) {
  const newPhone = await createEmptyContext();
  await newPhone.services.restore.apply(file);
  return newPhone;
}

test('back up, delete all and restore gives identical records and photo bytes', async () => {
  const property = fc.asyncProperty(family, async (description) => {
    const context = await createFamily(description);
    const expectedRecords = await readRecords(context);

    const file = await saveBackup(context);
    await context.services.storage.deleteAllData();
    await context.services.restore.apply(file);

    expect(await readRecords(context)).toEqual(expectedRecords);
  });

  await fc.assert(property, { seed: 20270121, numRuns: 30 });
});

test('keeps the creation order of lessons that span several pages', async () => {
  const context = await createEmptyContext();
  await seedDataset(context, DATASETS.oneYear);

  const newPhone = await restoreOnNewPhone(await saveBackup(context));

  const { entries } = await readRecords(newPhone);
  expect(entries.length).toBeGreaterThan(3000);
  expect(entries).toEqual((await readRecords(context)).entries);
});

test('accepts the copied rule of every state', async () => {
  const context = await createTestContext();
  for (const [index, { code }] of stateRules.entries()) {
    const year = 1970 + index;
    const range = { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
    const { id } = await context.services.schoolYears.create(range);
    await context.services.targets.update({ schoolYearId: id, stateCode: code });
  }
  const listRules = async (phone) =>
    (await readRecords(phone)).targets.map((target) => JSON.parse(target.stateRule));

  const newPhone = await restoreOnNewPhone(await saveBackup(context));

  expect(await listRules(newPhone)).toEqual([null, ...stateRules]);
});

test('restores over the same records, and leaves no old photo file', async () => {
  const context = await createFamilyContext();
  const expectedRecords = await readRecords(context);
  const file = await saveBackup(context);
  await logLessons(context, [{ notes: 'After the backup' }]);

  await context.services.restore.apply(file);

  expect(await readRecords(context)).toEqual(expectedRecords);
  expect(await listOrphanFiles(context)).toEqual([]);
});

test('restores a backup that another zip tool has compressed', async () => {
  const context = await createFamilyContext();
  const file = editBackup(await saveBackup(context), (contents) => {
    contents['photos/'] = new Uint8Array();
  });

  const newPhone = await restoreOnNewPhone(file);

  expect(await readRecords(newPhone)).toEqual(await readRecords(context));
});

test('backs up and restores the record of a photo whose file is missing', async () => {
  const context = await createFamilyContext();
  const { fileUri } = await context.connection.getFirstAsync('SELECT fileUri FROM photos');
  await context.device.files.remove(context.device.files.resolveDocument(fileUri));

  const backup = await context.services.backup.create();
  const newPhone = await restoreOnNewPhone(backup);

  expect(backup.missingPhotoCount).toBe(1);
  expect(await readRecords(newPhone)).toEqual(await readRecords(context));
});
