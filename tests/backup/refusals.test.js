import fs from 'node:fs';

import { strToU8, zipSync } from 'fflate';

import {
  createFamilyContext,
  editBackup,
  listOrphanFiles,
  readRecords,
  saveBackup,
  unpackBackup,
  writeExternalFile,
} from '../support/backups';
import { createEmptyContext } from '../support/testContext';

let context;
let validFile;
let validBytes;

beforeAll(async () => {
  const { uri } = await saveBackup(await createFamilyContext());
  validBytes = fs.readFileSync(uri);
});

beforeEach(async () => {
  validFile = writeExternalFile(validBytes);
  context = await createFamilyContext({ studentNames: ['Cora'] });
});

/** Both the inspection and the restore must refuse file, and leave the current data untouched. */
async function expectRefusal(file, messagePattern) {
  const { restore, settings } = context.services;
  const expectedState = [await readRecords(context), await settings.get()];
  const refusal = { userMessage: expect.stringMatching(messagePattern) };

  await expect(restore.inspect(file)).rejects.toMatchObject(refusal);
  await expect(restore.apply(file)).rejects.toMatchObject(refusal);

  expect([await readRecords(context), await settings.get()]).toEqual(expectedState);
  expect(await listOrphanFiles(context)).toEqual([]);
}

function flipByte(offset) {
  const bytes = Buffer.from(validBytes);
  bytes[offset] ^= 0x01;
  return writeExternalFile(bytes);
}

const editManifest = (editValue) => editBackup(validFile, (all) => editValue(all['manifest.json']));
const findPhotoPath = (contents) => Object.keys(contents).findLast((name) => name.endsWith('.jpg'));

test.each([0, 0.1, 0.5, 0.9999])('refuses a file cut to %d of its length', (ratio) =>
  expectRefusal(
    writeExternalFile(validBytes.subarray(0, Math.floor(validBytes.length * ratio))),
    /incomplete/,
  ),
);

test.each([
  ['a spreadsheet', strToU8('date,student,subject,hours,notes\n')],
  ['a zip without a manifest', zipSync({ 'word/document.xml': strToU8('<document/>') })],
  ['another app’s manifest', zipSync({ 'manifest.json': strToU8('{"name":"Extension"}') })],
  ['a manifest that is not JSON', zipSync({ 'manifest.json': strToU8('<html>') })],
])('refuses %s as foreign', (_name, bytes) =>
  expectRefusal(writeExternalFile(bytes), /isn’t a Hearthbook backup/),
);

test('refuses a newer format version, whatever else it holds', () => {
  const file = editBackup(validFile, (contents) => {
    contents['manifest.json'] = { format: 'hearthbook-backup', formatVersion: 2 };
    contents['videos/1.mp4'] = new Uint8Array(1);
  });

  return expectRefusal(file, /newer version of Hearthbook/);
});

test.each([
  '../hearthbook.db',
  '/photos/a.jpg',
  'photos/../SQLite/a.jpg',
  'photos/nested/a.jpg',
  'photos\\..\\a.jpg',
])('refuses the archive path %s', (path) => {
  const file = editBackup(validFile, (contents) => {
    contents[path] = new Uint8Array(1);
  });

  return expectRefusal(file, /outside its own records and photos/);
});

describe('damage', () => {
  test('refuses a changed letter in a note', () =>
    expectRefusal(flipByte(validBytes.indexOf('Fractions')), /damaged/));

  test('refuses a changed byte in the last photo', () => {
    const contents = unpackBackup(validFile);
    const photoBytes = contents[findPhotoPath(contents)];

    return expectRefusal(flipByte(validBytes.lastIndexOf(photoBytes) + 100), /damaged/);
  });

  test('each of many changed bytes is refused, or changes nothing that is restored', async () => {
    const expectedPhone = await createEmptyContext();
    await expectedPhone.services.restore.apply(validFile);
    const expectedRecords = await readRecords(expectedPhone);

    for (let offset = validBytes.length - 1; offset >= 0; offset -= 97) {
      const error = await context.services.restore.apply(flipByte(offset)).catch((cause) => cause);
      if (error) expect(error.code).toMatch(/^BACKUP_/);
      else expect(await readRecords(context)).toEqual(expectedRecords);
    }
  });
});

describe('inconsistency', () => {
  const editRecords = (tableName, editPage) =>
    editBackup(validFile, (contents) => {
      const records = contents[`records/${tableName}-1.json`];
      editPage(records);
      contents['manifest.json'].recordCounts[tableName] = records.length;
    });
  const setFields = (fields) => (records) => records.map((each) => Object.assign(each, fields));
  const addCopy = (fields) => (records) => records.push({ ...records[0], ...fields });

  test.each([
    ['a lesson of an unknown student', 'entries', setFields({ studentId: 'unknown' })],
    ['a lesson of 13 hours', 'entries', setFields({ hours: 13 })],
    ['a lesson of 1.1 hours', 'entries', setFields({ hours: 1.1 })],
    ['a lesson on February 30', 'entries', setFields({ date: '2027-02-30' })],
    ['notes of 2,001 characters', 'entries', setFields({ notes: 'a'.repeat(2001) })],
    ['a repeated lesson id', 'entries', addCopy({})],
    ['a repeated day off', 'absences', addCopy({ reason: 'holiday' })],
    ['subject names that differ by case', 'subjects', addCopy({ id: 'copy', name: 'MATH' })],
    ['no visible subject', 'subjects', setFields({ hidden: true })],
    ['no active student', 'students', setFields({ archived: true })],
    ['no active school year', 'schoolYears', setFields({ isActive: false })],
    ['a year that ends before it starts', 'schoolYears', setFields({ endDate: '2020-01-01' })],
    [
      'a year without a target',
      'schoolYears',
      addCopy({ id: 'copy', startDate: '2020-07-01', endDate: '2021-06-30', isActive: false }),
    ],
    ['an incomplete state rule', 'targets', setFields({ stateRule: { code: 'NY' } })],
    ['a photo of an unknown lesson', 'photos', setFields({ entryId: 'unknown' })],
    ['a photo id that is a path', 'photos', addCopy({ id: '../escape' })],
    ['a photo file without a record', 'photos', (records) => records.pop()],
  ])('refuses %s', (_name, tableName, editPage) =>
    expectRefusal(editRecords(tableName, editPage), /don’t fit together/),
  );

  test.each([
    ['a removed photo file', (contents) => delete contents[findPhotoPath(contents)]],
    ['a removed page', (contents) => delete contents['records/absences-1.json']],
    ['a removed lesson', (contents) => contents['records/entries-1.json'].pop()],
    [
      'overlapping school years',
      (contents) => {
        const [year] = contents['records/schoolYears-1.json'];
        const [target] = contents['records/targets-1.json'];
        contents['records/schoolYears-1.json'].push({ ...year, id: 'copy', isActive: false });
        contents['records/targets-1.json'].push({ ...target, id: 'copy', schoolYearId: 'copy' });
        Object.assign(contents['manifest.json'].recordCounts, { schoolYears: 2, targets: 2 });
      },
    ],
  ])('refuses %s', (_name, editContents) =>
    expectRefusal(editBackup(validFile, editContents), /don’t fit together/),
  );
});

describe('limits', () => {
  test('refuses a file over 32 GB without opening it', async () => {
    jest.spyOn(context.device.files, 'getSize').mockResolvedValue(32_000_000_001);
    const openReader = jest.spyOn(context.device.files, 'openReader');

    await expectRefusal(validFile, /The limit is 32\sGB/);
    expect(openReader).not.toHaveBeenCalled();
  });

  test('refuses a small file that unpacks to over 16 MB', () => {
    const file = editBackup(validFile, (contents) => {
      contents[findPhotoPath(contents)] = new Uint8Array(16_000_001);
    });

    return expectRefusal(file, /The limit is 16\sMB/);
  });

  test.each([
    ['photos', 50_001, /The limit is 50,000 work samples/],
    ['entries', 500_001, /The limit is 500,000 records/],
  ])('refuses a count of %s of %d', (tableName, count, messagePattern) => {
    const file = editManifest(({ recordCounts }) => {
      recordCounts[tableName] = count;
    });

    return expectRefusal(file, messagePattern);
  });

  test('refuses with too little space, and gives the size', () => {
    context.device.files.getAvailableBytes = async () => 1000;

    return expectRefusal(validFile, /low on storage, and this backup takes about \d+\sKB/);
  });
});
