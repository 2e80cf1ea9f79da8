import { screen } from '@testing-library/react-native';

import { createFreeContext } from '../support/plans';
import { backgroundApp, press, renderApp, toggleSwitch } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

const getSwitch = () => screen.getByLabelText('App lock');
// The native switch takes `value` and `disabled` on iOS, and `on` and `enabled` on Android.
const isSwitchOn = () => getSwitch().props.value ?? getSwitch().props.on;
const isSwitchDisabled = () => getSwitch().props.disabled ?? !getSwitch().props.enabled;
const isLockEnabled = async ({ services }) => (await services.settings.get()).lockEnabled;

async function openSettings({ lockEnabled = false, securityLevel = 'biometric' } = {}) {
  const context = await createTestContext({ settings: { entitlement: 'lifetime', lockEnabled } });
  const { authentication, screenPrivacy } = context.device;
  jest.spyOn(authentication, 'authenticate');
  jest.spyOn(authentication, 'getSecurityLevel').mockResolvedValue(securityLevel);
  jest.spyOn(screenPrivacy, 'enable');
  jest.spyOn(screenPrivacy, 'disable');
  await renderApp(context, '/settings');
  return { ...context, authentication, screenPrivacy };
}

test('the locked row sends a free parent to the Paywall', async () => {
  await renderApp(await createFreeContext(), '/settings');

  await press(/^App lock, locked/);

  expect(screen.getByText(/App lock comes with the full version/)).toBeOnTheScreen();
});

describe.each([
  ['on', false],
  ['off', true],
])('turning the lock %s', (_stateName, lockEnabled) => {
  test('is saved after authentication', async () => {
    const context = await openSettings({ lockEnabled });

    await toggleSwitch('App lock', !lockEnabled);

    expect(isSwitchOn()).toBe(!lockEnabled);
    expect(await isLockEnabled(context)).toBe(!lockEnabled);
  });

  test('changes nothing when authentication fails', async () => {
    const context = await openSettings({ lockEnabled });
    context.authentication.authenticate.mockResolvedValue(false);

    await toggleSwitch('App lock', !lockEnabled);

    expect(screen.getByText(/app lock wasn’t changed/)).toBeOnTheScreen();
    expect(await isLockEnabled(context)).toBe(lockEnabled);
  });
});

test('a lock that was just turned on locks after 61 s in the background', async () => {
  const context = await openSettings();
  await toggleSwitch('App lock', true);
  context.authentication.authenticate.mockResolvedValue(false);

  await backgroundApp(context, 61_000);

  expect(screen.getByRole('heading', { name: 'Hearthbook is locked' })).toBeOnTheScreen();
});

test('the app switcher is protected only while the lock is on', async () => {
  const { screenPrivacy } = await openSettings();
  expect(screenPrivacy.enable).not.toHaveBeenCalled();

  await toggleSwitch('App lock', true);
  expect(screenPrivacy.enable).toHaveBeenCalledTimes(1);
  expect(screenPrivacy.disable).not.toHaveBeenCalled();

  await toggleSwitch('App lock', false);
  expect(screenPrivacy.disable).toHaveBeenCalledTimes(1);
});

test('the switch is disabled, with the reason, when no biometric is enrolled', async () => {
  await openSettings({ securityLevel: 'passcode' });

  expect(isSwitchDisabled()).toBe(true);
  expect(screen.getByText(/Set up a face or fingerprint/)).toBeOnTheScreen();
});

test('the switch is enabled on returning from enrolling a biometric', async () => {
  const context = await openSettings({ securityLevel: 'passcode' });
  context.authentication.getSecurityLevel.mockResolvedValue('biometric');

  await backgroundApp(context, 1000);

  expect(isSwitchDisabled()).toBe(false);
});

test('Delete all data turns the lock off', async () => {
  const context = await openSettings({ lockEnabled: true });
  await press('Delete all data');
  await press('Delete everything');
  context.authentication.authenticate.mockClear();

  await backgroundApp(context, 61_000);

  expect(context.authentication.authenticate).not.toHaveBeenCalled();
  expect(await isLockEnabled(context)).toBe(false);
});
