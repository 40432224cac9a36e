// OWNER: trust
import type { DeviceAuthentication } from './types';

export function createDeviceAuthentication(): DeviceAuthentication {
  return {};
}
