import { screen } from '@testing-library/react-native';

import { press, renderApp } from '../support/renderApp';
import { buildDailyLessons } from '../support/schoolDays';
import { createTestContext, logLessons, TODAY } from '../support/testContext';

/** Three students who had Math together on three days, and Science once before that. */
async function createFamilyContext() {
  const context = await createTestContext({ studentNames: ['Ada', 'Ben', 'Cora'] });
  const studentIds = context.students.map(({ id }) => id);
  await logLessons(context, [
    { date: '2027-01-15', subjectId: context.subjects.Science.id, hours: 1.5 },
    ...buildDailyLessons({ startDate: '2027-01-18', dayCount: 3, studentIds, hours: 0.75 }),
  ]);
  return context;
}

async function listTodaysLessons({ services }) {
  const entries = await services.entries.list({ startDate: TODAY, endDate: TODAY });
  return entries.map(({ student, subject, hours }) => `${student.name} ${subject.name} ${hours}`);
}

test('tap count: a usual lesson for three students takes 2', async () => {
  const context = await createFamilyContext();
  await renderApp(context);
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();

  await press('Log again: Math, 0.75 hours, Ada, Ben and Cora');
  await press('Save for 3 students');

  expect(await listTodaysLessons(context)).toEqual([
    'Ada Math 0.75',
    'Ben Math 0.75',
    'Cora Math 0.75',
  ]);
});

test('tap count: another subject, logged before, for the last lesson’s students takes 3', async () => {
  const context = await createFamilyContext();
  await renderApp(context);
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();

  await press('New lesson');
  await press('Science', 'radio');
  await press('Save for 3 students');

  expect(await listTodaysLessons(context)).toEqual([
    'Ada Science 1.5',
    'Ben Science 1.5',
    'Cora Science 1.5',
  ]);
});

test('logs a shared lesson again for the selected student alone', async () => {
  const context = await createFamilyContext();
  await renderApp(context);
  await press('Ben', 'radio');

  await press('Log again: Math, 0.75 hours, Ben');
  await press('Save lesson');

  expect(await listTodaysLessons(context)).toEqual(['Ben Math 0.75']);
});

test('offers to repeat the last school day before today', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ date: '2027-01-15' }, { date: TODAY }]);
  const app = await renderApp(context);

  await press('Repeat Friday, Jan 15');

  expect(app.getPathnameWithParams()).toBe('/repeat?sourceDate=2027-01-15');
});
