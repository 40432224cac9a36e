import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationResponse,
  type NotificationTriggerInput,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { getZonedTimestamp, parseTime } from '@/utils/localTime';

import type { LocalNotification, Notifications } from './types';

const CHANNEL_ID = 'anniversaries';

function buildTrigger({ date, time, timeZone }: LocalNotification): NotificationTriggerInput {
  if (Platform.OS === 'android') {
    const timestamp = getZonedTimestamp(date, time, timeZone);
    return { type: SchedulableTriggerInputTypes.DATE, date: timestamp, channelId: CHANNEL_ID };
  }
  // A calendar trigger without `timezone` follows the phone into another zone while the app is closed.
  const [year, month, day] = date.split('-').map(Number);
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, ...parseTime(time) };
}

async function isChannelEnabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  return (await getNotificationChannelAsync(CHANNEL_ID))?.importance !== AndroidImportance.NONE;
}

export function createNotifications(): Notifications {
  // Without a handler, a notification that is due while the app is open is dropped.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async registerChannel(name) {
      if (Platform.OS !== 'android') return;
      await setNotificationChannelAsync(CHANNEL_ID, {
        name,
        importance: AndroidImportance.DEFAULT,
        showBadge: false,
      });
    },
    hasPermission: async () => (await getPermissionsAsync()).granted && isChannelEnabled(),
    async requestPermission() {
      const { granted } = await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return granted && isChannelEnabled();
    },
    getScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map((request) => request.identifier),
    async schedule(notification) {
      const { id, title, body } = notification;
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: buildTrigger(notification),
      });
    },
    cancel: cancelScheduledNotificationAsync,
    subscribe(listener) {
      const reportResponse = (response: NotificationResponse): void =>
        listener(response.notification.request.identifier);
      const subscription = addNotificationResponseReceivedListener(reportResponse);
      const launchResponse = getLastNotificationResponse();
      if (launchResponse) reportResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
