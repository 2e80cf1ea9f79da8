import { screen } from '@testing-library/react-native';

import { failNextStatement, silenceWarnings } from '../support/failures';
import { pickDate, press, renderApp } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

async function openDaysOff(context, dayName) {
  await renderApp(context, '/calendar');
  await press(dayName);
  await press('Mark day off');
}

function markHoliday({ services, student }, startDate, endDate) {
  return services.absences.mark({
    studentIds: [student.id],
    reason: 'holiday',
    startDate,
    endDate,
  });
}

test('a sick day shows in Calendar and changes no total', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ hours: 2 }]);
  await openDaysOff(context, 'Tuesday, January 12');

  await press('Sick day', 'radio');
  await press('Mark 1 day off');

  expect(screen.getByRole('button', { name: 'Tuesday, January 12, sick day' })).toBeOnTheScreen();
  expect(screen.getByText('1 school day · 2.0 h · 1 off')).toBeOnTheScreen();
  await press('Home', 'tab');
  expect(screen.getByLabelText('School days, 1 of 180')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 2.0 of 900')).toBeOnTheScreen();
});

test('marks a future range for the chosen students only', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  await openDaysOff(context, 'Monday, January 25');

  await press('Ben', 'checkbox');
  await press('Holiday', 'radio');
  await pickDate(/^Last day/, '2027-01-26');
  await press('Mark 2 days off');

  expect(await context.services.absences.list(context.schoolYear)).toEqual([
    { date: '2027-01-25', studentId: context.student.id, reason: 'holiday' },
    { date: '2027-01-26', studentId: context.student.id, reason: 'holiday' },
  ]);
});

test('preselects only the students without a lesson on that date', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  await logLessons(context, [{ date: '2027-01-12' }]);

  await openDaysOff(context, /January 12/);

  expect(screen.getByRole('checkbox', { name: 'Ada' })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Ben' })).toBeChecked();
});

test('asks for a reason at its field', async () => {
  await openDaysOff(await createTestContext(), /January 12/);

  await press('Mark 1 day off');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose sick day or holiday.');
});

test('keeps the form when the write fails', async () => {
  silenceWarnings();
  const context = await createTestContext();
  await openDaysOff(context, /January 12/);
  await press('Holiday', 'radio');
  failNextStatement(context, 'INTO absences');

  await press('Mark 1 day off');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  expect(screen.getByRole('radio', { name: 'Holiday' })).toBeChecked();
});

test('removes one mark from the day’s sheet', async () => {
  const context = await createTestContext();
  await markHoliday(context, '2027-01-12', '2027-01-13');
  await renderApp(context, '/calendar');
  await press(/January 12/);

  await press('Remove Ada’s day off');

  expect(screen.getByText('No lessons on this day.')).toBeOnTheScreen();
  expect(await context.services.absences.list(context.schoolYear)).toMatchObject([
    { date: '2027-01-13' },
  ]);
});

test('removes a range of marks at once', async () => {
  const context = await createTestContext();
  await markHoliday(context, '2027-01-25', '2027-01-29');
  await renderApp(context, '/calendar');
  await press(/January 25/);
  await press('Change days off');

  await pickDate(/^Last day/, '2027-01-28');
  await press('Remove days off on these dates');

  expect(screen.getByText('0 school days · 0.0 h · 1 off')).toBeOnTheScreen();
});
