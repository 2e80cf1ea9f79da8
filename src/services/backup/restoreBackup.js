import { PHOTO_DIRECTORY, STORAGE_KEYS } from '../../config/storageLocations';
import { insertRecords } from '../../db/backupQueries';
import { deleteAllRecords } from '../../db/deleteAllRecords';
import { listPhotoFiles } from '../../db/photoRepository';
import { getSettings, updateSettings } from '../../db/settingsRepository';
import { logError } from '../../domain/errors';
import { getPhotoPaths, listPhotoPaths } from '../photoFiles';
import { assertFileSize } from './diskSpace';
import { getArchivedPhotoPaths } from './format';
import { readBackup } from './readBackup';

/** Calls handleFile(photo, column, bytes) for each photo file in the backup, one at a time. */
async function forEachPhotoFile({ zip, records, progress }, handleFile) {
  for (const photo of records.photos) {
    for (const [column, path] of Object.entries(getArchivedPhotoPaths(photo.id))) {
      if (zip.headers.has(path)) await handleFile(photo, column, await zip.readFile(path));
    }
    await progress.reportPhoto();
  }
}

/** Verifies the whole backup at uri, changing nothing, and returns what it holds. */
export function inspectBackup({ device: { files } }, uri, taskOptions) {
  return readBackup({ files, uri, taskOptions }, async (backup) => {
    const { zip, manifest, records } = backup;
    await forEachPhotoFile(backup, () => {});
    return {
      createdAt: manifest.createdAt,
      byteCount: zip.byteCount,
      recordCounts: manifest.recordCounts,
      studentNames: records.students.map(({ name }) => name),
    };
  });
}

/** Returns a Map from each photo's id to its paths, none of which a current record names. */
async function assignPhotoPaths({ database, device }, photos) {
  const livePaths = new Set(listPhotoPaths(await database.read(listPhotoFiles)));
  return new Map(
    photos.map(({ id }) => {
      const paths = getPhotoPaths(PHOTO_DIRECTORY, id);
      const isLive = Object.values(paths).some((path) => livePaths.has(path));
      return [id, isLive ? getPhotoPaths(PHOTO_DIRECTORY, device.createId()) : paths];
    }),
  );
}

async function replaceTables(connection, { pages, readPage }, pathsByPhotoId) {
  await deleteAllRecords(connection);
  for (const page of pages) {
    const records = await readPage(page);
    const rows =
      page.tableName === 'photos'
        ? records.map((photo) => ({ ...photo, ...pathsByPhotoId.get(photo.id) }))
        : records;
    await insertRecords(connection, page.tableName, rows);
  }
}

/** The entitlement and the lock belong to this phone, and stay as they are. */
async function mergeSettings(connection, { settings, recordCounts, createdAt }) {
  const current = await getSettings(connection);
  await updateSettings(connection, {
    parentName: settings.parentName,
    schoolName: settings.schoolName,
    lastBackupAt: createdAt,
    lifetimeEntryCount: Math.max(
      current.lifetimeEntryCount,
      settings.lifetimeEntryCount,
      recordCounts.entries,
    ),
  });
}

/**
 * Drafts and the timer name old records, so they are removed before commit() and cannot outlive a
 * kill that follows it. They are put back when it fails.
 */
async function commitWithoutDrafts(storage, commit) {
  const keys = [STORAGE_KEYS.timer, STORAGE_KEYS.drafts];
  const values = await Promise.all(keys.map((key) => storage.getItem(key)));
  try {
    for (const key of keys) await storage.removeItem(key);
    await commit();
  } catch (error) {
    await Promise.all(keys.map((key, index) => storage.setItem(key, values[index]))).catch(
      (storageError) => logError('Saving drafts after a failed restore', storageError),
    );
    throw error;
  }
}

/**
 * Writes the backup's photos beside the current ones, then replaces the records in one transaction.
 * The caller holds photoMutex, and afterwards removes the files that no row names.
 */
export function restoreBackup(context, uri, taskOptions) {
  const { files, storage } = context.device;
  return readBackup({ files, uri, taskOptions }, async (backup) => {
    const pathsByPhotoId = await assignPhotoPaths(context, backup.records.photos);
    await forEachPhotoFile(backup, async (photo, column, bytes) => {
      const photoUri = files.resolveDocument(pathsByPhotoId.get(photo.id)[column]);
      await files.writeBytes(photoUri, bytes);
      await assertFileSize(files, photoUri, bytes.length);
    });

    taskOptions?.onProgress?.({ ratio: 1, label: 'Finishing', isCommitting: true });
    await commitWithoutDrafts(storage, () =>
      context.database.transact(async (connection) => {
        await replaceTables(connection, backup, pathsByPhotoId);
        await mergeSettings(connection, backup.manifest);
      }),
    );
  });
}
