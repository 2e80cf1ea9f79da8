import { test } from '../../tests/e2e/support/preview';
import { listScenes, openScene } from '../../tests/e2e/support/scenes';
import { enlargeText } from './enlargeText';

const LAYOUT_DURATION_MS = 500;

const VARIANTS = [
  { name: 'light-390', colorScheme: 'light', width: 390, height: 844 },
  { name: 'dark-390', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'dark-430', colorScheme: 'dark', width: 430, height: 932 },
  { name: 'light-320', colorScheme: 'light', width: 320, height: 568 },
  // Tall enough to show what the other variants scroll to. Enlarged text is last, as it persists.
  { name: 'large-text', colorScheme: 'light', width: 390, height: 1500, fontScale: 2 },
];

for (const scene of listScenes()) {
  test(scene.name, async ({ page }) => {
    await openScene(page, scene);
    for (const { name, colorScheme, width, height, fontScale } of VARIANTS) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height });
      if (fontScale) await page.evaluate(enlargeText, fontScale);
      await page.waitForTimeout(LAYOUT_DURATION_MS);
      await page.screenshot({ path: `screenshots/${scene.name}.${name}.png` });
    }
  });
}
