import { fireEvent, screen } from '@testing-library/react-native';

import { failNextStatement, silenceWarnings } from '../support/failures';
import { chooseState, enterStudent } from '../support/onboarding';
import { createDraftPhoto, listStoredFiles } from '../support/photos';
import { press, renderApp, settleApp } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

async function deleteAllData(context) {
  await renderApp(context, '/settings');
  await press('Delete all data');
  await press('Delete everything');
}

test('shows the version, the disclaimer and where the records are', async () => {
  await renderApp(await createTestContext(), '/settings');

  expect(screen.getByText('Hearthbook 1.0.0')).toBeOnTheScreen();
  expect(screen.getByText(/not legal advice/)).toBeOnTheScreen();
  expect(screen.getByText(/stay on this phone.*cloud backup is off/)).toBeOnTheScreen();
});

test.each([
  ['Students, 1', '/students'],
  ['Subjects, 8', '/subjects'],
  ['Target, Custom', '/target'],
  ['School years, 2026–27', '/school-years'],
  ['Import a spreadsheet', '/import'],
  ['Privacy', '/privacy'],
])('the row "%s" opens %s', async (rowName, expectedPathname) => {
  await renderApp(await createTestContext(), '/settings');

  await press(rowName);

  expect(screen).toHavePathname(expectedPathname);
});

test('a double tap on a row opens one screen', async () => {
  await renderApp(await createTestContext(), '/settings');
  const row = screen.getByRole('button', { name: 'Students, 1' });
  fireEvent.press(row);
  fireEvent.press(row);
  await settleApp();

  await press('Back');

  expect(screen).toHavePathname('/settings');
});

test('Delete all data returns to Onboarding and removes the photo files', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ photos: [await createDraftPhoto(context)] }]);
  expect(await listStoredFiles(context)).toHaveLength(2);

  await deleteAllData(context);

  expect(screen.getByRole('heading', { name: 'Welcome to Hearthbook' })).toBeOnTheScreen();
  expect(await listStoredFiles(context)).toEqual([]);
});

test('Delete all data keeps the plan and the count of lessons created', async () => {
  const context = await createTestContext();
  await logLessons(context, [{}, {}]);

  await deleteAllData(context);

  expect(await context.services.settings.get()).toMatchObject({
    entitlement: 'lifetime',
    lifetimeEntryCount: 2,
  });
});

test('onboarding after Delete all data shows only the new family', async () => {
  const context = await createTestContext();
  await logLessons(context, [{}]);
  await deleteAllData(context);

  await enterStudent('Ben');
  await chooseState('Colorado');
  await press('Continue');
  await press('Finish setup');

  expect(screen.getByLabelText('School days, 0 of 172')).toBeOnTheScreen();
  expect(screen.queryByText('Ada')).not.toBeOnTheScreen();
});

test('the confirmation says when there is no backup', async () => {
  await renderApp(await createTestContext(), '/settings');

  await press('Delete all data');

  expect(screen.getByText(/You haven’t saved a backup/)).toBeOnTheScreen();
});

test('the confirmation gives the date of the last backup', async () => {
  const lastBackupAt = new Date('2026-11-20T18:00:00').getTime();
  await renderApp(await createTestContext({ settings: { lastBackupAt } }), '/settings');

  await press('Delete all data');

  expect(screen.getByText(/Your last backup is from Nov 20, 2026/)).toBeOnTheScreen();
});

test('Cancel in the confirmation deletes nothing', async () => {
  const context = await createTestContext();
  await renderApp(context, '/settings');
  await press('Delete all data');

  await press('Cancel');

  expect(await context.services.students.list()).toHaveLength(1);
});

test('a failed deletion says so and keeps the records', async () => {
  silenceWarnings();
  const context = await createTestContext();
  failNextStatement(context, 'UPDATE settings SET lockEnabled');

  await deleteAllData(context);

  expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
  expect(await context.services.students.list()).toHaveLength(1);
});
