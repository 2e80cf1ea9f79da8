import fs from 'node:fs';
import path from 'node:path';

import { expect, openPreview } from './preview';

const SCENE_DIRECTORY = path.join(__dirname, '../scenes');
const ANIMATION_DURATION_MS = 700;

/**
 * Lists every screen and state. Each file in scenes/ exports `scenes`, an array of
 * { name, prepare(page), ...options of openPreview }.
 */
export function listScenes() {
  return fs
    .readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)).scenes);
}

export async function openScene(page, { name, prepare, isLoading = false, ...options }) {
  await openPreview(page, options);
  await prepare?.(page);
  if (!isLoading)
    await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}
