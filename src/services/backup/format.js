// docs/backup-format.md describes this format. Writing and reading enforce the same limits.
import { GIGABYTE, MEGABYTE } from '../../domain/backups';
import { sumBy } from '../../domain/collections';
import { getPhotoPaths } from '../photoFiles';
import { createBackupError } from './backupErrors';

export const FORMAT_NAME = 'hearthbook-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
export const RECORDS_PER_PAGE = 1000;

const LIMITS = {
  archiveBytes: 32 * GIGABYTE,
  /** One file of the archive, or its central directory. Each is held in memory whole. */
  fileBytes: 16 * MEGABYTE,
  recordCount: 500_000,
  photoCount: 50_000,
};

export function getPagePath(tableName, pageIndex) {
  return `records/${tableName}-${pageIndex + 1}.json`;
}

/** Returns { fileUri, thumbnailUri } as paths inside the archive. */
export function getArchivedPhotoPaths(photoId) {
  return getPhotoPaths('photos', photoId);
}

/** Throws BACKUP_TOO_LARGE when value exceeds the limit named limitName, a key of LIMITS. */
export function assertWithinLimit(limitName, value) {
  const limit = LIMITS[limitName];
  if (value <= limit) return;
  throw createBackupError('BACKUP_TOO_LARGE', `${limitName} ${value} exceeds maximum ${limit}`, {
    limitName,
    limit,
  });
}

export function sumRecordCounts(recordCounts) {
  return sumBy(Object.values(recordCounts), (count) => count);
}

export function assertCountsWithinLimits(recordCounts) {
  assertWithinLimit('photoCount', recordCounts.photos);
  assertWithinLimit('recordCount', sumRecordCounts(recordCounts));
}
