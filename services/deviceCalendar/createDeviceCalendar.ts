// OWNER: surfaces
import type { DeviceCalendar } from './types';

export function createDeviceCalendar(): DeviceCalendar {
  return {};
}
