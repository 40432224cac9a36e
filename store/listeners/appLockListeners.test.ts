import { Platform } from 'react-native';

import { MINUTE_MS } from '@/constants/time';
import { trackSystemUi } from '@/services/lifecycle/trackSystemUi';
import { createTestServices } from '@/test/fakes/createTestServices';
import { flushBackgroundWork } from '@/test/support/backgroundWork';
import { startStore } from '@/test/support/startStore';

import { selectIsContentHidden, selectIsCovered } from '../slices/appLock/appLockSlice';
import { authenticate, setAppLockEnabled } from '../slices/appLock/authenticate';

const SYSTEM_UI_STATE = Platform.OS === 'android' ? 'background' : 'inactive';

/** Starts unlocked. The user then cancels every further prompt. */
async function startUnlocked(settings = {}) {
  const fakes = await createTestServices();
  const { store, services } = await startStore({
    settings: { appLockEnabled: true, ...settings },
    services: trackSystemUi(fakes, () => {}),
  });
  await flushBackgroundWork();
  fakes.deviceAuthentication.setResult('cancelled');
  fakes.deviceAuthentication.authenticate.mockClear();

  async function leaveAndReturn(durationMs = 0, state = 'background') {
    fakes.lifecycle.emit(state);
    fakes.clock.advanceTime(durationMs);
    fakes.lifecycle.emit('active');
    await flushBackgroundWork();
  }
  return { store, services, fakes, leaveAndReturn, isLocked: () => store.getState().appLock.isLocked };
}

const neverResolve = () => new Promise(() => {});

test.each([
  [0, 0, true],
  [60, 59_999, false],
  [60, 60_000, true],
  [60, -1, true],
])(
  'with a timeout of %i s, an absence of %i ms locks: %s',
  async (appLockTimeoutSeconds, durationMs, expected) => {
    const { leaveAndReturn, isLocked } = await startUnlocked({ appLockTimeoutSeconds });

    await leaveAndReturn(durationMs);

    expect(isLocked()).toBe(expected);
  },
);

test('never locks while the setting is off', async () => {
  const { leaveAndReturn, store } = await startUnlocked({ appLockEnabled: false });

  await leaveAndReturn(MINUTE_MS);

  expect(selectIsCovered(store.getState())).toBe(false);
});

test('hides content in the app switcher without locking', async () => {
  const { store, fakes } = await startUnlocked();

  fakes.lifecycle.emit('inactive');
  expect(selectIsContentHidden(store.getState())).toBe(true);

  fakes.lifecycle.emit('active');
  expect(selectIsCovered(store.getState())).toBe(false);
});

test('does not prompt again after the user cancels the prompt', async () => {
  const { store, fakes, leaveAndReturn } = await startUnlocked();
  await leaveAndReturn();
  fakes.deviceAuthentication.authenticate.mockClear().mockImplementationOnce(async () => {
    fakes.lifecycle.emit(SYSTEM_UI_STATE);
    return 'cancelled';
  });

  await store.dispatch(authenticate('unlock'));
  fakes.lifecycle.emit('active');

  expect(fakes.deviceAuthentication.authenticate).toHaveBeenCalledTimes(1);
});

describe('system UI', () => {
  test.each([
    ['photoPicker', 'pickFromLibrary'],
    ['photoPicker', 'takePhoto'],
    ['transferFiles', 'pickFile'],
    ['shareSheet', 'shareFile'],
    ['notifications', 'requestPermission'],
    ['deviceCalendar', 'requestPermission'],
    ['deviceLocation', 'getCurrentLocation'],
    ['entitlements', 'purchase'],
    ['deviceAuthentication', 'authenticate'],
  ])('%s.%s does not lock', async (serviceName, methodName) => {
    const { services, fakes, leaveAndReturn, isLocked } = await startUnlocked();
    fakes[serviceName][methodName] = neverResolve;

    void services[serviceName][methodName]();
    await leaveAndReturn(MINUTE_MS, SYSTEM_UI_STATE);

    expect(isLocked()).toBe(false);
  });

  test('a text share that resolves before its sheet opens does not lock', async () => {
    const { services, leaveAndReturn, isLocked } = await startUnlocked();

    await services.shareSheet.shareText('text');
    await leaveAndReturn(MINUTE_MS, SYSTEM_UI_STATE);

    expect(isLocked()).toBe(false);
  });

  test('leaves the sheet that opened it mounted', async () => {
    const { store, services, fakes } = await startUnlocked();

    void services.shareSheet.shareText('text');
    fakes.lifecycle.emit(SYSTEM_UI_STATE);

    expect(selectIsContentHidden(store.getState())).toBe(false);
  });

  test('leaving after a picker has failed locks', async () => {
    const { services, fakes, leaveAndReturn, isLocked } = await startUnlocked();
    fakes.photoPicker.takePhoto.mockRejectedValue(new Error('no camera'));

    await expect(services.photoPicker.takePhoto()).rejects.toThrow();
    await leaveAndReturn();

    expect(isLocked()).toBe(true);
  });

  test('five minutes in the background lock even with a picker open', async () => {
    const { services, fakes, leaveAndReturn, isLocked } = await startUnlocked();
    fakes.photoPicker.takePhoto = neverResolve;

    void services.photoPicker.takePhoto();
    await leaveAndReturn(5 * MINUTE_MS);

    expect(isLocked()).toBe(true);
  });
});

describe('the setting', () => {
  test.each([
    [true, 'succeeded', true],
    [true, 'cancelled', false],
    [true, 'unavailable', false],
    [false, 'succeeded', false],
    [false, 'failed', true],
    [false, 'unavailable', false],
  ])('a change to %s with authentication %s leaves it %s', async (isEnabled, result, expected) => {
    const { store, fakes } = await startUnlocked({ appLockEnabled: !isEnabled });
    fakes.deviceAuthentication.setResult(result);

    await store.dispatch(setAppLockEnabled(isEnabled));

    expect(store.getState().settings.appLockEnabled).toBe(expected);
  });

  test('controls the picture in the app switcher', async () => {
    const { store, fakes } = await startUnlocked();
    fakes.deviceAuthentication.setResult('succeeded');

    await store.dispatch(setAppLockEnabled(false));

    expect(fakes.screenPrivacy.setHiddenInAppSwitcher.mock.calls).toEqual([[true], [false]]);
  });
});
