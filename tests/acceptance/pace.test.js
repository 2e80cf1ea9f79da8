import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { buildDailyLessons } from '../support/schoolDays';
import { createTestContext, logLessons } from '../support/testContext';

// Today is 2027-01-21, with 160 days of the year after it.
const TEN_DAYS_TO_TODAY = { startDate: '2027-01-12', dayCount: 10 };

test('projects the finish date of a student who is on pace', async () => {
  const context = await createTestContext({ target: { stateCode: 'CUSTOM', days: 20 } });
  await logLessons(context, buildDailyLessons(TEN_DAYS_TO_TODAY));

  await renderApp(context);

  expect(screen.getByText('10 days to go · on pace to finish Jan 31')).toBeOnTheScreen();
});

test('after a January start gives the weekly hours, but no week of more than 7 days', async () => {
  const context = await createTestContext();
  await logLessons(context, buildDailyLessons({ ...TEN_DAYS_TO_TODAY, hours: 2 }));

  await renderApp(context);

  expect(screen.getByText('880 h to go · about 39 h a week gets you there')).toBeOnTheScreen();
  expect(screen.getByText('170 days to go · the year ends Jun 30')).toBeOnTheScreen();
});

test('states the shortfall of a finished year instead of a pace', async () => {
  const context = await createTestContext();
  await logLessons(context, buildDailyLessons(TEN_DAYS_TO_TODAY));
  context.device.clock.setNow('2027-07-05T09:00:00');

  await renderApp(context);

  expect(screen.getByText('The year ended 170 days short')).toBeOnTheScreen();
  expect(screen.queryByText(/to go|on pace|a week/)).toBeNull();
});

test('shows no pace without a target', async () => {
  const context = await createTestContext({ target: { stateCode: 'CUSTOM' } });
  await logLessons(context, buildDailyLessons(TEN_DAYS_TO_TODAY));

  await renderApp(context);

  expect(screen.getByText('No target for hours this year')).toBeOnTheScreen();
  expect(screen.queryByText(/to go|on pace|a week|Target reached/)).toBeNull();
});

test('gives each student under All their own status', async () => {
  const context = await createTestContext({
    studentNames: ['Ada', 'Ben', 'Cora'],
    target: { stateCode: 'CUSTOM', hours: 100 },
  });
  const lessons = [10, 2, 0.25].flatMap((hours, index) =>
    buildDailyLessons({ ...TEN_DAYS_TO_TODAY, hours, studentIds: [context.students[index].id] }),
  );
  await logLessons(context, lessons);

  await renderApp(context);

  expect(screen.getByRole('button', { name: /^Ada, .*Target reached$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Ben, .*On pace$/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Cora, .*Behind on hours$/ })).toBeOnTheScreen();
  expect(screen.queryByText(/met the target/)).toBeNull();
});
