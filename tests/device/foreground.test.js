import { authenticateAsync } from 'expo-local-authentication';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { authentication } from '../../src/device/authentication';
import { sharing } from '../../src/device/sharing';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function emitAppState(state) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  listener(state);
  return jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe.each([
  ['authenticate', () => authentication.authenticate('Unlock'), authenticateAsync],
  ['shareFile', () => sharing.shareFile('file:///cache/a.csv', 'text/csv'), shareAsync],
])('%s', (_methodName, callMethod, nativeFunction) => {
  test('calls the system at once in the foreground', async () => {
    AppState.currentState = 'active';

    await callMethod();

    expect(nativeFunction).toHaveBeenCalledTimes(1);
  });

  test('defers a call from the background until the app is active', async () => {
    AppState.currentState = 'background';
    callMethod();

    await emitAppState('inactive');
    expect(nativeFunction).not.toHaveBeenCalled();
    await emitAppState('active');
    expect(nativeFunction).toHaveBeenCalledTimes(1);
  });
});
