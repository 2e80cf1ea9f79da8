import fs from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFamilyContext, readRecords, writeExternalFile } from '../support/backups';
import { failNextStatement, silenceWarnings } from '../support/failures';
import { press, renderApp, settleApp } from '../support/renderApp';
import { createEmptyContext } from '../support/testContext';

// Made on Dec 18, 2026, with 5 lessons of Maya and Theo.
const BACKUP_BYTES = fs.readFileSync(path.join(__dirname, '../fixtures/backup-v1.zip'));

async function chooseFile({ device }, bytes = BACKUP_BYTES) {
  const file = writeExternalFile(bytes);
  device.documentPicker.pickFile = async () => file;
  await press('Choose backup file');
  await settleApp();
  return file;
}

async function openRestoreScreen() {
  const context = await createFamilyContext();
  await renderApp(context, '/settings');
  await press(/^Back up and restore/);
  await press('Restore from a backup');
  return context;
}

async function replaceRecords() {
  await press('Restore this backup');
  await press('Replace my records');
  await settleApp();
}

function expectRestoredHome() {
  expect(screen).toHavePathname('/');
  expect(screen.getByLabelText(/^School days, 3 of/)).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
}

test('shows the backup’s date and counts, and what it replaces', async () => {
  await chooseFile(await openRestoreScreen());

  expect(screen.getByText('Dec 18, 2026')).toBeOnTheScreen();
  expect(screen.getByText(/^Records of Maya and Theo/)).toBeOnTheScreen();
  await press('Restore this backup');
  expect(screen.getByText(/^This phone holds 3 lessons\..* with 5 lessons/)).toBeOnTheScreen();
});

test('replaces the records and opens Home', async () => {
  await chooseFile(await openRestoreScreen());

  await replaceRecords();

  expectRestoredHome();
});

test('restores on a new phone from the first step of Onboarding', async () => {
  const context = await createEmptyContext();
  await renderApp(context);
  await press(/Restore/);
  await chooseFile(context);

  await press('Restore this backup');
  await settleApp();

  expectRestoredHome();
});

test('changes nothing when the parent does not confirm', async () => {
  const context = await openRestoreScreen();
  const expectedRecords = await readRecords(context);
  await chooseFile(context);

  await press('Restore this backup');
  await press('Cancel');

  expect(await readRecords(context)).toEqual(expectedRecords);
});

test('shows no error when the picker is cancelled', async () => {
  await openRestoreScreen();

  await press('Choose backup file');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('names the cause of a refusal, and offers no restore', async () => {
  await chooseFile(await openRestoreScreen(), BACKUP_BYTES.subarray(0, 1000));

  expect(screen.getByRole('alert')).toHaveTextContent(/This file is incomplete/);
  expect(screen.queryByRole('button', { name: 'Restore this backup' })).toBeNull();
});

test('restores on a second try after a failure', async () => {
  silenceWarnings();
  const context = await openRestoreScreen();
  await chooseFile(context);
  failNextStatement(context, 'INTO entries');
  await replaceRecords();
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);

  await replaceRecords();

  expectRestoredHome();
});

test('deletes the picker’s copy when the screen closes', async () => {
  const { uri } = await chooseFile(await openRestoreScreen());

  await press('Back');

  expect(fs.existsSync(uri)).toBe(false);
});
