// OWNER: surfaces
import type { DeviceCalendar } from '@/services/deviceCalendar/types';

export function createFakeDeviceCalendar(): DeviceCalendar {
  return {};
}
