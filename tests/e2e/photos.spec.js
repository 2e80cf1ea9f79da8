import { attachPhotos } from './support/entryForm';
import { expect, openPreview, pressButton, test } from './support/preview';

async function expectLoadedImage(page) {
  const image = page.locator('img[src*="/device-files/"]').first();
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, { dataset: 'newFamily' });
  await pressButton(page, 'New lesson');
  await page.getByRole('radio', { name: 'Art' }).click();
  await page.getByLabel('Hours', { exact: true }).fill('1');
  await attachPhotos(page, ['art.jpg']);
});

test('keeps the photo of a draft after a reload', async ({ page }) => {
  await page.reload();

  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await expectLoadedImage(page);
});

test('keeps the photo of a saved lesson after a reload', async ({ page }) => {
  await pressButton(page, 'Save lesson');
  await page.getByText('Lesson saved').waitFor();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Art, .*1 photo$/ })).toBeVisible();
  await expectLoadedImage(page);
});
