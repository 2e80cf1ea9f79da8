import path from 'node:path';

import { pressButton } from './preview';

const WORK_SAMPLE_DIRECTORY = path.join(__dirname, '../../../dev/sampleData/workSamples');

export async function attachPhotos(page, fileNames) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  await (
    await chooserPromise
  ).setFiles(fileNames.map((name) => path.join(WORK_SAMPLE_DIRECTORY, name)));
  await page.getByRole('button', { name: `Remove photo ${fileNames.length}` }).waitFor();
}
