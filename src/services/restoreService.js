import { DRAFT_DIRECTORY } from '../config/storageLocations';
import { logError } from '../domain/errors';
import { removeOrphanPhotos, removeUnlistedFiles } from './storageService';

// Clean-up here never fails a call, as the next launch repeats it.
export function createRestoreService(context) {
  const { device, photoMutex } = context;
  const { files } = device;

  return {
    /** Returns { uri, name } of a copy in the cache, or null when the parent cancels. */
    pickFile: () => device.documentPicker.pickFile(),

    discardFile: ({ uri }) =>
      files.remove(uri).catch((error) => logError(`Removing ${uri}`, error)),

    /** Returns { createdAt, byteCount, recordCounts, studentNames }, or throws the refusal. */
    async inspect({ uri }, taskOptions) {
      const { inspectBackup } = await import('./backup/restoreBackup');
      return inspectBackup(context, uri, taskOptions);
    },

    /** Replaces every record and photo with the backup's, or rejects and changes none. */
    async apply({ uri }, taskOptions) {
      const { restoreBackup } = await import('./backup/restoreBackup');
      await photoMutex.runExclusive(async () => {
        try {
          await restoreBackup(context, uri, taskOptions);
          await removeUnlistedFiles(files, DRAFT_DIRECTORY, []).catch((error) =>
            logError('Removing draft photos', error),
          );
        } finally {
          // The orphans are the old photos after a commit, and the new ones after a failure.
          await removeOrphanPhotos(context).catch((error) => logError('Removing orphans', error));
        }
      });
    },
  };
}
