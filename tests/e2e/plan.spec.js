import { expect, openPreview, pressButton, test } from './support/preview';

test('a purchase in the preview survives a reload', async ({ page }) => {
  await openPreview(page, { dataset: 'newFamily', path: '/paywall?reason=plan' });
  await pressButton(page, 'Buy lifetime');
  await page.getByText('Thank you. The full version is ready.').waitFor();

  await page.goto('/paywall?reason=plan');
  await pressButton(page, 'Restore purchase');

  await expect(page.getByText('Your purchase is restored.')).toBeVisible();
});

test('the lock paints the same pixels whatever is under it', async ({ page }) => {
  async function captureLock() {
    await page.getByRole('button', { name: 'Use passcode' }).waitFor();
    await page.getByText('Ada').first().waitFor({ state: 'attached' });
    return page.screenshot();
  }
  await openPreview(page, {
    datasetOverrides: {
      schoolDayCount: 2,
      settings: { entitlement: 'lifetime', lockEnabled: true },
    },
    configureDevice: (device) => {
      device.authentication.authenticate = async () => false;
    },
  });
  const homeImage = await captureLock();

  await page.goto('/log');

  expect((await captureLock()).equals(homeImage)).toBe(true);
});
