import { PHOTO_DIRECTORY } from '../../src/config/storageLocations';
import { insertEntries } from '../../src/db/entryRepository';
import { insertPhotos } from '../../src/db/photoRepository';
import { updateSettings } from '../../src/db/settingsRepository';
import { groupItems } from '../../src/domain/collections';
import { addMonthsToDate, listDates, toDate, toLocalNoon } from '../../src/domain/dates';
import { getDefaultSchoolYearRange } from '../../src/domain/schoolYears';
import { createServices } from '../../src/services';
import { copyPhoto, createPhoto, removePhotoFiles } from '../../src/services/photoFiles';
import { SAMPLE_NOTES } from './sampleNotes';

const LESSON_HOURS = [0.5, 0.75, 1, 1, 1, 1.25, 1.5];
const DAILY_SUBJECT_COUNT = 2;
const LAST_BACKUP_AGE_MS = 6 * 24 * 60 * 60 * 1000;

/** Returns a generator of integers below a bound (Park–Miller), the same for the same seed. */
function createRandom(seed) {
  let state = (Math.abs(seed) % 2147483646) + 1;
  return (bound) => {
    state = (state * 48271) % 2147483647;
    return state % bound;
  };
}

/** Returns the last dayCount weekdays up to today, and always today itself. */
function listSchoolDates({ startDate, endDate }, today, dayCount) {
  const isSchoolDate = (date) => date === today || ![0, 6].includes(toLocalNoon(date).getDay());
  const dates = listDates(startDate, endDate < today ? endDate : today).filter(isSchoolDate);
  return dates.slice(Math.max(0, dates.length - dayCount));
}

function buildEntries({ dates, students, subjects, lessonsPerDay, getRandom, createId }) {
  const pickItem = (items) => items[getRandom(items.length)];
  const otherSubjects = subjects.slice(DAILY_SUBJECT_COUNT);
  return dates.flatMap((date) => {
    const firstIndex = getRandom(otherSubjects.length);
    return Array.from({ length: lessonsPerDay }).flatMap((_, index) => {
      const isDaily = index < DAILY_SUBJECT_COUNT;
      const subject = isDaily
        ? subjects[index]
        : otherSubjects[(firstIndex + index) % otherSubjects.length];
      const hours = isDaily ? 1 - index / 2 : pickItem(LESSON_HOURS);
      const notes = pickItem(SAMPLE_NOTES[subject.name] ?? ['']);
      const createdAt = toLocalNoon(date).getTime() + index * 60_000;
      return students.map((student, studentIndex) => ({
        id: createId(),
        studentId: student.id,
        subjectId: subject.id,
        date,
        // The third student has shorter lessons, so that the family's paces differ.
        hours: studentIndex === 2 && !isDaily ? 0.25 : hours,
        notes,
        isAwayFromHome: subject.name === 'PE',
        createdAt,
        updatedAt: createdAt,
      }));
    });
  });
}

/** Attaches a work sample to photoLessonCount recent entries of the sample's subject. */
async function createPhotos(device, { entries, subjects, workSamples, photoLessonCount }) {
  const entriesBySubjectId = groupItems(entries, (entry) => entry.subjectId);
  const photos = [];
  for (const [subjectName, uri] of Object.entries(workSamples)) {
    const subject = subjects.find(({ name }) => name === subjectName);
    const count = Math.ceil(photoLessonCount / Object.keys(workSamples).length);
    const recentEntries = (entriesBySubjectId.get(subject.id) ?? []).slice(-count);
    const original = await createPhoto(device, uri, PHOTO_DIRECTORY);
    for (const entry of recentEntries) {
      photos.push({
        ...(await copyPhoto(device, original, PHOTO_DIRECTORY)),
        entryId: entry.id,
        sortOrder: 0,
      });
    }
    await removePhotoFiles(device.files, [original]);
  }
  return photos;
}

/** Fills an empty database with a dataset. workSamples maps a subject name to an image URI. */
export async function seedDataset({ database, device }, dataset, workSamples = {}) {
  const services = createServices({ database, device });
  const today = toDate(device.clock.getNow());
  const ranges = Array.from({ length: dataset.yearCount }, (_, index) =>
    getDefaultSchoolYearRange(addMonthsToDate(today, -12 * index)),
  );
  const [firstName, ...otherNames] = dataset.studentNames;
  const { stateCode, days, hours, photoLessonCount } = dataset;
  await services.onboarding.complete({
    name: firstName,
    grade: 5,
    stateCode,
    days,
    hours,
    ...ranges[0],
  });
  for (const [index, name] of otherNames.entries())
    await services.students.create({ name, grade: 3 - (index % 3) });
  for (const name of dataset.customSubjectNames) await services.subjects.create({ name });
  for (const range of ranges.slice(1)) await services.schoolYears.create(range);

  const subjects = await services.subjects.list();
  const entries = buildEntries({
    dates: ranges.flatMap((range) => listSchoolDates(range, today, dataset.schoolDayCount)).sort(),
    students: await services.students.list(),
    subjects,
    lessonsPerDay: dataset.lessonsPerDay,
    getRandom: createRandom(dataset.seed),
    createId: device.createId,
  });
  const hasPhotos = photoLessonCount > 0 && entries.length > 0;
  const photos = hasPhotos
    ? await createPhotos(device, { entries, subjects, workSamples, photoLessonCount })
    : [];
  await database.transact(async (connection) => {
    await insertEntries(connection, entries);
    await insertPhotos(connection, photos);
    await updateSettings(connection, {
      lifetimeEntryCount: entries.length,
      lastBackupAt: entries.length > 0 ? device.clock.getNow() - LAST_BACKUP_AGE_MS : null,
      ...dataset.settings,
    });
  });
}
