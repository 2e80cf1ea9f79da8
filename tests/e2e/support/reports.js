import { readPdfPages } from './pdf';
import { pressButton, test } from './preview';

/** Creates the report whose card has title. The file stays in the test's output directory. */
export async function downloadReport(page, title) {
  await page.getByRole('radio', { name: title }).click();
  const downloadPromise = page.waitForEvent('download', { timeout: 120_000 });
  await pressButton(page, 'Create and share');
  const download = await downloadPromise;
  const name = download.suggestedFilename();
  const filePath = test.info().outputPath(name);
  await download.saveAs(filePath);
  return { name, filePath };
}

export async function downloadPages(page, title) {
  return readPdfPages((await downloadReport(page, title)).filePath);
}

export async function openReportsWithNames(page, parentName, schoolName = '') {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await pressButton(page, /^Names/);
  await page.getByLabel('Parent’s name').fill(parentName);
  await page.getByLabel('School name').fill(schoolName);
  await pressButton(page, 'Save names');
}

export function joinText(pages) {
  return pages.map(({ text }) => text).join(' ');
}

/** Labels are letter-spaced capitals, which text extraction can split at any letter. */
export function removeSpaces(text) {
  return text.replace(/ /g, '');
}
