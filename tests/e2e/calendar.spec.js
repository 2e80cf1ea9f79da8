import { expect, openPreview, pressButton, test } from './support/preview';

test('the day’s sheet gives way to the lesson form, and the saved lesson shows in the month', async ({
  page,
}) => {
  await openPreview(page, { path: '/calendar', dataset: 'newFamily' });
  await pressButton(page, 'Tuesday, January 12');

  await pressButton(page, 'Log a lesson');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('radio', { name: 'Math' }).click();
  await page.getByLabel('Hours', { exact: true }).fill('2');
  await pressButton(page, 'Save lesson');

  await expect(page.getByRole('button', { name: 'Tuesday, January 12, 2 hours' })).toBeVisible();
});

test('a day is at least 44 points wide on a phone of 320', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openPreview(page, { path: '/calendar', dataset: 'newFamily' });

  const { width } = await page.getByRole('button', { name: 'Tuesday, January 12' }).boundingBox();

  expect(width).toBeGreaterThanOrEqual(44);
});
