import { createNodeDevice } from '../../dev/node/device';
import { createDatabase } from '../../src/db/database';
import { updateSettings } from '../../src/db/settingsRepository';
import { toDate } from '../../src/domain/dates';
import { getDefaultSchoolYearRange } from '../../src/domain/schoolYears';
import { createServices } from '../../src/services';
import { createTemporaryDirectory } from './temporaryDirectories';

export const TODAY = '2027-01-21';

/** Returns a fresh install: { device, connection, database, services, rootDirectory }. */
export async function createEmptyContext({ now = `${TODAY}T15:00:00`, databasePath } = {}) {
  const rootDirectory = createTemporaryDirectory();
  const device = createNodeDevice({ rootDirectory, now, databasePath });
  const connection = await device.openDatabase();
  const database = await createDatabase(connection);
  return {
    device,
    connection,
    database,
    rootDirectory,
    services: createServices({ database, device }),
  };
}

/**
 * Returns an onboarded family. By default it has one student, Ada, a custom target of 180 days and
 * 900 hours, and the lifetime plan. `subjects` maps each subject's name to the subject.
 */
export async function createTestContext({
  studentNames = ['Ada'],
  grade = null,
  target = { stateCode: 'CUSTOM', days: 180, hours: 900 },
  settings = { entitlement: 'lifetime' },
  ...deviceOptions
} = {}) {
  const context = await createEmptyContext(deviceOptions);
  const { services, database, device } = context;
  const [name, ...otherNames] = studentNames;
  const range = getDefaultSchoolYearRange(toDate(device.clock.getNow()));
  const { student, schoolYear } = await services.onboarding.complete({
    name,
    grade,
    ...target,
    ...range,
  });
  for (const otherName of otherNames) await services.students.create({ name: otherName, grade });
  await database.transact((connection) => updateSettings(connection, settings));

  const students = await services.students.list();
  const subjects = Object.fromEntries(
    (await services.subjects.list()).map((each) => [each.name, each]),
  );
  return { ...context, student, students, subjects, schoolYear };
}

/** Logs each lesson, by default one hour of Math today for the first student. Returns the entry ids. */
export async function logLessons({ services, device, student, subjects }, lessons) {
  const entryIds = [];
  for (const lesson of lessons) {
    const result = await services.entries.create({
      studentIds: [student.id],
      subjectId: subjects.Math.id,
      date: toDate(device.clock.getNow()),
      hours: 1,
      ...lesson,
    });
    entryIds.push(...result.entryIds);
  }
  return entryIds;
}
