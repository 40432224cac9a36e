import i18next from 'i18next';

import type { Notifications } from '@/services/notifications/types';

import type { AppThunk } from '../../types';
import { settingsChanged } from '../settings/settingsSlice';

export function registerReminderChannel(notifications: Notifications): Promise<void> {
  return notifications.registerChannel(i18next.t('reminders:title'));
}

/** Asks for permission, turns reminders on if it is granted, and returns whether it is. */
export function enableReminders(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { notifications }) => {
    await registerReminderChannel(notifications);
    const isGranted = await notifications.requestPermission();
    if (isGranted) dispatch(settingsChanged({ remindersEnabled: true }));
    return isGranted;
  };
}
