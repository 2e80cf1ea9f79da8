import { DRAFT_DIRECTORY, PHOTO_DIRECTORY } from './config/storageLocations';
import { createDatabase } from './db/database';
import { toDate } from './domain/dates';
import { logError } from './domain/errors';
import { createServices } from './services';
import { createStore } from './store/createStore';
import { recoverPendingPhotos } from './store/draftPhotoThunks';
import { selectDraftPhotos } from './store/draftsSlice';
import { createLockState } from './store/lockSlice';

// expo-sqlite keeps its files in the SQLite subdirectory of the documents directory.
const RECORD_DIRECTORIES = ['SQLite', PHOTO_DIRECTORY, DRAFT_DIRECTORY];

function excludeRecordsFromBackup({ backupExclusion, files }) {
  return backupExclusion
    .excludeDirectories(RECORD_DIRECTORIES.map((directory) => files.resolveDocument(directory)))
    .catch((error) => logError('Excluding records from backup', error));
}

/** Opens the records on device and returns the store. It rejects without changing any record. */
export async function launchApp(device) {
  await excludeRecordsFromBackup(device);
  const database = await createDatabase(await device.openDatabase());
  const services = createServices({ database, device });
  const now = device.clock.getNow();
  const settings = await services.settings.get();

  const store = createStore(services, {
    session: { isOnboarded: await services.onboarding.isComplete(), today: toDate(now) },
    entitlement: { plan: await services.plan.getCurrent() },
    lock: createLockState(settings.lockEnabled),
    ...(await services.drafts.load()),
  });

  // Recovery reads the picker's cache directory, so it precedes the clean-up.
  await store
    .dispatch(recoverPendingPhotos())
    .catch((error) => logError('Recovering photos', error));
  await services.storage
    .removeTemporaryFiles(selectDraftPhotos(store.getState()))
    .catch((error) => logError('Removing temporary files', error));
  services.storage.removeOrphanPhotos().catch((error) => logError('Removing orphan photos', error));
  return store;
}
