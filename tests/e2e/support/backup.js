import { pressButton } from './preview';

export async function chooseBackupFile(page, file) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose backup file');
  await (await chooserPromise).setFiles(file);
}

/** Makes a backup from its screen, and returns the path of the downloaded file. */
export async function downloadBackup(page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Back up now');
  await pressButton(page, 'Yes, I saved it');
  return (await downloadPromise).path();
}
