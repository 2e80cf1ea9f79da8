import { screen } from '@testing-library/react-native';

import { chooseState } from '../support/onboarding';
import { pickDate, press, renderApp, toggleSwitch, typeText } from '../support/renderApp';
import { storeEarlierRule } from '../support/stateRules';
import { createTestContext, logLessons } from '../support/testContext';

const COLORADO = { target: { stateCode: 'CO' } };

test('a chosen state replaces the custom target on Home', async () => {
  await renderApp(await createTestContext(), '/target');
  await chooseState('Colorado');

  await press('Save target');

  expect(screen.getByLabelText('School days, 0 of 172')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 0.0 of 688')).toBeOnTheScreen();
});

test('own hours leave the state’s days in place', async () => {
  await renderApp(await createTestContext(COLORADO), '/target');
  await toggleSwitch('Use my own numbers', true);
  await typeText('Hours', '750');

  await press('Save target');

  expect(screen.getByLabelText('School days, 0 of 172')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 0.0 of 750')).toBeOnTheScreen();
});

test('shows each student’s resulting target before saving', async () => {
  const context = await createTestContext({ grade: 3 });
  await context.services.students.create({ name: 'Ben', grade: 8 });
  await renderApp(context, '/target');

  await chooseState('Pennsylvania');

  expect(screen.getByLabelText('Ada, Grade 3 · 180 days or 900 hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('Ben, Grade 8 · 180 days or 990 hours')).toBeOnTheScreen();
});

test('refuses zero hours and keeps the text', async () => {
  await renderApp(await createTestContext(), '/target');
  await typeText('Hours', '0');

  await press('Save target');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter hours from 1 to 4,000/);
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0');
});

test('changes the year’s dates after saying how many lessons would leave', async () => {
  const context = await createTestContext();
  await logLessons(context, [{ date: '2026-08-03' }]);
  await renderApp(context, '/target');
  await pickDate(/^First day/, '2026-09-01');
  await press('Save target');
  expect(screen.getByText('1 lesson would leave 2026–27')).toBeOnTheScreen();

  await press('Change dates');

  expect(await context.services.schoolYears.list()).toMatchObject([{ startDate: '2026-09-01' }]);
});

test('switches to a newer bundled rule on request', async () => {
  const context = await createTestContext(COLORADO);
  await storeEarlierRule(context, { days: 160 });
  await renderApp(context, '/target');
  expect(screen.getByLabelText('160 school days')).toBeOnTheScreen();

  await press('Use the newer rule');
  await press('Save target');

  expect(screen.getByLabelText('School days, 0 of 172')).toBeOnTheScreen();
});
