import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { failNextStatement, silenceWarnings } from '../support/failures';
import { chooseState, enterStudent } from '../support/onboarding';
import { pickDate, press, renderApp, typeText } from '../support/renderApp';
import { createEmptyContext } from '../support/testContext';

async function launchFreshInstall(options) {
  const context = await createEmptyContext(options);
  await renderApp(context);
  return context;
}

async function openTargetStep(stateName, options) {
  const context = await launchFreshInstall(options);
  await enterStudent();
  await chooseState(stateName);
  return context;
}

async function chooseGrade(gradeName) {
  await press(/^Ada’s grade/);
  await press(gradeName, 'radio');
}

async function finishSetup() {
  await press('Continue');
  await press('Finish setup');
}

test('acceptance 1: a custom target of 180 days and 900 hours opens an empty Home', async () => {
  await openTargetStep('Custom target');
  await typeText('School days', '180');
  await typeText('Hours', '900');

  await finishSetup();

  expect(screen.getByLabelText('School days, 0 of 180')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours, 0.0 of 900')).toBeOnTheScreen();
  expect(screen.getByText('Log your first lesson')).toBeOnTheScreen();
});

test('onboarding on 2027-01-10 gives the year 2026–27', async () => {
  const { services } = await openTargetStep('Texas', { now: '2027-01-10T09:00:00' });

  await finishSetup();

  expect(await services.schoolYears.list()).toMatchObject([
    { label: '2026–27', startDate: '2026-07-01', endDate: '2027-06-30', isActive: true },
  ]);
});

test('shows a state’s numbers, source, check date and the disclaimer', async () => {
  await openTargetStep('Colorado');

  expect(screen.getByLabelText('172 school days')).toBeOnTheScreen();
  expect(screen.getByLabelText('688 hours')).toBeOnTheScreen();
  expect(screen.getByText('Colo. Rev. Stat. § 22-33-104.5(3)')).toBeOnTheScreen();
  expect(screen.getByText('Checked Jan 10, 2027')).toBeOnTheScreen();
  expect(screen.getByText(/not legal advice/)).toBeOnTheScreen();
});

test('lists 50 states, DC and Custom target', async () => {
  await launchFreshInstall();
  await enterStudent();

  await press(/^State,/);

  expect(screen.getAllByRole('radio')).toHaveLength(52);
});

test.each([
  ['Grade 3', '900'],
  ['Grade 8', '990'],
])('New York gives %s %s hours', async (gradeName, expectedHours) => {
  await openTargetStep('New York');
  await chooseGrade(gradeName);

  await finishSetup();

  expect(screen.getByLabelText(`Hours, 0.0 of ${expectedHours}`)).toBeOnTheScreen();
});

test('offers own numbers for a grade outside every band', async () => {
  await openTargetStep('New York');
  await chooseGrade('Kindergarten');
  await typeText('Hours', '450');

  await finishSetup();

  expect(screen.getByLabelText('Hours, 0.0 of 450')).toBeOnTheScreen();
});

test('replaces typed numbers when a state with numbers is chosen', async () => {
  await openTargetStep('Custom target');
  await typeText('Hours', '100');

  await chooseState('Colorado');

  expect(screen.getByLabelText('688 hours')).toBeOnTheScreen();
});

test.each([
  ['a blank name', '   ', 'Enter the student’s name.'],
  ['an overlong name', 'A'.repeat(41), 'Use 40 characters or fewer. This name has 41.'],
])('refuses %s and keeps the text', async (_description, name, expectedMessage) => {
  await launchFreshInstall();

  await enterStudent(name);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Student’s name').props.value).toBe(name);
});

test('asks for a state before the last step', async () => {
  await launchFreshInstall();
  await enterStudent();

  await press('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose your state, or a custom target.');
});

test.each([
  ['School days', '0', /Enter whole days from 1 to 366/],
  ['Hours', '-5', /Enter hours from 1 to 4,000/],
])('refuses %s of %s and keeps the text', async (label, text, expectedMessage) => {
  await openTargetStep('Custom target');
  await typeText(label, text);

  await press('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('refuses a last day before the first day and keeps the date', async () => {
  await openTargetStep('Texas');
  await press('Continue');
  await pickDate(/^Last day/, '2026-06-01');

  await press('Finish setup');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t be before the first day/);
  expect(
    screen.getByRole('button', { name: 'Last day of the year, Jun 1, 2026' }),
  ).toBeOnTheScreen();
});

test('Android Back returns to the previous step with its text', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await launchFreshInstall();
  await enterStudent('Ada');
  const [, handleBackPress] = addListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(screen.getByLabelText('Student’s name')).toHaveDisplayValue('Ada');
});

test('finishes on a second attempt after a failed write', async () => {
  silenceWarnings();
  const context = await openTargetStep('Texas');
  failNextStatement(context, 'INTO targets');
  await finishSetup();
  expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);

  await press('Finish setup');

  expect(await context.services.students.list()).toMatchObject([{ name: 'Ada' }]);
});

test('leads to Restore from the first step', async () => {
  await launchFreshInstall();

  await press('Restore from a backup');

  expect(screen).toHavePathname('/restore');
});
