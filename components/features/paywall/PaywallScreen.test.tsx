import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildSampleEntitlement } from '@/dev/standIns/sampleProducts';
import { createEntitlements } from '@/services/entitlements/createEntitlements';
import { buildMemory } from '@/test/factories';
import { createFakeEntitlements } from '@/test/fakes/createFakeEntitlements';
import { flushBackgroundWork, resumeApplication } from '@/test/support/backgroundWork';
import { pressButton } from '@/test/support/editorActions';
import { renderApplication } from '@/test/support/renderApplication';

const PURCHASE_LABEL = 'Continue with Yearly';

function renderWithAccount(path, account, fields = {}) {
  const entitlements = createFakeEntitlements();
  entitlements.setAccount(account, fields);
  return renderApplication({ path, services: { entitlements } });
}

function renderPaywall(overrides = {}) {
  const entitlements = { ...createFakeEntitlements(), ...overrides };
  return renderApplication({ path: 'paywall', services: { entitlements } });
}

describe('offers', () => {
  test.each([
    ['Weekly', 'Renews at $0.99 a week until you cancel.'],
    ['Yearly', 'Renews at $19.99 a year until you cancel.'],
    ['Lifetime', 'One payment of $49.99. Nothing renews.'],
  ])('states the terms of %s', async (name, expectedTerms) => {
    await renderPaywall();

    await fireEvent.press(await screen.findByRole('radio', { name: new RegExp(`^${name}`) }));

    expect(screen.getByText(expectedTerms)).toBeVisible();
  });

  test('shows placeholders while they load', async () => {
    await renderPaywall({ getOffers: () => new Promise(() => {}) });

    expect(await screen.findByRole('progressbar', { name: 'Loading plans…' })).toBeVisible();
  });

  test('loads them on a retry', async () => {
    await renderPaywall({
      getOffers: createFakeEntitlements().getOffers.mockRejectedValueOnce(new Error('offline')),
    });

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeVisible();
  });

  test('the release, with no store connected, says that purchases are unavailable', async () => {
    await renderPaywall(createEntitlements());

    expect(await screen.findByText(/Purchases aren’t available in this version/)).toBeVisible();
  });
});

describe('purchase', () => {
  test('buys the selected product and welcomes the member', async () => {
    await renderPaywall();
    await fireEvent.press(await screen.findByRole('radio', { name: /^Lifetime/ }));

    await pressButton('Continue with Lifetime');

    expect(await screen.findByRole('heading', { name: 'Welcome to Premium' })).toBeVisible();
    expect(screen.getByText('Premium · Lifetime')).toBeVisible();
  });

  test('allows no second purchase while one is open', async () => {
    await renderPaywall({ purchase: () => new Promise(() => {}) });

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  });

  test('a cancellation is silent', async () => {
    await renderPaywall({ purchase: async () => null });

    await pressButton(PURCHASE_LABEL);
    await flushBackgroundWork();

    expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [/didn’t go through/, () => Promise.reject(new Error('declined'))],
    [/waiting for approval/, async () => buildSampleEntitlement('none', 0)],
  ])('reports %s', async (expectedMessage, purchase) => {
    await renderPaywall({ purchase });

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('completes the action that opened the Paywall', async () => {
    await renderApplication({ path: 'settings' });
    await pressButton('Export');
    expect(await screen.findByText('Yours to take away')).toBeVisible();

    await pressButton(PURCHASE_LABEL);

    expect(await screen.findByText('Nothing to pack yet')).toBeVisible();
  });

  test('closing the Paywall drops that action', async () => {
    await renderApplication({ path: 'settings' });
    await pressButton('Export');
    await pressButton('Close');

    await pressButton('Get Premium');
    await pressButton(PURCHASE_LABEL);
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Premium · Yearly' })).toBeVisible();
  });
});

test.each([
  ['Welcome to Premium', async () => buildSampleEntitlement('lifetime', 0)],
  [/Nothing to restore/, async () => buildSampleEntitlement('lapsed', 0)],
  [/couldn’t be reached/, () => Promise.reject(new Error('offline'))],
])('Restore shows %s', async (expectedText, restore) => {
  await renderPaywall({ restore });

  await pressButton('Restore purchases');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a subscriber manages the subscription in the platform’s store', async () => {
  const { services } = await renderWithAccount('paywall', 'yearly');

  await pressButton('Manage subscription');

  const expectedHost = Platform.select({ ios: 'apps.apple.com', android: 'play.google.com' });
  expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
});

test.each([
  ['Cloud sync', 'Cloud sync'],
  ['Widgets', 'Widgets'],
  ['Calendar', 'Settings'],
  ['Export', 'Export'],
])('a member’s %s shortcut opens %s', async (shortcutName, expectedHeading) => {
  await renderWithAccount('paywall', 'yearly');

  await pressButton(shortcutName);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
});

test.each([
  ['none', {}, 'Free plan · one memory a day'],
  ['yearly', {}, /^Renews June 1\d, 2028$/],
  ['weekly', { willRenew: false }, /^Ends June 2\d, 2027$/],
  ['weekly', { expiresAt: Date.parse('2027-06-10T12:00:00Z') }, /^Go online by June 1\d, 2027/],
  ['lifetime', {}, 'Yours for good'],
  ['lapsed', {}, 'Plan ended · nothing was deleted'],
])('Settings describes the account %s %j', async (account, fields, expectedText) => {
  await renderWithAccount('settings', account, fields);

  expect(await screen.findByText(expectedText, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('the lapse notice', () => {
  test('counts the memories that are kept', async () => {
    const entitlements = createFakeEntitlements();
    entitlements.setAccount('lapsed');

    await renderApplication({
      path: 'settings',
      memories: [buildMemory(), buildMemory()],
      services: { entitlements },
    });

    expect(await screen.findByText('2 memories')).toBeOnTheScreen();
  });

  test('does not return after a relaunch', async () => {
    const { services } = await renderWithAccount('settings', 'lapsed');
    await pressButton('Continue for free');
    await screen.unmount();

    await renderApplication({ path: 'settings', services });

    expect(await screen.findByRole('button', { name: 'Premium is paused' })).toBeVisible();
    expect(screen.queryByText('Your Premium has ended')).toBeNull();
  });

  test('returns for the lapse of a later purchase', async () => {
    const { services } = await renderWithAccount('settings', 'lapsed');
    await pressButton('See plans');
    await pressButton(PURCHASE_LABEL);
    await pressButton('Done');

    services.entitlements.setAccount('lapsed');
    await resumeApplication(services);

    expect(await screen.findByText('Your Premium has ended')).toBeOnTheScreen();
  });
});
