import {
  createFamilyContext,
  editBackup,
  listOrphanFiles,
  readRecords,
  saveBackup,
} from '../support/backups';
import { listStoredFiles } from '../support/photos';
import { createEmptyContext, createTestContext } from '../support/testContext';

async function saveFamilyBackup(options) {
  return saveBackup(await createFamilyContext(options));
}

async function getSettingsAfterRestore(context, file) {
  await context.services.restore.apply(file);
  return context.services.settings.get();
}

test('inspects a backup without changing any record', async () => {
  const file = await saveFamilyBackup({ now: '2026-12-01T10:00:00' });
  const context = await createFamilyContext({ studentNames: ['Cora'] });
  const expectedRecords = await readRecords(context);

  const summary = await context.services.restore.inspect(file);

  expect(summary).toMatchObject({
    createdAt: new Date('2026-12-01T10:00:00').getTime(),
    studentNames: ['Ada', 'Ben'],
    recordCounts: { entries: 3, photos: 2 },
  });
  expect(await readRecords(context)).toEqual(expectedRecords);
});

test('grants no entitlement and no lock, even from an edited manifest', async () => {
  const file = editBackup(await saveFamilyBackup(), (contents) => {
    Object.assign(contents['manifest.json'].settings, {
      entitlement: 'lifetime',
      lockEnabled: true,
    });
  });

  const settings = await getSettingsAfterRestore(await createEmptyContext(), file);

  expect(settings).toMatchObject({ entitlement: 'free', lockEnabled: false });
});

test('keeps this phone’s entitlement and lock', async () => {
  const ownSettings = { entitlement: 'lifetime', lockEnabled: true };
  const context = await createTestContext({ settings: ownSettings });

  const settings = await getSettingsAfterRestore(
    context,
    await saveFamilyBackup({ settings: { entitlement: 'free' } }),
  );

  expect(settings).toMatchObject(ownSettings);
});

test.each([
  { phoneCount: 14, manifestCount: 3, expectedCount: 14 },
  { phoneCount: 2, manifestCount: 9, expectedCount: 9 },
  { phoneCount: 0, manifestCount: 0, expectedCount: 3 },
])(
  'sets lifetimeEntryCount to $expectedCount from $phoneCount on the phone, $manifestCount in the manifest and 3 entries',
  async ({ phoneCount, manifestCount, expectedCount }) => {
    const file = editBackup(await saveFamilyBackup(), (contents) => {
      contents['manifest.json'].settings.lifetimeEntryCount = manifestCount;
    });
    const context = await createTestContext({ settings: { lifetimeEntryCount: phoneCount } });

    const settings = await getSettingsAfterRestore(context, file);

    expect(settings.lifetimeEntryCount).toBe(expectedCount);
  },
);

test('restores the names for reports, and counts the backup as the last one', async () => {
  const names = { parentName: 'Dana Reyes', schoolName: 'Maple Hill' };
  const file = await saveFamilyBackup({ settings: names, now: '2026-12-01T10:00:00' });

  const settings = await getSettingsAfterRestore(await createEmptyContext(), file);

  expect(settings).toMatchObject({
    ...names,
    lastBackupAt: new Date('2026-12-01T10:00:00').getTime(),
  });
});

test('removes the drafts, their photos and the timer', async () => {
  const context = await createFamilyContext();
  await context.services.drafts.saveDrafts({ first: { id: 'first' } });
  await context.services.drafts.saveTimer({ draftId: 'first' });

  await context.services.restore.apply(await saveBackup(context));

  expect(await context.services.drafts.load()).toEqual({ drafts: {}, timer: null });
  expect(await listStoredFiles(context, 'drafts')).toEqual([]);
});

test('keeps the current data when cancelled after a photo is written', async () => {
  const file = await saveFamilyBackup();
  const context = await createFamilyContext({ studentNames: ['Cora'] });
  const expectedRecords = await readRecords(context);
  const controller = new AbortController();
  const onProgress = ({ label }) => label === 'Work sample 1 of 2' && controller.abort();

  const result = context.services.restore.apply(file, { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ code: 'CANCELLED' });
  expect(await readRecords(context)).toEqual(expectedRecords);
  expect(await listOrphanFiles(context)).toEqual([]);
});

test('keeps the current data when the disk truncates a photo without an error', async () => {
  const file = await saveFamilyBackup();
  const context = await createFamilyContext({ studentNames: ['Cora'] });
  const expectedRecords = await readRecords(context);
  const { writeBytes } = context.device.files;
  context.device.files.writeBytes = (uri, bytes) => writeBytes(uri, bytes.subarray(0, 10));

  await expect(context.services.restore.apply(file)).rejects.toThrow(/^Wrote 10 of \d+ bytes/);
  expect(await readRecords(context)).toEqual(expectedRecords);
});
