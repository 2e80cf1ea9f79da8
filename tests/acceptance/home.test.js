import { screen } from '@testing-library/react-native';

import { fillNewLesson } from '../support/entryForm';
import { failNextStatement, silenceWarnings } from '../support/failures';
import { press, renderApp } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

test('invites the first lesson when nothing is logged', async () => {
  await renderApp(await createTestContext());

  expect(screen.getByRole('heading', { name: 'Log your first lesson' })).toBeOnTheScreen();
  expect(screen.getByLabelText('School days, 0 of 180')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 0.0 of 900')).toBeOnTheScreen();
});

test('offers the spreadsheet import before the first lesson', async () => {
  await renderApp(await createTestContext());

  await press('Import a spreadsheet');

  expect(screen).toHavePathname('/import');
});

test('acceptance 2: 1.5 h of Math today reads 1 day and 1.5 hours', async () => {
  await renderApp(await createTestContext());

  await fillNewLesson({ subject: 'Math', hours: '1.5' });
  await press('Save lesson');

  expect(screen.getByLabelText('School days, 1 of 180')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 1.5 of 900')).toBeOnTheScreen();
});

test('acceptance 3: two lessons on one date add one day and the sum of their hours', async () => {
  await renderApp(await createTestContext());

  await fillNewLesson({ subject: 'Math', hours: '1.5' });
  await press('Save lesson');
  await fillNewLesson({ subject: 'Art', hours: '2' });
  await press('Save lesson');

  expect(screen.getByLabelText('School days, 1 of 180')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 3.5 of 900')).toBeOnTheScreen();
});

test('shows totals without bars when there is no target', async () => {
  const context = await createTestContext({ target: { stateCode: 'CUSTOM' } });
  await logLessons(context, [{ date: '2027-01-19' }, { date: '2027-01-20' }, { hours: 2 }]);

  await renderApp(context);

  expect(screen.getByLabelText('School days, 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 4.0')).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('shows 25% under All for four students at 250 of 1,000 hours', async () => {
  const context = await createTestContext({
    studentNames: ['Ada', 'Ben', 'Cora', 'Dev'],
    target: { stateCode: 'CUSTOM', hours: 1000 },
  });
  const studentIds = context.students.map(({ id }) => id);
  await logLessons(context, Array(25).fill({ studentIds, hours: 10 }));

  await renderApp(context);

  expect(screen.getByLabelText('Hours, 1,000.0 of 4,000')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar', { name: 'Hours progress' })).toHaveAccessibilityValue({
    now: 25,
  });
  expect(screen.getAllByText('250.0 / 1,000 h')).toHaveLength(4);
  expect(screen.queryByText('Target reached')).toBeNull();
});

test('opens a student’s own totals from their row under All', async () => {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben'] });
  await logLessons(context, [{ hours: 1 }, { studentIds: [context.students[1].id], hours: 2 }]);
  await renderApp(context);

  await press('Ben, 1 / 180 days, 2.0 / 900 h');

  expect(screen.getByLabelText('Hours, 2.0 of 900')).toBeOnTheScreen();
});

test('lists recent lessons newest first', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ subjectId: context.subjects.Art.id }, { date: '2027-01-20' }]);

  await renderApp(context);

  const rows = screen.getAllByRole('button', { name: /^(Math|Art), / });
  expect(rows[0]).toHaveAccessibleName('Art, Today, 1 hour');
  expect(rows[1]).toHaveAccessibleName('Math, Yesterday, 1 hour');
});

test('shows another year from the year pill without activating it', async () => {
  const context = await createTestContext();
  await context.services.schoolYears.create({ startDate: '2025-07-01', endDate: '2026-06-30' });
  await logLessons(context, [{ date: '2026-03-02', hours: 4 }]);
  await renderApp(context);

  await press('School year, 2026–27');
  await press(/^2025–26/, 'radio');

  expect(screen.getByLabelText('Hours, 4.0 of 900')).toBeOnTheScreen();
  const schoolYears = await context.services.schoolYears.list();
  expect(schoolYears.find(({ isActive }) => isActive).label).toBe('2026–27');
});

test('does not call it a first lesson when an earlier year has lessons', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ date: '2026-03-02' }]);

  await renderApp(context);

  expect(screen.getByRole('heading', { name: 'No lessons in 2026–27' })).toBeOnTheScreen();
});

test('loads the totals on Try again after a failed read', async () => {
  silenceWarnings();
  const context = await createTestContext();
  failNextStatement(context, 'AS coreHours');
  await renderApp(context);

  await press('Try again');

  expect(screen.getByLabelText('School days, 0 of 180')).toBeOnTheScreen();
});
