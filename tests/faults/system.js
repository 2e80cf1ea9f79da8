// The app under test, on real SQLite and real files, with faults injected into its storage calls.
import { readStoredFile } from '../support/backups';
import {
  createFaultTrigger,
  interceptStorageCalls,
  launchServices,
  throwDiskError,
} from '../support/storageCalls';
import { createTestContext } from '../support/testContext';

const neverResolve = () => new Promise(() => {});

export async function createSystem() {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben', 'Cora'], grade: 0 });
  context.device.clock.setNow('2028-06-01T12:00:00');
  let idCount = 0;
  context.device.createId = () => `id-${idCount++}`;
  return {
    ...context,
    interceptor: interceptStorageCalls(context),
    backups: [],
    photoCount: 0,
    /** Returns the next count results of device.createId. */
    predictIds: (count) => Array.from({ length: count }, (_, index) => `id-${idCount + index}`),
  };
}

/** Drops the open transaction, as SQLite does after a kill, and launches the app. */
export async function relaunchSystem(system) {
  if (await system.connection.isInTransactionAsync()) await system.connection.execAsync('ROLLBACK');
  system.services = await launchServices(system.device);
}

/**
 * Calls run() with fault, which is null or { type, callIndex }. An 'error' fails that one storage
 * call, and a 'kill' stops the app at it. Returns { outcome, isFaultInjected, failedPhotoCount },
 * where outcome is 'resolved', 'rejected' or 'killed'.
 */
export async function runWithFault({ interceptor }, run, fault) {
  let isFaultInjected = false;
  const result = await new Promise((resolve, reject) => {
    function injectFault() {
      isFaultInjected = true;
      if (fault.type === 'error') throwDiskError();
      interceptor.onCall = neverResolve;
      resolve({ outcome: 'killed' });
      return neverResolve();
    }
    interceptor.onCall = fault && createFaultTrigger(fault.callIndex, injectFault);
    run().then(
      (value) => resolve({ outcome: 'resolved', failedPhotoCount: value?.failedPhotoCount }),
      (error) => (isFaultInjected ? resolve({ outcome: 'rejected' }) : reject(error)),
    );
  });
  interceptor.onCall = null;
  return { ...result, isFaultInjected };
}

async function readPhotoContents({ connection, device }, entryId) {
  const photos = await connection.getAllAsync(
    'SELECT * FROM photos WHERE entryId = ? ORDER BY sortOrder',
    [entryId],
  );
  const contents = [];
  for (const { fileUri, thumbnailUri } of photos) {
    expect(await readStoredFile(device, thumbnailUri)).toBeTruthy();
    contents.push(await readStoredFile(device, fileUri));
  }
  return contents;
}

/** Reads the app's records in the shape of the reference's. */
export async function readActualRecords(system) {
  const { connection, services } = system;
  const entries = await connection.getAllAsync(
    'SELECT id, studentId, date, hours, notes FROM entries ORDER BY creationOrder',
  );
  for (const entry of entries) entry.photos = await readPhotoContents(system, entry.id);
  return {
    students: (await services.students.list()).map(({ id, archived }) => ({ id, archived })),
    entries,
    yearCount: (await services.schoolYears.list()).length,
  };
}
