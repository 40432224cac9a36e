// OWNER: surfaces
import type { DeviceCalendar } from '@/services/deviceCalendar/types';

export function createDeviceCalendarStandIn(): DeviceCalendar {
  return {};
}
