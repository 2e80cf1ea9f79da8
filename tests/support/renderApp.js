import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { DeviceContext } from '../../src/hooks/useDevice';

const SETTLE_STEP_COUNT = 6;
const SETTLE_STEP_MS = 20;

function InlinePicker({ date, onSelect }) {
  return <TextInput aria-label="Date picker" value={date} onChangeText={onSelect} />;
}

/** Runs pending promises, timers and the renders that follow them. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(async () => jest.advanceTimersByTime(SETTLE_STEP_MS));
  }
}

/** Launches the whole app on the context's device, under fake timers. */
export async function renderApp({ device }, initialUrl = '/') {
  device.datePicker ??= { InlinePicker };
  const wrapper = ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>;
  const app = renderRouter('./app', { wrapper, initialUrl });
  await settleApp();
  return app;
}

/** Drops everything in memory, as when the system kills the app, and launches it again. */
export async function relaunchApp(context, initialUrl) {
  screen.unmount();
  return renderApp(context, initialUrl);
}

/** Presses the control with this accessible name and waits for what follows. */
export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function toggleSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await settleApp();
}

/** Opens the date field with this accessible name and chooses date. */
export async function pickDate(fieldName, date) {
  await press(fieldName);
  await typeText('Date picker', date);
  await press('Done');
}

/** Sends the app to the background for durationMs of the device's clock, then resumes it. */
export async function backgroundApp({ device }, durationMs) {
  act(() => device.appState.emit('background'));
  device.clock.advance(durationMs);
  act(() => device.appState.emit('active'));
  await settleApp();
}
