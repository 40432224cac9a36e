import type { DeviceCalendar } from '@/services/deviceCalendar/types';

import { getSwitch } from '../switches';
import { createInMemoryCalendar, type InMemoryCalendar } from './createInMemoryCalendar';
import { simulateDelay } from './simulateDelay';

const SLOW_WRITE_MS = 120;

async function simulateWrite(): Promise<void> {
  if (getSwitch('calendar') === 'slow') await simulateDelay(SLOW_WRITE_MS);
}

/** The calendar lasts until the page reloads, which to the app is a calendar deleted by hand. */
export function createDeviceCalendarStandIn(): DeviceCalendar {
  let calendar: InMemoryCalendar | null = null;
  const hasPermission = async (): Promise<boolean> => getSwitch('calendar') !== 'denied';
  return {
    hasPermission,
    requestPermission: hasPermission,
    getCloudAccountName: async () => (getSwitch('calendar') === 'cloudOnly' ? 'iCloud' : null),
    findCalendar: async () => (calendar?.isDeleted ? null : calendar),
    createCalendar: async () => (calendar = createInMemoryCalendar('preview', simulateWrite)),
  };
}
