import { screen } from '@testing-library/react-native';

import { press, renderApp, typeText } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

async function addSubjectInForm(context, name) {
  await renderApp(context);
  await press('New lesson');
  await press('Add subject');
  await typeText('Subject name', name);
  await press('Save subject');
}

test('acceptance 12: adding "latin" beside "Latin" shows a duplicate error', async () => {
  const context = await createTestContext();
  await context.services.subjects.create({ name: 'Latin' });

  await addSubjectInForm(context, 'latin');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a subject named Latin.');
  expect(screen.getByLabelText('Subject name')).toHaveDisplayValue('latin');
});

test('selects a subject that was added in the form', async () => {
  await addSubjectInForm(await createTestContext(), 'Latin');

  expect(screen.getByRole('radio', { name: 'Latin' })).toBeChecked();
});

test('offers to show a hidden subject with the same name again', async () => {
  const context = await createTestContext();
  await context.services.subjects.setHidden({ id: context.subjects.Art.id, hidden: true });
  await addSubjectInForm(context, 'ART');

  await press('Show Art again');

  expect(screen.getByRole('radio', { name: 'Art' })).toBeChecked();
});
