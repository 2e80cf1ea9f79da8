import { strFromU8 } from 'fflate';

import { TABLE_NAMES } from '../../db/backupQueries';
import { sumBy } from '../../domain/collections';
import { listPhotoPaths } from '../photoFiles';
import { createBackupError } from './backupErrors';
import { assertConsistent, assertInvariants, createKeyChecker } from './consistency';
import { assertSpaceForBackup } from './diskSpace';
import {
  assertCountsWithinLimits,
  assertWithinLimit,
  getArchivedPhotoPaths,
  getPagePath,
  MANIFEST_PATH,
  RECORDS_PER_PAGE,
} from './format';
import { createProgressReporter } from './progress';
import { parseManifest, parseRecordPage } from './schemas';
import { readZip } from './zipReader';

const PHOTO_PATH_PATTERN = /^photos\/[a-z0-9-]+\.jpg$/;
const PAGE_PATH_PATTERN = /^records\/[a-zA-Z]+-\d+\.json$/;
/** A zip tool that repacks a backup lists its two directories. */
const OTHER_PATHS = [MANIFEST_PATH, 'photos/', 'records/'];

/** Returns undefined for text that is not JSON, which every schema refuses. */
async function readJson(zip, path) {
  const text = strFromU8(await zip.readFile(path));
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readManifest(zip) {
  if (!zip.headers.has(MANIFEST_PATH)) {
    throw createBackupError('BACKUP_FOREIGN', `Archive has no ${MANIFEST_PATH}`);
  }
  const manifest = parseManifest(await readJson(zip, MANIFEST_PATH));
  assertCountsWithinLimits(manifest.recordCounts);
  return manifest;
}

/** Lists { tableName, path, recordCount } for each page of records, in insertion order. */
function listPages({ recordCounts }) {
  return TABLE_NAMES.flatMap((tableName) => {
    const length = Math.ceil(recordCounts[tableName] / RECORDS_PER_PAGE);
    return Array.from({ length }, (_, pageIndex) => ({
      tableName,
      path: getPagePath(tableName, pageIndex),
      recordCount: Math.min(
        RECORDS_PER_PAGE,
        recordCounts[tableName] - pageIndex * RECORDS_PER_PAGE,
      ),
    }));
  });
}

function assertExpectedPaths(paths) {
  const unexpectedPath = paths.find(
    (path) =>
      !PHOTO_PATH_PATTERN.test(path) &&
      !PAGE_PATH_PATTERN.test(path) &&
      !OTHER_PATHS.includes(path),
  );
  if (unexpectedPath === undefined) return;
  throw createBackupError('BACKUP_UNEXPECTED_PATH', `Archive holds path ${unexpectedPath}`);
}

/** Checks the archive's list of files against the manifest, reading none of them. */
function assertDirectory({ headers }, manifest, pages) {
  const paths = [...headers.keys()];
  const countPaths = (pattern) => paths.filter((path) => pattern.test(path)).length;
  assertExpectedPaths(paths);
  for (const { size } of headers.values()) assertWithinLimit('fileBytes', size);
  assertConsistent(
    countPaths(PAGE_PATH_PATTERN) === pages.length && pages.every(({ path }) => headers.has(path)),
    'Pages differ from recordCounts',
  );
  assertConsistent(
    countPaths(PHOTO_PATH_PATTERN) === manifest.photoFileCount,
    `Photo files differ from photoFileCount ${manifest.photoFileCount}`,
  );
}

/** Records are written twice, to the write-ahead log and then to the database. */
function assertSpaceToRestore(files, { headers }, pages) {
  const unpackedSize = sumBy([...headers.values()], ({ size }) => size);
  assertWithinLimit('archiveBytes', unpackedSize);
  const recordsSize = sumBy(pages, ({ path }) => headers.get(path).size);
  return assertSpaceForBackup(files, unpackedSize + recordsSize);
}

/** Validates every record, and returns all but entries and absences, which can be numerous. */
async function validateRecords({ pages, readPage, progress }) {
  const checkKeys = createKeyChecker();
  const records = { students: [], subjects: [], schoolYears: [], targets: [], photos: [] };
  for (const page of pages) {
    for (const record of await readPage(page)) {
      checkKeys(page.tableName, record);
      records[page.tableName]?.push(record);
    }
    await progress.reportRecords(page.recordCount);
  }
  assertInvariants(records);
  return records;
}

function assertPhotoFilesHaveRecords({ headers }, manifest, photos) {
  const paths = listPhotoPaths(photos.map(({ id }) => getArchivedPhotoPaths(id)));
  assertConsistent(
    new Set(paths).size === paths.length &&
      paths.filter((path) => headers.has(path)).length === manifest.photoFileCount,
    'A photo file does not belong to exactly one record',
  );
}

/**
 * Validates the backup at uri, and the free space for it, then returns the result of task(backup).
 * Only the photo files' CRCs remain, which backup.zip.readFile checks.
 */
export function readBackup({ files, uri, taskOptions }, task) {
  return readZip(files, uri, async (zip) => {
    const manifest = await readManifest(zip);
    const pages = listPages(manifest);
    assertDirectory(zip, manifest, pages);
    await assertSpaceToRestore(files, zip, pages);

    const readPage = async (page) => parseRecordPage(await readJson(zip, page.path), page);
    const progress = createProgressReporter(manifest.recordCounts, taskOptions);
    const records = await validateRecords({ pages, readPage, progress });
    assertPhotoFilesHaveRecords(zip, manifest, records.photos);
    return task({ zip, manifest, pages, readPage, progress, records });
  });
}
