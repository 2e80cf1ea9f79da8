import { showPreview } from './support/import';
import { expect, openPreview, pressButton, test } from './support/preview';

test('scrolls to the last of 5,000 rejected rows without rendering them all', async ({ page }) => {
  await openPreview(page, { path: '/import', dataset: 'newFamily' });
  await showPreview(page, `date,subject,hours${'\nSep 14,Math,1'.repeat(5000)}`);
  await pressButton(page, 'See all 5,000');
  await page.getByText('Line 3', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2_000_000);
    await expect(page.getByText('Line 5,001')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByText(/^Line \d/).count()).toBeLessThan(100);
});
