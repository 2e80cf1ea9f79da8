import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { buildDailyLessons } from '../support/schoolDays';
import { createTestContext, logLessons } from '../support/testContext';

async function renderHome(stateCode, lessons) {
  const context = await createTestContext({ grade: 3, target: { stateCode } });
  await logLessons(context, lessons);
  await renderApp(context);
}

test('Missouri counts 6 hours in all, 5 core and 2 core at home', async () => {
  const context = await createTestContext({ target: { stateCode: 'MO' } });
  const { Math, Art, Science } = context.subjects;
  await logLessons(context, [
    { subjectId: Math.id, hours: 2 },
    { subjectId: Art.id, hours: 1 },
    { subjectId: Science.id, hours: 3, isAwayFromHome: true },
  ]);

  await renderApp(context);

  expect(screen.getByLabelText('Hours, 6.0 of 1,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('Core hours, 5.0 of 600')).toBeOnTheScreen();
  expect(screen.getByLabelText('Core hours at home, 2.0 of 400')).toBeOnTheScreen();
});

test('Missouri’s 1,000 hours without the core hours have not reached the target', async () => {
  const context = await createTestContext({ target: { stateCode: 'MO' } });
  const subjectId = context.subjects.Art.id;
  await logLessons(context, buildDailyLessons({ dayCount: 100, hours: 10, subjectId }));

  await renderApp(context);

  expect(screen.getByLabelText('Hours, 1,000.0 of 1,000')).toBeOnTheScreen();
  expect(screen.queryByText('Target reached')).toBeNull();
});

test('Missouri’s 1,000 hours are not called enough while core hours at home are short', async () => {
  await renderHome('MO', buildDailyLessons({ dayCount: 100, hours: 10, isAwayFromHome: true }));

  expect(screen.getByText('Enough hours in all, but too few core hours at home')).toBeOnTheScreen();
});

test('Missouri’s core hours have a pace of their own', async () => {
  await renderHome('MO', buildDailyLessons({ startDate: '2027-01-12', dayCount: 10, hours: 3 }));

  // 570 hours over the 160 days that remain is 24.9 a week.
  expect(screen.getByText('570 h to go · about 25 h a week gets you there')).toBeOnTheScreen();
});

test('under All each Missouri student’s row has their core hours', async () => {
  const context = await createTestContext({
    studentNames: ['Ada', 'Ben'],
    target: { stateCode: 'MO' },
  });
  await logLessons(context, [{ hours: 2 }, { hours: 3, isAwayFromHome: true }]);

  await renderApp(context);

  expect(screen.getByRole('button', { name: /^Ada, / })).toHaveAccessibleName(
    'Ada, 1 day, 5.0 / 1,000 h, 5.0 / 600 core, 2.0 / 400 at home',
  );
});

test('in Pennsylvania 180 days with 600 hours have reached the target', async () => {
  await renderHome('PA', [
    ...buildDailyLessons({ dayCount: 180, hours: 3 }),
    ...buildDailyLessons({ dayCount: 60, hours: 1 }),
  ]);

  expect(screen.getByLabelText('Hours, 600.0 of 900')).toBeOnTheScreen();
  expect(screen.getByText('Target reached')).toBeOnTheScreen();
  expect(screen.getByText('180 days or 900 hours: either one meets the target.')).toBeOnTheScreen();
});

test('in Kansas 186 one-hour days have not reached the target', async () => {
  await renderHome('KS', buildDailyLessons({ dayCount: 186, hours: 1 }));

  expect(screen.getByLabelText('School days, 186 of 186')).toBeOnTheScreen();
  expect(screen.queryByText('Target reached')).toBeNull();
  expect(screen.getByText(/^Ada has 186 days under 6 hours/)).toBeOnTheScreen();
});

test('in Tennessee 180 days with 10 under 4 hours have not reached the target, and Home says why', async () => {
  await renderHome('TN', [
    ...buildDailyLessons({ dayCount: 180, hours: 3.75 }),
    ...buildDailyLessons({ dayCount: 170, hours: 1 }),
  ]);

  expect(screen.getByLabelText('School days, 180 of 180')).toBeOnTheScreen();
  expect(screen.queryByText('Target reached')).toBeNull();
  expect(
    screen.getByText(
      'Ada has 10 days under 4 hours. Only full days count toward the target: 170 of 180.',
    ),
  ).toBeOnTheScreen();
});

test('in Tennessee 180 days of exactly 4 hours have reached the target', async () => {
  await renderHome('TN', buildDailyLessons({ dayCount: 180, hours: 4 }));

  expect(screen.getByText('Target reached')).toBeOnTheScreen();
});

test('a family in Colorado sees no state details', async () => {
  await renderHome('CO', [{ hours: 1 }]);

  expect(screen.getByLabelText('School days, 1 of 172')).toBeOnTheScreen();
  expect(screen.queryByText(/In Colorado|core hours|either one|days? under/i)).toBeNull();
});
