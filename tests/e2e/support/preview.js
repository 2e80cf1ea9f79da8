import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** A Thursday, half way through the 2026–27 school year. */
const PREVIEW_NOW = '2027-01-21T15:00:00';

/** Every browser test also fails on an uncaught error and on a request that leaves the origin. */
export const test = baseTest.extend({
  page: async ({ page, context, baseURL }, runTest) => {
    const externalUrls = [];
    const pageErrors = [];
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') externalUrls.push(request.url());
    });
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));

    await runTest(page);

    expect(externalUrls).toEqual([]);
    expect(pageErrors).toEqual([]);
  },
});

/**
 * Opens path and waits for the first heading. options are those of dev/previewOptions.js.
 * configureDevice(device) runs in the page before launch, so it cannot use outer variables.
 */
export async function openPreview(page, { path = '/', configureDevice, ...options } = {}) {
  await page.addInitScript(
    `globalThis.previewOptions = ${JSON.stringify({ dataset: 'sample', now: PREVIEW_NOW, ...options })};
     globalThis.configureDevice = ${configureDevice};`,
  );
  await page.goto(path);
  await page.getByRole('heading').first().waitFor({ timeout: 90_000 });
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

/** Chooses date in the open date picker. */
export async function pickDate(page, date) {
  await page.getByLabel('Date picker').fill(date);
  await pressButton(page, 'Done');
}
