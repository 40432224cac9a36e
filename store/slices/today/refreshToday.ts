import { getLocalDate } from '@/utils/dates';

import type { AppThunk } from '../../types';
import { todayChanged } from './todaySlice';

export function refreshToday(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const timeZone = clock.getTimeZone();
    const date = getLocalDate(clock.now(), timeZone);
    const { today } = getState();
    if (today.date !== date || today.timeZone !== timeZone) dispatch(todayChanged({ date, timeZone }));
  };
}
