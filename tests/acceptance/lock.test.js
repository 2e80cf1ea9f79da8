import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { createYearlyContext, YEAR_END } from '../support/plans';
import { backgroundApp, press, renderApp, settleApp, typeText } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const SECOND_MS = 1000;
const LOCKED_SETTINGS = { entitlement: 'lifetime', lockEnabled: true };

const queryLock = () => screen.queryByRole('heading', { name: 'Hearthbook is locked' });
const isLockEnabled = async ({ services }) => (await services.settings.get()).lockEnabled;

async function launchLocked(initialUrl) {
  const context = await createTestContext({ settings: LOCKED_SETTINGS });
  const authenticate = jest
    .spyOn(context.device.authentication, 'authenticate')
    .mockResolvedValue(false);
  await renderApp(context, initialUrl);
  return { ...context, authenticate };
}

/** Launches with the lock enabled and passes the first prompt; every later prompt fails. */
async function launchUnlocked() {
  const context = await launchLocked();
  context.authenticate.mockResolvedValueOnce(true);
  await press('Try again');
  return context;
}

/** Returns pressBack, which calls the handlers as Android does: latest first, until one consumes it. */
function mockBackButton() {
  let handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers = [handler, ...handlers];
    return { remove: () => (handlers = handlers.filter((each) => each !== handler)) };
  });
  return async function pressBack() {
    act(() => void handlers.some((handler) => handler()));
    await settleApp();
  };
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 10: 61 s in the background locks, and a failed scan offers the passcode', async () => {
  const context = await launchUnlocked();

  await backgroundApp(context, 61 * SECOND_MS);

  expect(queryLock()).toBeOnTheScreen();
  context.authenticate.mockResolvedValueOnce(true);
  await press('Use passcode');
  expect(queryLock()).toBeNull();
});

test('59 s in the background does not lock', async () => {
  const context = await launchUnlocked();

  await backgroundApp(context, 59 * SECOND_MS);

  expect(screen.getByRole('button', { name: 'New lesson' })).toBeOnTheScreen();
});

test('a negative elapsed time locks', async () => {
  const context = await launchUnlocked();

  await backgroundApp(context, -SECOND_MS);

  expect(queryLock()).toBeOnTheScreen();
});

test('time spent inactive does not lock', async () => {
  const { device } = await launchUnlocked();

  act(() => device.appState.emit('inactive'));
  device.clock.advance(61 * SECOND_MS);
  act(() => device.appState.emit('active'));

  expect(queryLock()).toBeNull();
});

test('time spent on the passcode screen does not lock again', async () => {
  const { device, authenticate } = await launchLocked();
  authenticate.mockImplementationOnce(async () => {
    device.appState.emit('background');
    device.clock.advance(61 * SECOND_MS);
    return true;
  });
  await press('Use passcode');

  act(() => device.appState.emit('active'));

  expect(queryLock()).toBeNull();
});

test('a disabled lock never appears', async () => {
  const context = await createTestContext();
  await renderApp(context);

  await backgroundApp(context, 61 * SECOND_MS);

  expect(queryLock()).toBeNull();
});

test('launch exposes nothing but the lock to a screen reader', async () => {
  await launchLocked('/log');

  expect(screen.getAllByRole('heading')).toEqual([queryLock()]);
  expect(screen.getAllByRole('button')).toHaveLength(2);
});

test('a deep link stays under the lock', async () => {
  await launchLocked();

  act(() => router.push('/privacy'));
  await settleApp();

  expect(screen.getAllByRole('heading')).toEqual([queryLock()]);
});

test('a draft survives locking', async () => {
  const context = await launchUnlocked();
  await press('New lesson');
  await typeText('Notes', 'Long division');
  await backgroundApp(context, 61 * SECOND_MS);
  expect(screen.queryByLabelText('Notes')).toBeNull();

  context.authenticate.mockResolvedValueOnce(true);
  await press('Try again');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Long division');
});

test('Back leaves the app instead of reaching a dialog that opened under the lock', async () => {
  const pressBack = mockBackButton();
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  const context = await launchUnlocked();
  await press('New lesson');
  await typeText('Notes', 'Long division');
  await backgroundApp(context, 61 * SECOND_MS);
  act(() => router.back());
  await settleApp();

  await pressBack();

  expect(exitApp).toHaveBeenCalledTimes(1);
  expect(
    screen.getByText('Discard your changes?', { includeHiddenElements: true }),
  ).not.toBeVisible();
});

test('locking closes Android’s date dialog', async () => {
  const context = await launchUnlocked();
  context.device.datePicker.dismissDialog = jest.fn();

  await backgroundApp(context, 61 * SECOND_MS);

  expect(context.device.datePicker.dismissDialog).toHaveBeenCalledTimes(1);
});

test('records are covered while the app is in the background', async () => {
  const { device } = await launchUnlocked();

  act(() => device.appState.emit('background'));

  expect(screen.queryAllByRole('heading')).toEqual([]);
});

test('a phone whose passcode was removed opens, with the lock turned off', async () => {
  const context = await createTestContext({ settings: LOCKED_SETTINGS });
  context.device.authentication.getSecurityLevel = async () => 'none';
  context.device.authentication.authenticate = async () => false;
  await renderApp(context);
  expect(screen.getByText(/This phone no longer has a passcode/)).toBeOnTheScreen();

  await press('Continue');

  expect(screen.getByRole('button', { name: 'New lesson' })).toBeOnTheScreen();
  expect(await isLockEnabled(context)).toBe(false);
});

describe('after the yearly plan’s expiry', () => {
  async function createExpiredContext() {
    const context = await createYearlyContext({ lockEnabled: true });
    context.device.clock.setNow(YEAR_END + SECOND_MS);
    return context;
  }

  test('the lock stays on until a confirmation', async () => {
    const context = await createExpiredContext();
    context.device.authentication.authenticate = async () => false;

    await renderApp(context);

    expect(queryLock()).toBeOnTheScreen();
    expect(await isLockEnabled(context)).toBe(true);
  });

  test('one confirmation turns the lock off', async () => {
    const context = await createExpiredContext();

    await renderApp(context);

    expect(screen.getByText(/Your plan has ended/)).toBeOnTheScreen();
    expect(await isLockEnabled(context)).toBe(false);
  });

  test('a renewal that only the store knows keeps the lock on', async () => {
    const context = await createExpiredContext();
    context.device.billing.setEntitlement({ plan: 'yearly', expiresAt: 2 * YEAR_END });

    await renderApp(context);

    expect(await isLockEnabled(context)).toBe(true);
  });
});
