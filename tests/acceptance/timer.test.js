import { act, screen } from '@testing-library/react-native';

import { fillNewLesson } from '../support/entryForm';
import { backgroundApp, press, relaunchApp, renderApp, typeText } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const MINUTE_MS = 60_000;

async function startTimer(contextOptions) {
  const context = await createTestContext(contextOptions);
  await renderApp(context);
  await press('New lesson');
  await press('Science', 'radio');
  await press('Timer');
  await press('Start');
  return context;
}

async function returnToHome() {
  await press('Back');
  await press('Close');
}

test('acceptance 4: stopping the timer after 40 minutes fills 0.75 hours', async () => {
  const context = await startTimer();
  await backgroundApp(context, 40 * MINUTE_MS);

  await press('Stop');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.75');
});

test('shows the elapsed time and what it counts as', async () => {
  const context = await startTimer();

  context.device.clock.advance(40 * MINUTE_MS + 12_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('timer')).toHaveTextContent('40:12Counts as 0.75 h');
});

test('fills 0.25 hours after 5 minutes and says that it is the shortest lesson', async () => {
  const context = await startTimer();
  context.device.clock.advance(5 * MINUTE_MS);

  await press('Stop');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.25');
  expect(screen.getByText(/0\.25 h is the shortest lesson/)).toBeOnTheScreen();
});

test('does not count a pause', async () => {
  const { device } = await startTimer();
  device.clock.advance(20 * MINUTE_MS);
  await press('Pause');
  device.clock.advance(120 * MINUTE_MS);
  await press('Resume');
  device.clock.advance(10 * MINUTE_MS);

  await press('Stop');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.5');
});

test('asks for the real time and dates the lesson Monday after Monday 19:00 to Tuesday 11:00', async () => {
  const context = await startTimer({ now: '2027-01-18T19:00:00' });
  await backgroundApp(context, 16 * 60 * MINUTE_MS);

  await press('Stop');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter how long the lesson really took/);
  await typeText('Hours', '1');
  await press('Save lesson');
  expect(await context.services.entries.list({})).toMatchObject([{ date: '2027-01-18' }]);
});

test('keeps a date that the parent chose', async () => {
  await renderApp(await createTestContext());
  await press('New lesson');
  await press('Yesterday', 'radio');
  await press('Timer');
  await press('Start');

  await press('Stop');

  expect(screen.getByRole('radio', { name: 'Yesterday' })).toBeChecked();
});

test('gives haptic feedback on stop', async () => {
  const { device } = await startTimer();
  const hapticsSpy = jest.spyOn(device.haptics, 'notifySuccess');

  await press('Stop');

  expect(hapticsSpy).toHaveBeenCalledTimes(1);
});

test('survives a killed app and returns to its draft from Home', async () => {
  const context = await startTimer();
  context.device.clock.advance(60 * MINUTE_MS);
  await relaunchApp(context);

  await press(/Timer running/);
  await press('Stop');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1');
  expect(screen.getByRole('radio', { name: 'Science' })).toBeChecked();
});

test('keeps running while another lesson is logged', async () => {
  await startTimer();
  await returnToHome();

  await fillNewLesson({ subject: 'Art' });
  await press('Save lesson');

  expect(screen.getByRole('button', { name: /Timer running/ })).toBeOnTheScreen();
});

test('offers to stop the timer in place of saving its lesson', async () => {
  const { device } = await startTimer();
  device.clock.advance(30 * MINUTE_MS);
  await press('Back');
  expect(screen.queryByRole('button', { name: 'Save lesson' })).toBeNull();

  await press('Stop timer and fill in hours');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.5');
});

test('discarding returns to the draft without hours', async () => {
  const { device } = await startTimer();
  device.clock.advance(30 * MINUTE_MS);

  await press('Discard');
  await press('Discard time');

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('');
  expect(screen.getByRole('radio', { name: 'Science' })).toBeChecked();
});
