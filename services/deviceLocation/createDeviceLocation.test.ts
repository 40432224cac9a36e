import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { createDeviceLocation, LOCATION_TIMEOUT_MS } from './createDeviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});

afterEach(() => jest.useRealTimers());

test('returns the position', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.4, longitude: -2.6 } });

  expect(await createDeviceLocation().getCurrentLocation()).toEqual({
    status: 'found',
    coordinate: { lat: 51.4, lng: -2.6 },
  });
});

test('reports a denial without reading the position', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createDeviceLocation().getCurrentLocation()).toEqual({ status: 'denied' });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('reports disabled location services as unavailable', async () => {
  getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

  expect(await createDeviceLocation().getCurrentLocation()).toEqual({ status: 'unavailable' });
});

test('times out if no position arrives', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = createDeviceLocation().getCurrentLocation();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'timeout' });
});
