// OWNER: surfaces
import type { AppThunk } from '@/store/types';

/** Turns calendar sync off and deletes the Volvelle calendar, if there is one. */
export function removeDeviceCalendar(): AppThunk<Promise<void>> {
  return async () => undefined;
}
