import fs from 'node:fs';
import path from 'node:path';

import { createFamilyContext, readRecords, saveBackup, unpackBackup } from '../support/backups';
import { createFaultTrigger, interceptStorageCalls, throwDiskError } from '../support/storageCalls';
import { createEmptyContext, createTestContext, logLessons } from '../support/testContext';

function listBackupFiles({ device: { files } }) {
  return files.listNames(files.resolveCache('exports/backup'));
}

describe('create', () => {
  test('names the file by the date', async () => {
    const { services } = await createTestContext();

    const { uri } = await services.backup.create();

    expect(path.basename(uri)).toBe('Hearthbook backup 2027-01-21.zip');
  });

  test('writes a manifest with no entitlement and no lock setting', async () => {
    const context = await createFamilyContext({
      settings: { entitlement: 'lifetime', lockEnabled: true, parentName: 'Dana' },
    });

    const contents = unpackBackup(await saveBackup(context));

    expect(contents['manifest.json']).toEqual({
      format: 'hearthbook-backup',
      formatVersion: 1,
      appVersion: '1.0.0',
      createdAt: new Date('2027-01-21T15:00:00').getTime(),
      settings: { parentName: 'Dana', schoolName: null, lifetimeEntryCount: 3 },
      recordCounts: {
        students: 2,
        subjects: 8,
        schoolYears: 1,
        targets: 1,
        enrollments: 2,
        entries: 3,
        photos: 2,
        absences: 1,
      },
      photoFileCount: 4,
    });
  });

  test('holds a snapshot when a student is deleted while it is written', async () => {
    const context = await createFamilyContext();
    const expectedRecords = await readRecords(context);
    let deletion;
    const onProgress = () => {
      deletion ??= context.services.students.delete(context.student.id);
    };

    const file = await saveBackup(context, { onProgress });
    await deletion;

    const newPhone = await createEmptyContext();
    await newPhone.services.restore.apply(file);
    expect(await readRecords(newPhone)).toEqual(expectedRecords);
  });

  test('reports progress that rises to 1', async () => {
    const { services } = await createFamilyContext();
    const reports = [];

    await services.backup.create({ onProgress: (progress) => reports.push(progress) });

    const ratios = reports.map(({ ratio }) => ratio);
    expect(ratios).toEqual([...ratios].sort((left, right) => left - right));
    expect(reports.at(-1)).toEqual({ ratio: 1, label: 'Work sample 2 of 2' });
  });

  test('leaves no file when cancelled', async () => {
    const context = await createFamilyContext();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(context.services.backup.create(options)).rejects.toMatchObject({
      code: 'CANCELLED',
    });
    expect(await listBackupFiles(context)).toEqual([]);
  });

  test('rejects and leaves no file when any one storage call fails', async () => {
    const context = await createFamilyContext();
    const interceptor = interceptStorageCalls(context);
    let callCount = 0;
    interceptor.onCall = () => void (callCount += 1);
    await context.services.backup.create();

    for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
      interceptor.onCall = createFaultTrigger(callIndex, throwDiskError);
      await expect(context.services.backup.create()).rejects.toThrow('disk I/O error');
      expect(await listBackupFiles(context)).toEqual([]);
    }
    expect(callCount).toBeGreaterThan(50);
  });

  test('rejects when the disk drops bytes without an error', async () => {
    const { services, device } = await createFamilyContext();
    const { openWriter } = device.files;
    device.files.openWriter = async (uri) => ({ ...(await openWriter(uri)), write() {} });

    await expect(services.backup.create()).rejects.toThrow(/^Wrote 0 of \d+ bytes/);
  });

  test('refuses to start with too little space', async () => {
    const { services, device } = await createFamilyContext();
    device.files.getAvailableBytes = async () => 1000;

    await expect(services.backup.create()).rejects.toMatchObject({ code: 'LOW_STORAGE' });
  });

  test('refuses to write a file that a restore would refuse as too large', async () => {
    const { services, device, connection } = await createFamilyContext();
    const { fileUri } = await connection.getFirstAsync('SELECT fileUri FROM photos');
    fs.truncateSync(device.files.resolveDocument(fileUri), 16_000_001);

    await expect(services.backup.create()).rejects.toMatchObject({ code: 'BACKUP_TOO_LARGE' });
  });

  test('replaces the previous file in the cache', async () => {
    const context = await createTestContext();
    await context.services.backup.create();
    context.device.clock.setNow('2027-01-22T09:00:00');

    await context.services.backup.create();

    expect(await listBackupFiles(context)).toEqual(['Hearthbook backup 2027-01-22.zip']);
  });
});

describe('getReminder', () => {
  async function createContextWithLesson() {
    const context = await createTestContext({ now: '2027-01-01T09:00:00' });
    await logLessons(context, [{}]);
    return context;
  }

  test('is not due without lessons', async () => {
    const { services } = await createTestContext({ now: '2027-01-01T09:00:00' });

    expect(await services.backup.getReminder('2027-06-01')).toBeNull();
  });

  test('becomes due on the 30th day after a lesson was logged', async () => {
    const { services } = await createContextWithLesson();

    expect(await services.backup.getReminder('2027-01-30')).toBeNull();
    expect(await services.backup.getReminder('2027-01-31')).toEqual({ lastBackupAt: null });
  });

  test('counts from the first lesson after the last backup', async () => {
    const context = await createContextWithLesson();
    const { backup } = context.services;
    await backup.confirmSaved(await backup.create());
    context.device.clock.setNow('2027-05-01T09:00:00');
    await logLessons(context, [{}]);

    expect(await backup.getReminder('2027-05-30')).toBeNull();
    expect(await backup.getReminder('2027-05-31')).not.toBeNull();
  });

  test('returns 30 days after it was dismissed', async () => {
    const { services, device } = await createContextWithLesson();
    device.clock.setNow('2027-03-01T09:00:00');

    await services.backup.dismissReminder();

    expect(await services.backup.getReminder('2027-03-30')).toBeNull();
    expect(await services.backup.getReminder('2027-03-31')).not.toBeNull();
  });

  test('reads entries through an index range', async () => {
    const { services, connection } = await createContextWithLesson();
    const spy = jest.spyOn(connection, 'getFirstAsync');

    await services.backup.getReminder('2027-03-01');

    const [sql, parameters] = spy.mock.calls.find(([text]) => text.includes('entries'));
    const [{ detail }] = await connection.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    expect(detail).toMatch(/^SEARCH entries USING COVERING INDEX/);
  });
});
