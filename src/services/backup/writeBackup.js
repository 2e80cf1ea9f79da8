import { strToU8 } from 'fflate';

import { countRecords, forEachRecordPage, TABLE_NAMES } from '../../db/backupQueries';
import { listPhotoFiles } from '../../db/photoRepository';
import { getSettings } from '../../db/settingsRepository';
import { listPhotoPaths } from '../photoFiles';
import { assertSpaceForBackup } from './diskSpace';
import {
  assertCountsWithinLimits,
  assertWithinLimit,
  FORMAT_NAME,
  FORMAT_VERSION,
  getArchivedPhotoPaths,
  getPagePath,
  MANIFEST_PATH,
  RECORDS_PER_PAGE,
  sumRecordCounts,
} from './format';
import { createProgressReporter } from './progress';
import { writeZip } from './zipWriter';

const ESTIMATED_RECORD_BYTES = 400;

function encodeJson(value) {
  return strToU8(JSON.stringify(value));
}

async function estimateBackupSize({ database, device: { files } }) {
  let byteCount = sumRecordCounts(await database.read(countRecords)) * ESTIMATED_RECORD_BYTES;
  for (const path of listPhotoPaths(await database.read(listPhotoFiles))) {
    byteCount += await files.getSize(files.resolveDocument(path));
  }
  return byteCount;
}

/** Adds every table, and returns the photo records with the paths of their files on this phone. */
async function addRecords(connection, addFile, progress) {
  const photos = [];
  for (const tableName of TABLE_NAMES) {
    const table = { tableName, pageSize: RECORDS_PER_PAGE };
    await forEachRecordPage(connection, table, async (records, pageIndex) => {
      if (tableName === 'photos') photos.push(...records);
      const portableRecords = records.map(({ fileUri, thumbnailUri, ...record }) => record);
      await addFile(getPagePath(tableName, pageIndex), encodeJson(portableRecords));
      await progress.reportRecords(records.length);
    });
  }
  return photos;
}

/** Adds the photo files that exist. The record of a missing one is backed up without it. */
async function addPhotoFiles({ files, photos }, addFile, progress) {
  let photoFileCount = 0;
  let missingPhotoCount = 0;
  for (const photo of photos) {
    for (const [column, archivedPath] of Object.entries(getArchivedPhotoPaths(photo.id))) {
      const uri = files.resolveDocument(photo[column]);
      if (await files.exists(uri)) {
        await addFile(archivedPath, await files.readBytes(uri));
        photoFileCount += 1;
      } else if (column === 'fileUri') {
        missingPhotoCount += 1;
      }
    }
    await progress.reportPhoto();
  }
  return { photoFileCount, missingPhotoCount };
}

/** Adds the records in one database task, so that no write falls between two pages. */
function addSnapshot({ database, device }, addFile, taskOptions) {
  return database.read(async (connection) => {
    const recordCounts = await countRecords(connection);
    assertCountsWithinLimits(recordCounts);
    const { parentName, schoolName, lifetimeEntryCount } = await getSettings(connection);
    const manifest = {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      appVersion: device.appVersion,
      createdAt: device.clock.getNow(),
      settings: { parentName, schoolName, lifetimeEntryCount },
      recordCounts,
    };
    const progress = createProgressReporter(recordCounts, taskOptions);
    return { manifest, progress, photos: await addRecords(connection, addFile, progress) };
  });
}

/**
 * Writes a backup at uri and returns { createdAt, byteCount, missingPhotoCount }. The caller holds
 * photoMutex, and removes the file after a failure.
 */
export async function writeBackup(context, uri, taskOptions) {
  const { files } = context.device;
  const estimatedSize = await estimateBackupSize(context);
  assertWithinLimit('archiveBytes', estimatedSize);
  await assertSpaceForBackup(files, estimatedSize);

  const summary = await writeZip(files, uri, async (addFile) => {
    const { manifest, progress, photos } = await addSnapshot(context, addFile, taskOptions);
    const { photoFileCount, missingPhotoCount } = await addPhotoFiles(
      { files, photos },
      addFile,
      progress,
    );
    await addFile(MANIFEST_PATH, encodeJson({ ...manifest, photoFileCount }));
    return { createdAt: manifest.createdAt, missingPhotoCount };
  });
  return { ...summary, byteCount: await files.getSize(uri) };
}
