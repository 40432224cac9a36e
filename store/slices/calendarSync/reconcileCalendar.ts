import i18next from 'i18next';

import {
  deleteCalendarChanges,
  getAuditRanges,
  getCalendarChanges,
  recordAudit,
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
  type CalendarSyncScope,
} from './calendarSyncSlice';
import { createJournalCalendar } from './enableCalendarSync';

const MIN_WRITE_COUNT_FOR_PROGRESS = 5;
const MAX_PROGRESS_UPDATE_COUNT = 200;

export function selectCalendarSyncScope({ settings, entitlement }: RootState): CalendarSyncScope {
  if (!settings.calendarSync) return 'none';
  return entitlement.isPremium ? 'allEvents' : 'existingEvents';
}

function turnOffCalendarSync(problem: CalendarProblem): AppThunk {
  return (dispatch) => {
    dispatch(settingsChanged({ calendarSync: false }));
    dispatch(calendarSyncStopped(problem));
  };
}

/** Audits whole years at launch, once a day, after a failure and in a new scope. Otherwise compares the changed dates. */
function updateEvents(calendar: JournalCalendar): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const today = getState().today.date;
    const scope = selectCalendarSyncScope(getState());
    if (scope === 'none') return;
    const { lastAudit } = getState().calendarSync;
    const isAudit = lastAudit?.date !== today || lastAudit.scope !== scope;
    if (isAudit) await startCalendarTracking(database);
    const changes = await getCalendarChanges(database);
    const fallbackTitle = i18next.t('calendar:untitledEvent');
    const configuration = JSON.stringify([calendar.id, scope, fallbackTitle]);
    const ranges = isAudit
      ? await getAuditRanges(database, configuration, changes.ranges, getYear(today))
      : changes.ranges;
    const canCreateEvents = scope === 'allEvents';
    const writes = await planCalendarWrites({ database, calendar, ranges, fallbackTitle, canCreateEvents });

    const totalCount = writes.length;
    const progressInterval = Math.ceil(totalCount / MAX_PROGRESS_UPDATE_COUNT);
    for (const [completedCount, applyWrite] of writes.entries()) {
      if (selectCalendarSyncScope(getState()) !== scope) return void dispatch(calendarSyncReset());
      if (totalCount >= MIN_WRITE_COUNT_FOR_PROGRESS && completedCount % progressInterval === 0) {
        dispatch(calendarProgressChanged({ completedCount, totalCount }));
      }
      await applyWrite();
    }
    if (isAudit) await recordAudit(database, configuration);
    await deleteCalendarChanges(database, changes.lastSequence);
    dispatch(calendarSyncSucceeded({ date: today, scope }));
  };
}

function reconcileWithPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { deviceCalendar }) => {
    let calendar = await deviceCalendar.findCalendar(getState().settings.calendarId);
    if (!calendar) {
      if (selectCalendarSyncScope(getState()) !== 'allEvents') return;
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
    if (selectCalendarSyncScope(getState()) === 'none') return;
    try {
      if (await deviceCalendar.hasPermission()) await dispatch(reconcileWithPermission());
      else dispatch(turnOffCalendarSync('permissionDenied'));
    } catch {
      // A write also fails when the user removes the calendar during the run.
      dispatch(getState().settings.calendarSync ? calendarSyncFailed('failed') : calendarSyncReset());
    }
  };
}
