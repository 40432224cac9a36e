import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';

import { createDeviceAuthentication } from './createDeviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const authenticate = () => createDeviceAuthentication().authenticate('Unlock');

beforeEach(() => getEnrolledLevelAsync.mockResolvedValue(1));

test.each([
  [{ success: true }, 'succeeded'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'not_available' }, 'failed'],
])('maps %j to %s', async (nativeResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  expect(await authenticate()).toBe(expectedResult);
});

test('is unavailable without a passcode', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);

  expect(await authenticate()).toBe('unavailable');
});

test('fails if the native call rejects', async () => {
  authenticateAsync.mockRejectedValue(new Error('missing activity'));

  expect(await authenticate()).toBe('failed');
});
