// OWNER: trust
import type { DeviceAuthentication } from '@/services/deviceAuthentication/types';

export function createDeviceAuthenticationStandIn(): DeviceAuthentication {
  return {};
}
