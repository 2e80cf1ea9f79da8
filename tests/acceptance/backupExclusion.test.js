import { screen } from '@testing-library/react-native';

import { silenceWarnings } from '../support/failures';
import { renderApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

test('launch excludes the database, photo and draft directories from cloud backup', async () => {
  const context = await createTestContext();
  const { backupExclusion, files } = context.device;
  const excludeDirectories = jest.spyOn(backupExclusion, 'excludeDirectories');

  await renderApp(context);

  expect(excludeDirectories).toHaveBeenCalledWith([
    files.resolveDocument('SQLite'),
    files.resolveDocument('photos'),
    files.resolveDocument('drafts'),
  ]);
});

test('a failed exclusion does not stop the launch', async () => {
  silenceWarnings();
  const context = await createTestContext();
  context.device.backupExclusion.excludeDirectories = () =>
    Promise.reject(new Error('No space left'));

  await renderApp(context);

  expect(screen.getByRole('button', { name: 'New lesson' })).toBeOnTheScreen();
});
