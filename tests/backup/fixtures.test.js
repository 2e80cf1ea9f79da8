// Version 1 of the app wrote both fixtures from the same records. They are never regenerated.
import fs from 'node:fs';
import path from 'node:path';

import jpeg from 'jpeg-js';

import { createTemporaryDirectory } from '../support/temporaryDirectories';
import { createEmptyContext } from '../support/testContext';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures');

async function openDatabaseFixture() {
  const databasePath = path.join(createTemporaryDirectory(), 'hearthbook.db');
  fs.copyFileSync(path.join(FIXTURE_DIRECTORY, 'database-v1.db'), databasePath);
  return createEmptyContext({ databasePath });
}

async function restoreBackupFixture() {
  const context = await createEmptyContext();
  await context.services.restore.apply({ uri: path.join(FIXTURE_DIRECTORY, 'backup-v1.zip') });
  return context;
}

describe.each([
  ['a version 1 database', openDatabaseFixture],
  ['a format version 1 backup', restoreBackupFixture],
])('%s', (_name, openFixture) => {
  test('gives each student’s totals and target', async () => {
    const { services } = await openFixture();
    const [schoolYear] = await services.schoolYears.list();

    const { students } = await services.progress.getYearProgress(schoolYear.id);

    expect(students).toMatchObject([
      {
        student: { name: 'Maya' },
        totals: { dayCount: 2, hours: 3.25 },
        requirement: { hours: 990 },
      },
      {
        student: { name: 'Theo' },
        totals: { dayCount: 2, hours: 3.5 },
        requirement: { hours: 850 },
      },
    ]);
  });

  test('gives the settings', async () => {
    const { services } = await openFixture();

    expect(await services.settings.get()).toMatchObject({
      parentName: 'Dana Reyes',
      schoolName: 'Maple Hill',
      lifetimeEntryCount: 5,
    });
  });
});

test('a format version 1 backup gives a lesson’s notes and its photo', async () => {
  const { services, connection, device } = await restoreBackupFixture();
  const { entryId } = await connection.getFirstAsync('SELECT entryId FROM photos');

  const { notes, photos } = await services.entries.get(entryId);

  const bytes = await device.files.readBytes(device.files.resolveDocument(photos[0].fileUri));
  expect(notes).toBe('Être et avoir');
  expect(jpeg.decode(bytes)).toMatchObject({ width: 40, height: 30 });
});
