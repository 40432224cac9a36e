import { DAY_MS, MINUTE_MS } from '@/constants/time';
import { buildSampleEntitlement } from '@/dev/standIns/sampleProducts';
import { createFakeEntitlements } from '@/test/fakes/createFakeEntitlements';
import { flushBackgroundWork, resumeApplication } from '@/test/support/backgroundWork';
import { startStore } from '@/test/support/startStore';

import { entitlementChanged, selectIsLapseNoticeDue } from '../slices/entitlement/entitlementSlice';

const NOW = Date.parse('2027-06-14T12:00:00Z');

async function startWithAccount(account, fields = {}) {
  const entitlements = createFakeEntitlements();
  entitlements.setAccount(account, fields);
  const { store, services } = await startStore({ services: { entitlements } });
  return { store, services, getStatus: () => store.getState().entitlement.status };
}

afterEach(() => jest.useRealTimers());

test('starts from the cache while the store never answers', async () => {
  const { services } = await startWithAccount('yearly');
  services.entitlements.current.mockReturnValue(new Promise(() => {}));

  const { store } = await startStore({ services });

  expect(store.getState().entitlement.isPremium).toBe(true);
});

test('keeps the last known entitlement when a check fails', async () => {
  const { services, getStatus } = await startWithAccount('yearly');
  services.entitlements.current.mockRejectedValue(new Error('offline'));

  await resumeApplication(services);

  expect(getStatus()).toBe('renewing');
});

test('applies the answer of the check on resume', async () => {
  const { services, getStatus } = await startWithAccount('yearly');
  services.entitlements.setAccount('lapsed');

  await resumeApplication(services);

  expect(getStatus()).toBe('lapsed');
});

test.each([
  [7 * DAY_MS - 1, 'grace'],
  [7 * DAY_MS, 'lapsed'],
])(
  'an offline subscriber %d ms past the renewal date has the status %s',
  async (elapsedMs, expectedStatus) => {
    const { services, getStatus } = await startWithAccount('weekly', { expiresAt: NOW });
    services.entitlements.current.mockRejectedValue(new Error('offline'));
    services.clock.advanceTime(elapsedMs);

    await resumeApplication(services);

    expect(getStatus()).toBe(expectedStatus);
  },
);

test('a cancelled subscription expires while the app is open and offline', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  const { services, getStatus } = await startWithAccount('weekly', {
    expiresAt: NOW + MINUTE_MS,
    willRenew: false,
  });
  services.entitlements.current.mockRejectedValue(new Error('offline'));
  expect(getStatus()).toBe('ending');

  services.clock.advanceTime(MINUTE_MS);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getStatus()).toBe('lapsed');
});

test('a check that began before a purchase does not undo it', async () => {
  const { store, services, getStatus } = await startWithAccount('none');
  let answerCheck;
  services.entitlements.current.mockReturnValue(new Promise((resolve) => (answerCheck = resolve)));
  await resumeApplication(services);

  store.dispatch(entitlementChanged({ entitlement: buildSampleEntitlement('lifetime', NOW), now: NOW }));
  answerCheck(buildSampleEntitlement('none', NOW));
  await flushBackgroundWork();

  expect(getStatus()).toBe('lifetime');
});

test('an expired cache shows no lapse notice before the store has answered', async () => {
  const { services } = await startWithAccount('weekly');
  services.clock.advanceTime(30 * DAY_MS);
  services.entitlements.current.mockReturnValue(new Promise(() => {}));

  const { store } = await startStore({ services });

  expect(selectIsLapseNoticeDue(store.getState())).toBe(false);
});
