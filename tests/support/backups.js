import fs from 'node:fs';
import path from 'node:path';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { saveAbsences } from '../../src/db/absenceRepository';
import { createDraftPhoto } from './photos';
import { createTemporaryDirectory } from './temporaryDirectories';
import { createTestContext, logLessons } from './testContext';

/** Returns a family with a record in every table: three lessons, two of them with a photo. */
export async function createFamilyContext({ studentNames = ['Ada', 'Ben'], ...options } = {}) {
  const context = await createTestContext({ studentNames, grade: 3, ...options });
  const [name] = studentNames;
  const createPhotos = async (offset) => [
    await createDraftPhoto(context, { brightness: name.charCodeAt(0) + offset }),
  ];
  await logLessons(context, [
    { notes: `Fractions with ${name}`, photos: await createPhotos(0) },
    { subjectId: context.subjects.Art.id, hours: 0.75, photos: await createPhotos(100) },
    { date: '2026-09-01', hours: 2 },
  ]);
  await context.database.transact((connection) =>
    saveAbsences(connection, [
      { date: '2026-10-05', studentId: context.student.id, reason: 'sick' },
    ]),
  );
  return context;
}

/** Writes bytes outside any phone's storage, and returns the file as the picker would. */
export function writeExternalFile(bytes) {
  const uri = path.join(createTemporaryDirectory(), 'backup.zip');
  fs.writeFileSync(uri, bytes);
  return { uri, name: 'backup.zip' };
}

/** Makes a backup and returns a copy that survives a relaunch and "Delete all data". */
export async function saveBackup({ services }, taskOptions) {
  const { uri } = await services.backup.create(taskOptions);
  return writeExternalFile(fs.readFileSync(uri));
}

/** Returns an object from each path in a zip file to its bytes, or to its value for JSON. */
export function unpackBackup({ uri }) {
  const entries = Object.entries(unzipSync(fs.readFileSync(uri)));
  return Object.fromEntries(
    entries.map(([name, bytes]) => [
      name,
      name.endsWith('.json') ? JSON.parse(strFromU8(bytes)) : bytes,
    ]),
  );
}

/** Returns a compressed copy of a backup after editContents has changed its unpacked contents. */
export function editBackup(file, editContents) {
  const contents = unpackBackup(file);
  editContents(contents);
  const entries = Object.entries(contents).map(([name, value]) => [
    name,
    ArrayBuffer.isView(value) ? value : strToU8(JSON.stringify(value)),
  ]);
  return writeExternalFile(zipSync(Object.fromEntries(entries)));
}

/** Returns the bytes of a stored file as base64, or null when it is missing. */
export async function readStoredFile({ files }, relativePath) {
  const uri = files.resolveDocument(relativePath);
  return (await files.exists(uri)) ? files.readBase64(uri) : null;
}

/**
 * Returns the rows of every table except settings, in insertion order. A photo holds its files'
 * contents in place of their paths, and creationOrder is given by position.
 */
export async function readRecords({ connection, device }) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'settings'",
  );
  const records = {};
  for (const { name } of tables) {
    const rows = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY rowid`);
    records[name] = rows.map(({ creationOrder, ...row }) => row);
  }
  for (const photo of records.photos) {
    photo.fileUri = await readStoredFile(device, photo.fileUri);
    photo.thumbnailUri = await readStoredFile(device, photo.thumbnailUri);
  }
  return records;
}

/** Lists the files in the photo directory that no row names. */
export async function listOrphanFiles({ connection, device: { files } }) {
  const rows = await connection.getAllAsync('SELECT fileUri, thumbnailUri FROM photos');
  const namedPaths = rows.flatMap(Object.values);
  const names = await files.listNames(files.resolveDocument('photos'));
  return names.filter((name) => !namedPaths.includes(`photos/${name}`));
}
