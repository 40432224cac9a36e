import type { Coordinate } from '@/types/places';

/** `unavailable` means that location services are off or that the phone has no position source. */
export type LocationFailure = 'denied' | 'timeout' | 'unavailable';

export type LocationResult = { status: 'found'; coordinate: Coordinate } | { status: LocationFailure };

export interface DeviceLocation {
  /** Asks for permission if the user has not decided yet. */
  getCurrentLocation(): Promise<LocationResult>;
}
