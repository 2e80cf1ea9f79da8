// Each operation's plan(system, records, input) returns null when it does not apply, or
// { run, expectedRecords }: the call to the app, and the reference's records once that succeeds.
// maxCallIndex is about the number of storage calls that it makes, and bounds where a fault falls.
import * as fc from 'fast-check';

import { readStoredFile, writeExternalFile } from '../support/backups';
import { createDraftPhoto } from '../support/photos';
import { launchServices } from '../support/storageCalls';
import * as reference from './reference';

const DATES = ['2026-06-30', '2026-07-01', '2027-01-21', '2027-06-30', '2027-07-01', '2028-01-10'];

const index = fc.nat(20);
const photoCount = fc.nat(2);
const lessonFields = fc.record({
  date: fc.constantFrom(...DATES),
  hours: fc.integer({ min: 1, max: 48 }).map((quarterCount) => quarterCount / 4),
  notes: fc.constantFrom('', 'Fractions', '“Señor” 📚\nline two'),
});

function pickItem(items, itemIndex) {
  return items[itemIndex % items.length];
}

/** Each photo has its own width, so that no two have equal contents. */
async function createPhotos(system, count) {
  const photos = [];
  const contents = [];
  while (photos.length < count) {
    system.photoCount += 1;
    const photo = await createDraftPhoto(system, { width: system.photoCount, height: 1 });
    photos.push(photo);
    contents.push(await readStoredFile(system.device, photo.fileUri));
  }
  return { photos, contents };
}

const create = {
  weight: 6,
  maxCallIndex: 40,
  input: fc.record({
    fields: lessonFields,
    studentCount: fc.integer({ min: 1, max: 2 }),
    photoCount,
  }),
  async plan(system, records, input) {
    const studentIds = records.students.slice(-input.studentCount).map(({ id }) => id);
    const { photos, contents } = await createPhotos(system, input.photoCount);
    const ids = system.predictIds(studentIds.length);
    const entries = studentIds.map((studentId, studentIndex) => ({
      ...input.fields,
      id: ids[studentIndex],
      studentId,
      photos: contents,
    }));
    const subjectId = system.subjects.Math.id;
    return {
      run: () => system.services.entries.create({ ...input.fields, studentIds, subjectId, photos }),
      expectedRecords: reference.addEntries(records, entries),
      newPhotoContents: contents,
      createdEntryCount: entries.length,
    };
  },
};

/** Changes the fields, removes the first photo and adds new ones. */
const edit = {
  weight: 3,
  maxCallIndex: 35,
  input: fc.record({ index, fields: lessonFields, photoCount }),
  async plan(system, records, input) {
    const entry = pickItem(records.entries, input.index);
    if (!entry) return null;
    const { id } = entry;
    const keptPhotos = (await system.services.entries.get(id)).photos.slice(1, 4);
    const { photos, contents } = await createPhotos(system, input.photoCount);
    return {
      run: () =>
        system.services.entries.update({ id, ...input.fields, photos: [...keptPhotos, ...photos] }),
      expectedRecords: reference.changeEntry(records, id, {
        ...input.fields,
        photos: [...entry.photos.slice(1, 4), ...contents],
      }),
      newPhotoContents: contents,
    };
  },
};

const deleteEntry = {
  weight: 2,
  maxCallIndex: 6,
  input: index,
  plan({ services }, records, entryIndex) {
    const entry = pickItem(records.entries, entryIndex);
    if (!entry) return null;
    return {
      run: () => services.entries.delete(entry.id),
      expectedRecords: reference.removeEntry(records, entry.id),
    };
  },
};

const toggleArchived = {
  weight: 2,
  maxCallIndex: 4,
  input: index,
  plan({ services }, records, studentIndex) {
    const { id, archived } = pickItem(records.students, studentIndex);
    if (!reference.hasOtherActiveStudent(records, id)) return null;
    return {
      run: () => services.students.setArchived({ id, archived: !archived }),
      expectedRecords: reference.setArchived(records, id, !archived),
    };
  },
};

const deleteStudent = {
  weight: 1,
  maxCallIndex: 8,
  input: index,
  plan({ services }, records, studentIndex) {
    const { id } = pickItem(records.students, studentIndex);
    if (!reference.hasOtherActiveStudent(records, id)) return null;
    return {
      run: () => services.students.delete(id),
      expectedRecords: reference.removeStudent(records, id),
    };
  },
};

const rollOver = {
  weight: 1,
  maxCallIndex: 12,
  plan: ({ services }, records) => ({
    run: () => services.schoolYears.rollOver(),
    expectedRecords: reference.addSchoolYear(records),
  }),
};

const backUp = {
  weight: 3,
  maxCallIndex: 70,
  plan: (system, records) => ({
    async run() {
      const { uri } = await system.services.backup.create();
      const file = writeExternalFile(await system.device.files.readBytes(uri));
      system.backups.push({ file, records });
    },
    expectedRecords: records,
  }),
};

const restore = {
  weight: 4,
  maxCallIndex: 110,
  input: index,
  plan({ services, backups }, _records, backupIndex) {
    const backup = pickItem(backups, backupIndex);
    if (!backup) return null;
    return { run: () => services.restore.apply(backup.file), expectedRecords: backup.records };
  },
};

const relaunch = {
  weight: 1,
  maxCallIndex: 20,
  plan: (system, records) => ({
    async run() {
      system.services = await launchServices(system.device);
    },
    expectedRecords: records,
  }),
};

export const OPERATIONS = {
  create,
  edit,
  deleteEntry,
  toggleArchived,
  deleteStudent,
  rollOver,
  backUp,
  restore,
  relaunch,
};
