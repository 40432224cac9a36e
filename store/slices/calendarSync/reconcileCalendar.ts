import i18next from 'i18next';

import {
  deleteCalendarChanges,
  getAuditRanges,
  getCalendarChanges,
  startCalendarTracking,
} from '@/services/database/calendarQueries';
import { planCalendarWrites } from '@/services/deviceCalendar/planCalendarWrites';
import type { JournalCalendar } from '@/services/deviceCalendar/types';
import { getYear } from '@/utils/dates';

import type { AppThunk, RootState } from '../../types';
import { settingsChanged } from '../settings/settingsSlice';
import {
  calendarProgressChanged,
  calendarSyncFailed,
  calendarSyncReset,
  calendarSyncStopped,
  calendarSyncSucceeded,
  type CalendarProblem,
} from './calendarSyncSlice';
import { createJournalCalendar } from './enableCalendarSync';

const MIN_WRITE_COUNT_FOR_PROGRESS = 5;
const MAX_PROGRESS_UPDATE_COUNT = 200;

export function selectIsCalendarSyncActive(state: RootState): boolean {
  return state.settings.calendarSync && state.entitlement.isPremium;
}

function turnOffCalendarSync(problem: CalendarProblem): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged({ calendarSync: false }));
    dispatch(calendarSyncStopped(problem));
  };
}

/** Compares every event once a day and after a failure, and otherwise only the dates that changed. */
function updateEvents(calendar: JournalCalendar): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const today = getState().today.date;
    const isAudit = getState().calendarSync.auditDate !== today;
    if (isAudit) await startCalendarTracking(database);
    const changes = await getCalendarChanges(database);
    const ranges = isAudit ? await getAuditRanges(database, changes.ranges, getYear(today)) : changes.ranges;
    const fallbackTitle = i18next.t('calendar:untitledEvent');
    const writes = await planCalendarWrites({ database, calendar, ranges, fallbackTitle });

    const totalCount = writes.length;
    const progressInterval = Math.ceil(totalCount / MAX_PROGRESS_UPDATE_COUNT);
    for (const [completedCount, applyWrite] of writes.entries()) {
      if (!selectIsCalendarSyncActive(getState())) return void dispatch(calendarSyncReset());
      if (totalCount >= MIN_WRITE_COUNT_FOR_PROGRESS && completedCount % progressInterval === 0) {
        dispatch(calendarProgressChanged({ completedCount, totalCount }));
      }
      await applyWrite();
    }
    await deleteCalendarChanges(database, changes.lastSequence);
    dispatch(calendarSyncSucceeded(today));
  };
}

function reconcileWithPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { deviceCalendar }) => {
    let calendar = await deviceCalendar.findCalendar(getState().settings.calendarId);
    if (!calendar) {
      calendar = await dispatch(createJournalCalendar());
      if (!calendar) return dispatch(turnOffCalendarSync('cloudOnly'));
      // `removeDeviceCalendar` cannot find a calendar that is still being created.
      if (!getState().settings.calendarSync) return calendar.delete();
      dispatch(calendarSyncReset());
    }
    if (calendar.id !== getState().settings.calendarId)
      dispatch(settingsChanged({ calendarId: calendar.id }));
    if (calendar.isVisible) await dispatch(updateEvents(calendar));
    else dispatch(calendarSyncFailed('hidden'));
  };
}

/** Brings the Volvelle calendar in line with the journal. Calls must not overlap. */
export function reconcileCalendar(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { deviceCalendar }) => {
    if (!selectIsCalendarSyncActive(getState())) return;
    try {
      if (await deviceCalendar.hasPermission()) await dispatch(reconcileWithPermission());
      else dispatch(turnOffCalendarSync('permissionDenied'));
    } catch {
      // A write also fails when the user removes the calendar during the run.
      dispatch(getState().settings.calendarSync ? calendarSyncFailed('failed') : calendarSyncReset());
    }
  };
}
