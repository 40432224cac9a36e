import { stopCalendarTracking } from '@/services/database/calendarQueries';
import type { JournalCalendar } from '@/services/deviceCalendar/types';

import type { AppThunk } from '../../types';
import { settingsChanged } from '../settings/settingsSlice';
import { calendarSyncFailed, calendarSyncReset } from './calendarSyncSlice';

export const ACCEPTED_ACCOUNT_KEY = 'acceptedCalendarAccount';

type EnableOutcome =
  { status: 'enabled' | 'permissionDenied' | 'failed' } | { status: 'needsConsent'; accountName: string };

/** Asks for permission and turns calendar sync on. A cloud account is used only as `acceptedAccountName`. */
export function enableCalendarSync(acceptedAccountName: string | null): AppThunk<Promise<EnableOutcome>> {
  return async (dispatch, getState, { deviceCalendar, keyValueStore }) => {
    try {
      if (!(await deviceCalendar.requestPermission())) {
        dispatch(calendarSyncFailed('permissionDenied'));
        return { status: 'permissionDenied' };
      }
      const calendar = await deviceCalendar.findCalendar(getState().settings.calendarId);
      const accountName = calendar ? null : await deviceCalendar.getCloudAccountName();
      if (accountName !== null) {
        if (accountName !== acceptedAccountName) return { status: 'needsConsent', accountName };
        await keyValueStore.setItem(ACCEPTED_ACCOUNT_KEY, accountName);
      }
    } catch {
      return { status: 'failed' };
    }
    dispatch(calendarSyncReset());
    dispatch(settingsChanged({ calendarSync: true }));
    return { status: 'enabled' };
  };
}

/** Returns null instead if the calendar would be in a cloud account that the user has not accepted. */
export function createJournalCalendar(): AppThunk<Promise<JournalCalendar | null>> {
  return async (_dispatch, _getState, { database, deviceCalendar, keyValueStore }) => {
    const accountName = await deviceCalendar.getCloudAccountName();
    const isAccepted =
      accountName === null || accountName === (await keyValueStore.getItem(ACCEPTED_ACCOUNT_KEY));
    if (!isAccepted) return null;
    // Android can reuse the id of a deleted calendar, whose audits say nothing about the new one.
    await stopCalendarTracking(database);
    return deviceCalendar.createCalendar();
  };
}
