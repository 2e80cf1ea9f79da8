import { expect, openPreview, pressButton, test } from './support/preview';

test('the switcher scrolls to a student who is chosen from their row', async ({ page }) => {
  await openPreview(page, { dataset: 'crowded', datasetOverrides: { schoolDayCount: 0 } });

  await pressButton(page, /^Jedediah Nathaniel, /);

  await expect(page.getByRole('radio', { name: 'Jedediah Nathaniel' })).toBeInViewport();
});
