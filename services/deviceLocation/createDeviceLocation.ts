import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { DeviceLocation, LocationResult } from './types';

/** Counted from the end of the permission prompt. expo-location has no timeout of its own. */
export const LOCATION_TIMEOUT_MS = 15_000;

/** Never rejects, so that a failure after the timeout is not an unhandled rejection. */
async function readPosition(): Promise<LocationResult> {
  try {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { status: 'found', coordinate: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { status: 'unavailable' };
  }
}

export function createDeviceLocation(): DeviceLocation {
  return {
    async getCurrentLocation() {
      const { granted } = await requestForegroundPermissionsAsync();
      if (!granted) return { status: 'denied' };
      return new Promise((resolve) => {
        const timer = setTimeout(() => resolve({ status: 'timeout' }), LOCATION_TIMEOUT_MS);
        void readPosition()
          .then(resolve)
          .finally(() => clearTimeout(timer));
      });
    },
  };
}
