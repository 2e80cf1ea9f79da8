import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveBackup } from '../support/backups';
import { press, renderApp, settleApp } from '../support/renderApp';
import { createReportContext } from '../support/reports';
import { logLessons } from '../support/testContext';

test('Reports starts anew after a restore removes its chosen subject', async () => {
  const context = await createReportContext();
  await logLessons(context, [{}]);
  const backupFile = await saveBackup(context);
  context.device.documentPicker.pickFile = async () => backupFile;
  await context.services.subjects.create({ name: 'Latin' });
  await renderApp(context, '/reports');
  await press(/^Portfolio/, 'radio');
  await press('Subjects, All subjects');
  await press('Latin', 'checkbox');
  await press('Done');

  act(() => router.push('/restore'));
  await settleApp();
  await press('Choose backup file');
  await settleApp();
  await press('Restore this backup');
  await press('Replace my records');
  await settleApp();
  act(() => router.navigate('/reports'));
  await settleApp();

  expect(screen.getByRole('radio', { name: 'Portfolio, PDF · 1 lesson' })).toBeOnTheScreen();
});
