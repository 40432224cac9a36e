import { stopCalendarTracking } from '@/services/database/calendarQueries';

import type { AppThunk } from '../../types';
import { settingsChanged } from '../settings/settingsSlice';
import { calendarSyncReset } from './calendarSyncSlice';

/**
 * Turns calendar sync off and deletes the Volvelle calendar, if there is one. Never rejects: it resolves to false
 * if the calendar remains, as it does once the permission is revoked.
 */
export function removeDeviceCalendar(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { database, deviceCalendar }) => {
    dispatch(settingsChanged({ calendarSync: false }));
    dispatch(calendarSyncReset());
    const { calendarId } = getState().settings;
    if (calendarId === null) return true;
    try {
      const calendar = await deviceCalendar.findCalendar(calendarId);
      await calendar?.delete();
      await stopCalendarTracking(database);
    } catch {
      return false;
    }
    dispatch(settingsChanged({ calendarId: null }));
    return true;
  };
}
