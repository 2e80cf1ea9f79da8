import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/preview';
import { listScenes, openScene } from './support/scenes';

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const scene of listScenes()) {
  test(`axe finds no serious violation in ${scene.name}`, async ({ page }) => {
    await openScene(page, scene);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(200);
      expect(await listSeriousViolations(page), colorScheme).toEqual([]);
    }
  });
}
