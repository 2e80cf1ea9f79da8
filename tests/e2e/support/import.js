import { pressButton } from './preview';

export async function chooseFile(page, content, name = 'School log 2025-26.csv') {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function showPreview(page, content) {
  await chooseFile(page, content);
  await pressButton(page, 'Preview import');
}

export async function openImport(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /^Import a spreadsheet/);
}

/** From the preview on the free tier: buys the full version at the Paywall, then imports. */
export async function buyAndImport(page, buttonName) {
  await pressButton(page, buttonName);
  await pressButton(page, 'Buy lifetime');
  await pressButton(page, buttonName);
  await pressButton(page, 'Done');
}

/** Lists Monday to Friday of weekCount weeks as Dates at midnight UTC. */
export function listWeekdays(firstMonday, weekCount) {
  return Array.from({ length: weekCount * 7 }, (_, index) => {
    const date = new Date(firstMonday);
    date.setUTCDate(date.getUTCDate() + index);
    return date;
  }).filter((_, index) => index % 7 < 5);
}
