import { chooseBackupFile, downloadBackup } from './support/backup';
import { expect, openPreview, pressButton, test } from './support/preview';

function readTotals(page) {
  return page
    .getByLabel(/^Hours, /)
    .first()
    .getAttribute('aria-label');
}

function readPhotoDigests(page) {
  return page.evaluate(async () => {
    const cache = await caches.open('device-files');
    const digests = {};
    for (const { url } of await cache.keys()) {
      if (!url.includes('/photos/')) continue;
      const bytes = await (await cache.match(url)).arrayBuffer();
      digests[url] = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
    }
    return digests;
  });
}

test('a backup brings back the totals and photos after Delete all data', async ({ page }) => {
  await openPreview(page, { datasetOverrides: { schoolDayCount: 10, photoLessonCount: 3 } });
  const expectedTotals = await readTotals(page);
  const expectedDigests = await readPhotoDigests(page);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Back up and restore/);
  const backupPath = await downloadBackup(page);
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Delete everything');
  await pressButton(page, 'Restore from a backup');
  expect(await readPhotoDigests(page)).toEqual({});
  await chooseBackupFile(page, backupPath);
  await pressButton(page, 'Restore this backup');

  await expect(page).toHaveURL('/');
  expect(await readTotals(page)).toBe(expectedTotals);
  expect(Object.keys(expectedDigests)).toHaveLength(6);
  expect(await readPhotoDigests(page)).toEqual(expectedDigests);
});
