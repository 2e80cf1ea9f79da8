import fs from 'node:fs';
import path from 'node:path';

import { createNodeDevice } from '../../dev/node/device';
import {
  createFamilyContext,
  editBackup,
  listOrphanFiles,
  readRecords,
  saveBackup,
} from '../support/backups';
import { silenceWarnings } from '../support/failures';
import {
  createFaultTrigger,
  interceptStorageCalls,
  launchServices,
  throwDiskError,
} from '../support/storageCalls';
import { createTemporaryDirectory } from '../support/temporaryDirectories';
import { createEmptyContext, logLessons, TODAY } from '../support/testContext';

const TIMER = { draftId: 'draft', running: true, startedAt: 1, accumulatedSeconds: 0 };

async function readState(context) {
  const { lastBackupAt, parentName } = await context.services.settings.get();
  return { records: await readRecords(context), lastBackupAt, parentName };
}

/** The backup's photos have the ids of the live ones and other bytes, which exposes an overwrite. */
async function createScenario() {
  const databaseDirectory = createTemporaryDirectory();
  const context = await createFamilyContext({
    databasePath: path.join(databaseDirectory, 'hearthbook.db'),
  });
  const file = editBackup(await saveBackup(context), (contents) => {
    contents['manifest.json'].settings.parentName = 'Dana';
    for (const [name, bytes] of Object.entries(contents))
      if (name.endsWith('.jpg')) bytes.reverse();
  });
  await logLessons(context, [{ notes: 'After the backup' }]);
  const newPhone = await createEmptyContext();
  await newPhone.services.restore.apply(file);
  return {
    context,
    file,
    databaseDirectory,
    oldState: await readState(context),
    newState: await readState(newPhone),
  };
}

/** Copies what a kill leaves: the files, the database and its log, but not the process's lock. */
function copyDisk(directories) {
  const rootDirectory = createTemporaryDirectory();
  const filter = (source) => !source.endsWith('.lock');
  for (const directory of directories)
    fs.cpSync(directory, rootDirectory, { recursive: true, filter });
  return rootDirectory;
}

async function launchFromDisk(rootDirectory) {
  const databasePath = path.join(rootDirectory, 'hearthbook.db');
  const device = createNodeDevice({ rootDirectory, databasePath, now: `${TODAY}T16:00:00` });
  return {
    device,
    services: await launchServices(device),
    connection: await device.openDatabase(),
  };
}

test('a kill at each step leaves the old data before COMMIT, and the new data after it', async () => {
  const { context, file, databaseDirectory, oldState, newState } = await createScenario();
  const steps = [];
  interceptStorageCalls(context).onCall = (description) => {
    steps.push({ description, disk: copyDisk([context.rootDirectory, databaseDirectory]) });
  };

  await context.services.restore.apply(file);

  const commitIndex = steps.findIndex(({ description }) => description === 'execAsync COMMIT');
  expect(commitIndex).toBeGreaterThan(50);
  expect(steps.length).toBeGreaterThan(commitIndex + 5);
  for (const [index, { disk }] of steps.entries()) {
    const relaunched = await launchFromDisk(disk);
    expect(await readState(relaunched)).toEqual(index <= commitIndex ? oldState : newState);
    expect(await listOrphanFiles(relaunched)).toEqual([]);
    await relaunched.connection.closeAsync();
  }
});

test('a failure at each step up to COMMIT rejects and keeps the old data and the timer', async () => {
  const { context, file, oldState } = await createScenario();
  await context.services.drafts.saveTimer(TIMER);
  const interceptor = interceptStorageCalls(context);
  let failedCall = null;

  for (let callIndex = 0; failedCall !== 'execAsync COMMIT'; callIndex += 1) {
    interceptor.onCall = createFaultTrigger(callIndex, (description) => {
      failedCall = description;
      throwDiskError();
    });

    await expect(context.services.restore.apply(file)).rejects.toThrow('disk I/O error');

    expect(await readState(context)).toEqual(oldState);
    expect(await listOrphanFiles(context)).toEqual([]);
    expect((await context.services.drafts.load()).timer).toEqual(TIMER);
  }
});

test('a failure of every step after COMMIT still resolves with the new data', async () => {
  silenceWarnings();
  const { context, file, newState } = await createScenario();
  const interceptor = interceptStorageCalls(context);
  interceptor.onCall = (description) => {
    if (description === 'execAsync COMMIT') interceptor.onCall = throwDiskError;
  };

  await context.services.restore.apply(file);

  interceptor.onCall = null;
  expect(await readState(context)).toEqual(newState);
});

test('no timer of the old records is saved once COMMIT starts', async () => {
  const { context, file } = await createScenario();
  await context.services.drafts.saveTimer(TIMER);
  const timersAtCommit = [];
  interceptStorageCalls(context).onCall = async (description) => {
    if (description !== 'execAsync COMMIT') return;
    timersAtCommit.push((await context.services.drafts.load()).timer);
  };

  await context.services.restore.apply(file);

  expect(timersAtCommit).toEqual([null]);
});
