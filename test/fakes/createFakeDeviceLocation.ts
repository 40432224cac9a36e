import type { LocationResult } from '@/services/deviceLocation/types';

/** Reports a position in central Bristol. */
export function createFakeDeviceLocation() {
  const result: LocationResult = { status: 'found', coordinate: { lat: 51.449, lng: -2.6 } };
  return { getCurrentLocation: jest.fn(async (): Promise<LocationResult> => result) };
}
