// OWNER: places
import type { DeviceLocation } from '@/services/deviceLocation/types';

export function createDeviceLocationStandIn(): DeviceLocation {
  return {};
}
