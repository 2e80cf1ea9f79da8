import { failNextStatement, silenceWarnings } from '../support/failures';
import { createFreeContext } from '../support/plans';
import { createTestContext } from '../support/testContext';

const createLockedContext = () =>
  createTestContext({ settings: { entitlement: 'lifetime', lockEnabled: true } });
const getLifetimePlan = async () => 'lifetime';

test('enable refuses a free plan', async () => {
  const { services } = await createFreeContext();

  await expect(services.lock.enable()).rejects.toMatchObject({ code: 'PAID_PLAN_REQUIRED' });
});

test('enable refuses a phone without an enrolled biometric', async () => {
  const { device, services } = await createTestContext();
  device.authentication.getSecurityLevel = async () => 'passcode';

  await expect(services.lock.enable()).rejects.toMatchObject({ code: 'BIOMETRIC_NOT_ENROLLED' });
});

test('disable needs no prompt on a phone without a passcode', async () => {
  const { device, services } = await createLockedContext();
  device.authentication.getSecurityLevel = async () => 'none';
  device.authentication.authenticate = async () => false;

  expect(await services.lock.disable()).toBe(true);
});

test('unlock still prompts when only the passcode remains', async () => {
  const { device, services } = await createLockedContext();
  device.authentication.getSecurityLevel = async () => 'passcode';
  device.authentication.authenticate = async () => false;

  expect(await services.lock.unlock('Unlock', getLifetimePlan)).toBe('failed');
});

test('unlock fails when the prompt rejects', async () => {
  silenceWarnings();
  const { device, services } = await createLockedContext();
  device.authentication.authenticate = () => Promise.reject(new Error('No current activity'));

  expect(await services.lock.unlock('Unlock', getLifetimePlan)).toBe('failed');
});

test('a full disk does not lock out a phone without a passcode', async () => {
  silenceWarnings();
  const context = await createLockedContext();
  context.device.authentication.getSecurityLevel = async () => 'none';
  failNextStatement(context, 'UPDATE settings');

  expect(await context.services.lock.unlock('Unlock', getLifetimePlan)).toBe('passcodeRemoved');
});

test('concurrent requests open one prompt', async () => {
  const { device, services } = await createLockedContext();
  const authenticate = jest.spyOn(device.authentication, 'authenticate');

  await Promise.all([services.lock.disable(), services.lock.unlock('Unlock', getLifetimePlan)]);

  expect(authenticate).toHaveBeenCalledTimes(1);
});
