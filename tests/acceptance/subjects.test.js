import { screen } from '@testing-library/react-native';

import { failNextStatement, silenceWarnings } from '../support/failures';
import { press, renderApp, toggleSwitch, typeText } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

async function openSubject(context, name) {
  await renderApp(context, '/subjects');
  await press(name);
}

test('lists an added subject', async () => {
  await openSubject(await createTestContext(), 'Add subject');
  await typeText('Subject name', 'Latin');

  await press('Save subject');

  expect(screen.getByRole('button', { name: 'Latin' })).toBeOnTheScreen();
});

test('lists a renamed subject under the new name', async () => {
  await openSubject(await createTestContext(), 'PE');
  await typeText('Subject name', 'Sports');

  await press('Save subject');

  expect(screen.getByRole('button', { name: 'Sports' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'PE' })).not.toBeOnTheScreen();
});

test('lists a hidden subject under Hidden', async () => {
  await openSubject(await createTestContext(), 'Art');

  await press('Hide subject');

  expect(screen.getByRole('heading', { name: 'Hidden' })).toBeOnTheScreen();
});

test('keeps a typed name when the subject is then hidden', async () => {
  await openSubject(await createTestContext(), 'PE');
  await typeText('Subject name', 'Sports');

  await press('Hide subject');

  expect(screen.getByRole('button', { name: 'Sports' })).toBeOnTheScreen();
});

test('shows a failed save and keeps the name', async () => {
  silenceWarnings();
  const context = await createTestContext();
  await openSubject(context, 'PE');
  await typeText('Subject name', 'Sports');
  failNextStatement(context, 'UPDATE subjects');

  await press('Save subject');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  expect(screen.getByLabelText('Subject name')).toHaveDisplayValue('Sports');
});

test('shows a hidden subject again', async () => {
  const context = await createTestContext();
  await context.services.subjects.setHidden({ id: context.subjects.Art.id, hidden: true });
  await openSubject(context, 'Art');

  await press('Show subject');

  expect(screen.queryByRole('heading', { name: 'Hidden' })).not.toBeOnTheScreen();
});

test('marks a subject as core in Missouri', async () => {
  await openSubject(await createTestContext({ target: { stateCode: 'MO' } }), 'Art');
  await toggleSwitch('Core', true);

  await press('Save subject');

  expect(screen.getByRole('button', { name: 'Art, Core' })).toBeOnTheScreen();
});

test('has no Core switch in another state', async () => {
  await openSubject(await createTestContext({ target: { stateCode: 'CO' } }), 'Math');

  expect(screen.getByLabelText('Subject name')).toHaveDisplayValue('Math');
  expect(screen.queryByLabelText('Core')).not.toBeOnTheScreen();
});
