// OWNER: trust
import type { DeviceAuthentication } from '@/services/deviceAuthentication/types';

export function createFakeDeviceAuthentication(): DeviceAuthentication {
  return {};
}
