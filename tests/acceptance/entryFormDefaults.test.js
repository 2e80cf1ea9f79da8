import { screen } from '@testing-library/react-native';

import { fillNewLesson } from '../support/entryForm';
import { press, renderApp } from '../support/renderApp';
import { createTestContext, logLessons, TODAY } from '../support/testContext';

test('fills untouched hours from the last lesson of the subject', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ hours: 2 }, { hours: 0.75 }]);
  await renderApp(context);
  await press('New lesson');

  await press('Math', 'radio');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.75');
});

test('keeps typed hours when the subject changes', async () => {
  await renderApp(await createTestContext());
  await fillNewLesson();

  await press('Art', 'radio');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1');
});

test('preselects the students of the last lesson under All', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben', 'Cora'] });
  await logLessons(context, [{ studentIds: context.students.slice(1).map(({ id }) => id) }]);
  await renderApp(context);

  await press('New lesson');

  expect(
    screen.getAllByRole('checkbox', { checked: true }).map((chip) => chip.props.accessibilityLabel),
  ).toEqual(['Ben', 'Cora']);
});

test('does not preselect a student who is off today', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  const studentIds = context.students.map(({ id }) => id);
  await logLessons(context, [{ studentIds, date: '2027-01-20' }]);
  await context.services.absences.mark({
    studentIds: [studentIds[1]],
    startDate: TODAY,
    endDate: TODAY,
    reason: 'sick',
  });
  await renderApp(context);

  await press('New lesson');

  expect(screen.getByRole('checkbox', { name: 'Ada' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Ben' })).not.toBeChecked();
});
