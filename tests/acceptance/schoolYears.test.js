import { screen } from '@testing-library/react-native';

import { pickDate, press, renderApp } from '../support/renderApp';
import { createTestContext, logLessons } from '../support/testContext';

const PREVIOUS_RANGE = { startDate: '2025-07-01', endDate: '2026-06-30' };
const NEXT_RANGE = { startDate: '2027-07-01', endDate: '2028-06-30' };

async function openYear(context, label) {
  await renderApp(context, '/school-years');
  await press(new RegExp(`^${label},`));
}

async function createTwoYearContext() {
  const context = await createTestContext();
  await context.services.schoolYears.create(PREVIOUS_RANGE);
  return context;
}

async function listActiveLabels({ services }) {
  const schoolYears = await services.schoolYears.list();
  return schoolYears.filter(({ isActive }) => isActive).map(({ label }) => label);
}

describe('rollover', () => {
  test('is not offered on the last day of the year', async () => {
    await renderApp(await createTestContext({ now: '2027-06-30T21:00:00' }));

    expect(screen.getByRole('heading', { name: 'Home' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start 2027–28' })).not.toBeOnTheScreen();
  });

  test('on 2027-07-01 leaves exactly one active year', async () => {
    const context = await createTestContext();
    context.device.clock.setNow('2027-07-01T09:00:00');
    await renderApp(context);

    await press('Start 2027–28');

    expect(await listActiveLabels(context)).toEqual(['2027–28']);
    expect(screen.queryByRole('button', { name: /^Start 20/ })).not.toBeOnTheScreen();
  });

  test('states the dates of the year that it starts', async () => {
    const context = await createTestContext();
    await context.services.schoolYears.update({ ...context.schoolYear, endDate: '2027-05-28' });
    context.device.clock.setNow('2027-06-01T09:00:00');

    await renderApp(context);

    expect(screen.getByText(/^2027–28 runs May 29, 2027 – May 28, 2028\./)).toBeOnTheScreen();
  });

  test('points out a student’s own target, which may not suit the next grade', async () => {
    const context = await createTestContext({
      grade: 0,
      target: { stateCode: 'NY', hours: 450 },
    });
    context.device.clock.setNow('2027-07-01T09:00:00');

    await renderApp(context);

    expect(screen.getByText(/^You set a separate target for Ada\./)).toBeOnTheScreen();
  });

  test('starts the new totals at zero and leaves last year’s unchanged', async () => {
    const context = await createTestContext({ grade: 6, target: { stateCode: 'NY' } });
    await logLessons(context, [{ hours: 1.5 }]);
    context.device.clock.setNow('2027-07-01T09:00:00');
    await renderApp(context);

    await press('Start 2027–28');

    expect(screen.getByLabelText('Hours, 0.0 of 990')).toBeOnTheScreen();
    await press('School year, 2027–28');
    await press(/^2026–27/, 'radio');
    expect(screen.getByLabelText('Hours, 1.5 of 900')).toBeOnTheScreen();
  });
});

test('adds the year after the latest without activating it', async () => {
  const context = await createTestContext();
  await renderApp(context, '/school-years');
  await press('Add school year');

  await press('Save school year');

  expect(screen.getByLabelText('2027–28, Jul 1, 2027 – Jun 30, 2028')).toBeOnTheScreen();
  expect(await listActiveLabels(context)).toEqual(['2026–27']);
});

test('refuses an overlap, names the other year and keeps the date', async () => {
  await openYear(await createTwoYearContext(), '2025–26');
  await pickDate(/^Last day/, '2026-07-01');

  await press('Save school year');

  expect(screen.getByRole('alert')).toHaveTextContent(/These dates overlap 2026–27/);
  expect(
    screen.getByRole('button', { name: 'Last day of the year, Jul 1, 2026' }),
  ).toBeOnTheScreen();
});

test('keeps the dates when the parent declines to exclude lessons', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ date: '2026-08-03' }, { date: '2026-08-31' }, {}]);
  await openYear(context, '2026–27');
  await pickDate(/^First day/, '2026-09-01');
  await press('Save school year');
  expect(screen.getByText('2 lessons would leave 2026–27')).toBeOnTheScreen();

  await press('Keep editing');

  expect(await context.services.schoolYears.list()).toMatchObject([{ startDate: '2026-07-01' }]);
});

test('saves dates that exclude no lesson without asking', async () => {
  await openYear(await createTestContext(), '2026–27');
  await pickDate(/^First day/, '2026-09-01');

  await press('Save school year');

  expect(screen.getByLabelText('2026–27, Sep 1, 2026 – Jun 30, 2027')).toBeOnTheScreen();
});

test('activates another year', async () => {
  const context = await createTwoYearContext();
  await openYear(context, '2025–26');

  await press(/^Make this the active year/);

  expect(await listActiveLabels(context)).toEqual(['2025–26']);
});

test('activating the year that follows the active one moves the grades up', async () => {
  const context = await createTestContext({ grade: 6 });
  const { id } = await context.services.schoolYears.create(NEXT_RANGE);
  await openYear(context, '2027–28');

  await press(/^Make this the active year/);

  expect(await context.services.targets.listEnrollments(id)).toMatchObject([{ grade: 7 }]);
});

test.each(['2025–26', '2026–27'])('opens the target of %s', async (label) => {
  await openYear(await createTwoYearContext(), label);

  await press('Target and grades');

  expect(screen.getByRole('heading', { name: `Target for ${label}` })).toBeOnTheScreen();
});

test('deletes an inactive year after saying that its lessons stay', async () => {
  const context = await createTwoYearContext();
  await logLessons(context, [{ date: '2026-03-02' }]);
  await openYear(context, '2025–26');
  await press('Delete school year');
  expect(screen.getByText(/Its 1 lesson stays in Log/)).toBeOnTheScreen();

  await press('Delete year');

  expect(screen).toHavePathname('/school-years');
  expect(screen.queryByRole('button', { name: /^2025–26/ })).not.toBeOnTheScreen();
});
