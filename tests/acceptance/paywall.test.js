import { act, screen } from '@testing-library/react-native';

import { SLOW_RESPONSE_MS } from '../../dev/billingFake';
import { createFreeContext, createYearlyContext } from '../support/plans';
import { backgroundApp, press, renderApp, settleApp } from '../support/renderApp';
import { createTestContext } from '../support/testContext';

async function openPaywallFromForm(mode = 'normal') {
  const context = await createFreeContext();
  context.device.billing.setMode(mode);
  await renderApp(context);
  await press('New lesson');
  await press(/See plans/);
  return context;
}

async function waitForSlowResponse() {
  await act(async () => jest.advanceTimersByTime(SLOW_RESPONSE_MS));
  await settleApp();
}

const getCachedPlan = async ({ services }) => (await services.settings.get()).entitlement;

test('shows both products with the store’s prices and the renewal terms', async () => {
  await openPaywallFromForm();

  expect(screen.getByRole('radio', { name: /^Lifetime, \$39\.99/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /^Yearly, \$14\.99\/year/ })).not.toBeChecked();
  expect(screen.getByText(/renews each year unless you cancel/)).toBeOnTheScreen();
});

test.each([
  ['import', /this spreadsheet needs more/],
  ['reports', /reports come with the full version/],
  ['lock', /App lock comes with the full version/],
  ['unknown', /You’re on the free version/],
])('explains the reason %s', async (reason, expectedText) => {
  await renderApp(await createFreeContext(), `/paywall?reason=${reason}`);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a yearly purchase is cached with its expiry', async () => {
  const { services } = await openPaywallFromForm();
  await press(/^Yearly/, 'radio');

  await press('Subscribe yearly');

  expect(await services.settings.get()).toMatchObject({
    entitlement: 'yearly',
    entitlementExpiresAt: new Date('2028-01-21T15:00:00').getTime(),
  });
});

test('a purchase is confirmed on the previous screen', async () => {
  await openPaywallFromForm();

  await press('Buy lifetime');

  expect(screen).toHavePathname('/entries/form');
  expect(screen.getByText('Thank you. The full version is ready.')).toBeOnTheScreen();
  expect(screen.queryByText(/free lessons left/)).toBeNull();
});

test('an unavailable store says so, and Try again loads the prices', async () => {
  const { device } = await openPaywallFromForm('unavailable');
  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  device.billing.setMode('normal');

  await press('Try again');

  expect(screen.getByText('$39.99')).toBeOnTheScreen();
  expect(screen.queryByText('Store unavailable, try later')).toBeNull();
});

test('a store that fails during the purchase says so', async () => {
  const { device } = await openPaywallFromForm();
  device.billing.setMode('unavailable');

  await press('Buy lifetime');

  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
});

test('nothing can be bought until slow prices arrive', async () => {
  await openPaywallFromForm('slow');
  expect(screen.getByRole('button', { name: 'Buy lifetime' })).toBeDisabled();

  await waitForSlowResponse();

  expect(screen.getByRole('button', { name: 'Buy lifetime' })).toBeEnabled();
});

test('a slow purchase shows a spinner and disables the buttons until it ends', async () => {
  const { device } = await openPaywallFromForm();
  device.billing.setMode('slow');

  await press('Buy lifetime');

  expect(screen.getByRole('button', { name: 'Buy lifetime', busy: true })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
  await waitForSlowResponse();
  expect(screen).toHavePathname('/entries/form');
});

test('a purchase that ends after the Paywall closes grants the plan without navigating', async () => {
  const context = await openPaywallFromForm();
  context.device.billing.setMode('slow');
  await press('Buy lifetime');
  await press('Close');

  await waitForSlowResponse();

  expect(screen).toHavePathname('/entries/form');
  expect(await getCachedPlan(context)).toBe('lifetime');
});

test.each([
  ['cancelled', /You haven’t been charged/],
  ['pending', 'Waiting for approval'],
])('a %s purchase says so and grants nothing', async (mode, expectedText) => {
  const context = await openPaywallFromForm(mode);

  await press('Buy lifetime');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(await getCachedPlan(context)).toBe('free');
});

test('an approved purchase grants the plan and leaves the Paywall', async () => {
  const context = await openPaywallFromForm('pending');
  await press('Buy lifetime');

  context.device.billing.approvePendingPurchase();
  await settleApp();

  expect(screen).toHavePathname('/entries/form');
  expect(await getCachedPlan(context)).toBe('lifetime');
});

test('Restore says when the account owns nothing', async () => {
  await openPaywallFromForm();

  await press('Restore purchase');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

test('Restore grants the account’s plan and leaves the Paywall', async () => {
  const context = await openPaywallFromForm();
  context.device.billing.setEntitlement({ plan: 'lifetime', expiresAt: null });

  await press('Restore purchase');

  expect(screen).toHavePathname('/entries/form');
  expect(await getCachedPlan(context)).toBe('lifetime');
});

test.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'What Hearthbook stores'],
])('%s opens inside the app and leads back', async (linkName, expectedHeading) => {
  await openPaywallFromForm();

  await press(linkName, 'link');

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  await press('Back');
  expect(screen).toHavePathname('/paywall');
});

test('a subscriber is offered only Lifetime, with a warning to cancel', async () => {
  await renderApp(await createYearlyContext(), '/paywall?reason=plan');

  expect(screen.getAllByRole('radio')).toHaveLength(1);
  expect(screen.getByText(/Buying Lifetime doesn’t cancel your yearly plan/)).toBeOnTheScreen();
});

test('Manage subscription opens the store’s page', async () => {
  const context = await createYearlyContext();
  const openUrl = jest.spyOn(context.device.links, 'openUrl');
  await renderApp(context, '/paywall?reason=plan');

  await press('Manage subscription');

  expect(openUrl).toHaveBeenCalledWith(context.device.billing.subscriptionsUrl);
});

test('a refund takes effect on resume', async () => {
  const context = await createTestContext();
  await renderApp(context, '/paywall?reason=plan');
  context.device.billing.setEntitlement({ plan: 'free', expiresAt: null });

  await backgroundApp(context, 1000);

  expect(screen.getByText(/You’re on the free version/)).toBeOnTheScreen();
});
