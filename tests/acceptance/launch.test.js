import { screen } from '@testing-library/react-native';

import { silenceWarnings } from '../support/failures';
import { press, renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

test('opens an onboarded family on Home', async () => {
  await renderApp(await createTestContext());

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('opens the records on Retry after a failed open', async () => {
  silenceWarnings();
  const context = await createTestContext();
  jest.spyOn(context.device, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));
  await renderApp(context);

  await press('Retry');

  expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
});

test('refuses a database from a newer version and leaves it untouched', async () => {
  silenceWarnings();
  const context = await createTestContext();
  await context.connection.execAsync('PRAGMA user_version = 99');

  await renderApp(context);

  expect(screen.getByText(/saved by a newer version of Hearthbook/)).toBeOnTheScreen();
  expect(await context.connection.getFirstAsync('PRAGMA user_version')).toEqual({
    user_version: 99,
  });
  expect(await context.services.students.list()).toHaveLength(1);
});
