import {
  DRAFT_DIRECTORY,
  PHOTO_DIRECTORY,
  STORAGE_KEYS,
  TEMPORARY_DIRECTORIES,
} from '../config/storageLocations';
import { deleteAllRecords } from '../db/deleteAllRecords';
import { listPhotoFiles } from '../db/photoRepository';
import { updateSettings } from '../db/settingsRepository';
import { logError } from '../domain/errors';
import { listPhotoPaths } from './photoFiles';

const CLEARED_SETTINGS = {
  lockEnabled: false,
  parentName: null,
  schoolName: null,
  lastBackupAt: null,
};

/** Deletes each file in directory that is not one of photos. */
export async function removeUnlistedFiles(files, directory, photos) {
  const listedPaths = new Set(listPhotoPaths(photos));
  for (const name of await files.listNames(files.resolveDocument(directory))) {
    const path = `${directory}/${name}`;
    if (!listedPaths.has(path)) await files.remove(files.resolveDocument(path));
  }
}

/** Deletes each photo file that no row names. The caller holds photoMutex. */
export async function removeOrphanPhotos({ database, device }) {
  await removeUnlistedFiles(device.files, PHOTO_DIRECTORY, await database.read(listPhotoFiles));
}

export function createStorageService(context) {
  const { database, device, photoMutex } = context;
  const { files, storage } = device;

  /** Empties the cache, and the drafts directory of everything but draftPhotos. */
  async function removeTemporaryFiles(draftPhotos) {
    for (const directory of TEMPORARY_DIRECTORIES)
      await files.remove(files.resolveCache(directory));
    await removeUnlistedFiles(files, DRAFT_DIRECTORY, draftPhotos);
  }

  const removeOrphans = () => photoMutex.runExclusive(() => removeOrphanPhotos(context));

  return {
    removeTemporaryFiles,

    removeOrphanPhotos: removeOrphans,

    /** Deletes every record, file and flag; keeps lifetimeEntryCount and the entitlement. */
    async deleteAllData() {
      await database.transact(async (connection) => {
        await deleteAllRecords(connection);
        await updateSettings(connection, CLEARED_SETTINGS);
      });
      // The records are gone, so one failed step must not skip the others; launch retries the files.
      const results = await Promise.allSettled([
        database.compact(),
        removeOrphans(),
        removeTemporaryFiles([]),
        ...Object.values(STORAGE_KEYS).map((key) => storage.removeItem(key)),
      ]);
      for (const { status, reason } of results) {
        if (status === 'rejected') logError('Clean-up after deleteAllData', reason);
      }
    },
  };
}
