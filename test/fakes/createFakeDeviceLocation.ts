// OWNER: places
import type { DeviceLocation } from '@/services/deviceLocation/types';

export function createFakeDeviceLocation(): DeviceLocation {
  return {};
}
