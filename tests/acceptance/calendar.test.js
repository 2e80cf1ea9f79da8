import { screen } from '@testing-library/react-native';

import { press, renderApp, typeText } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

const getDay = (name) => screen.getByRole('button', { name });

test('shows each day’s exact hours and the month’s totals', async () => {
  const context = await createTestContext();
  await logLessons(context, [
    { date: '2026-12-31', hours: 5 },
    { date: '2027-01-04', hours: 0.25 },
    { date: '2027-01-04', hours: 0.5 },
    { hours: 2.25 },
  ]);

  await renderApp(context, '/calendar');

  expect(getDay('Monday, January 4, 0.75 hours')).toBeOnTheScreen();
  expect(getDay('Thursday, January 21, today, 2.25 hours')).toBeOnTheScreen();
  expect(screen.getByText('2 school days · 3.0 h')).toBeOnTheScreen();
});

test('narrows the month from All to one student', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  await logLessons(context, [{ hours: 1 }, { studentIds: [context.students[1].id], hours: 2 }]);
  await renderApp(context, '/calendar');
  expect(screen.getByText('1 school day · 3.0 h')).toBeOnTheScreen();

  await press('Ben', 'radio');

  expect(screen.getByText('1 school day · 2.0 h')).toBeOnTheScreen();
});

test('names and counts short days where the state has a daily minimum', async () => {
  const context = await createTestContext({ target: { stateCode: 'TN' } });
  await logLessons(context, [
    { date: '2027-01-04', hours: 3.75 },
    { date: '2027-01-05', hours: 4 },
  ]);

  await renderApp(context, '/calendar');

  expect(getDay('Monday, January 4, 3.75 hours, short day')).toBeOnTheScreen();
  expect(getDay('Tuesday, January 5, 4 hours')).toBeOnTheScreen();
  expect(screen.getByText('2 school days · 7.8 h · 1 short')).toBeOnTheScreen();
});

test('turns back no further than the first month of the school year', async () => {
  await renderApp(await createTestContext({ now: '2026-08-10T09:00:00' }), '/calendar');

  await press('Previous month');

  expect(screen.getByRole('heading', { name: 'July 2026' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('returns to the current month', async () => {
  await renderApp(await createTestContext(), '/calendar');
  await press('Previous month');
  await press('Previous month');

  await press('Current month');

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});

test('lists the year’s hours by subject in descending order', async () => {
  const context = await createTestContext();
  await logLessons(context, [
    { hours: 1 },
    { date: '2026-09-01', subjectId: context.subjects.Art.id, hours: 2.5 },
    { date: '2026-06-30', hours: 9 },
  ]);

  await renderApp(context, '/calendar');

  const rows = screen.getAllByLabelText(/^(Math|Art), /);
  expect(rows[0]).toHaveAccessibleName('Art, 2.5 h');
  expect(rows[1]).toHaveAccessibleName('Math, 1.0 h');
});

test('logs a lesson on the tapped date', async () => {
  await renderApp(await createTestContext(), '/calendar');

  await press('Tuesday, January 12');
  await press('Log a lesson');
  await press('Math', 'radio');
  await typeText('Hours', '2');
  await press('Save lesson');

  expect(getDay('Tuesday, January 12, 2 hours')).toBeOnTheScreen();
});

test('closes the day’s sheet when one of its lessons opens', async () => {
  const context = await createTestContext();
  const [entryId] = await logLessons(context, [{ date: '2027-01-12' }]);
  const app = await renderApp(context, '/calendar');
  await press(/January 12/);

  await press('Math, 1 hour');

  expect(app.getPathname()).toBe(`/entries/${entryId}`);
  expect(screen.queryByRole('heading', { name: 'Lessons' })).toBeNull();
});

test('repeats the tapped day', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ date: '2027-01-12' }]);
  const app = await renderApp(context, '/calendar');
  await press(/January 12/);

  await press('Repeat day');

  expect(app.getPathnameWithParams()).toBe('/repeat?sourceDate=2027-01-12');
});

test('does not offer to repeat today onto itself', async () => {
  const context = await createTestContext();
  await logLessons(context, [{}]);
  await renderApp(context, '/calendar');

  await press(/January 21, today/);

  expect(screen.getByRole('button', { name: 'Log a lesson' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Repeat day' })).toBeNull();
});

test('offers to mark a future day off but not to log on it', async () => {
  await renderApp(await createTestContext(), '/calendar');

  await press('Friday, January 22');

  expect(screen.getByRole('button', { name: 'Mark day off' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Log a lesson' })).toBeNull();
});
