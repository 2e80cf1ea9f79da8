import { chooseState, enterStudent } from './support/onboarding';
import { expect, openPreview, pressButton, test } from './support/preview';

async function expectTotals(page, dayCount, hours) {
  await expect(page.getByLabel(`School days, ${dayCount} of 172`)).toBeVisible();
  await expect(page.getByLabel(`Hours, ${hours} of 688`)).toBeVisible();
}

test('a parent sets up, logs a lesson and sees the same totals after a reload', async ({
  page,
}) => {
  await openPreview(page, { dataset: 'empty' });
  await enterStudent(page, 'Ada');
  await chooseState(page, 'Colorado');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Finish setup');
  await expectTotals(page, 0, '0.0');

  await pressButton(page, 'New lesson');
  await page.getByRole('radio', { name: 'Math' }).click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('1.5');
  await pressButton(page, 'Save lesson');
  await expectTotals(page, 1, '1.5');

  await page.reload();
  await expectTotals(page, 1, '1.5');
});

const CLOSE_ACTIONS = {
  'a choice': (page) => page.getByRole('radio', { name: 'Alabama' }).click(),
  'its Close button': (page) => pressButton(page, 'Close'),
  'a press on the backdrop': (page) => page.mouse.click(195, 8),
};

for (const [description, closeSheet] of Object.entries(CLOSE_ACTIONS)) {
  test(`a sheet closes on ${description} and opens again`, async ({ page }) => {
    const sheet = page.getByRole('dialog', { name: 'Your state' });
    await openPreview(page, { dataset: 'empty' });
    await enterStudent(page, 'Ada');
    await pressButton(page, /^State,/);
    await expect(sheet.getByLabel('Search states')).toBeInViewport();

    await closeSheet(page);

    await expect(sheet).toHaveCount(0);
    await pressButton(page, /^State,/);
    await expect(sheet.getByLabel('Search states')).toBeInViewport();
  });
}
