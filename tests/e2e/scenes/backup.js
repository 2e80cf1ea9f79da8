import fs from 'node:fs';
import path from 'node:path';

import { chooseBackupFile, downloadBackup } from '../support/backup';
import { pressButton } from '../support/preview';

const FIXTURE_PATH = path.join(__dirname, '../../fixtures/backup-v1.zip');
const TWO_MONTHS_AGO = new Date('2026-11-20T18:00:00').getTime();

async function previewFixture(page) {
  await chooseBackupFile(page, FIXTURE_PATH);
  await page.getByText('In this backup').waitFor();
}

function stallAtNinthPhoto(device) {
  const { readBytes } = device.files;
  let readCount = 0;
  device.files.readBytes = (uri) => (++readCount > 16 ? new Promise(() => {}) : readBytes(uri));
}

export const scenes = [
  { name: 'backup-never', path: '/backup', dataset: 'newFamily' },
  { name: 'backup-recent', path: '/backup' },
  {
    name: 'backup-outdated',
    path: '/backup',
    datasetOverrides: { photoLessonCount: 0, settings: { lastBackupAt: TWO_MONTHS_AGO } },
  },
  {
    name: 'backup-progress',
    path: '/backup',
    configureDevice: stallAtNinthPhoto,
    async prepare(page) {
      await pressButton(page, 'Back up now');
      await page.getByText('Work sample 8 of 24').waitFor();
    },
  },
  {
    name: 'backup-saved-question',
    path: '/backup',
    configureDevice: (device) => {
      device.files.exists = async () => false;
    },
    async prepare(page) {
      await pressButton(page, 'Back up now');
      await page.getByText('Did you save the backup?').waitFor();
    },
  },
  {
    name: 'backup-reminder',
    datasetOverrides: { settings: { entitlement: 'lifetime', lastBackupAt: TWO_MONTHS_AGO } },
    prepare: (page) => page.getByText('Time for a backup').scrollIntoViewIfNeeded(),
  },
  { name: 'restore-start', path: '/restore', dataset: 'empty' },
  { name: 'restore-preview', path: '/restore', prepare: previewFixture },
  {
    name: 'restore-crowded',
    path: '/backup',
    dataset: 'crowded',
    async prepare(page) {
      const backupPath = await downloadBackup(page);
      await pressButton(page, 'Restore from a backup');
      await chooseBackupFile(page, backupPath);
      await page.getByText('In this backup').waitFor();
    },
  },
  {
    name: 'restore-refused',
    path: '/restore',
    dataset: 'empty',
    async prepare(page) {
      const buffer = fs.readFileSync(FIXTURE_PATH).subarray(0, 1000);
      await chooseBackupFile(page, { name: 'backup.zip', mimeType: 'application/zip', buffer });
      await page.getByText(/This file is incomplete/).waitFor();
    },
  },
];
