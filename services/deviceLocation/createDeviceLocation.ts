// OWNER: places
import type { DeviceLocation } from './types';

export function createDeviceLocation(): DeviceLocation {
  return {};
}
