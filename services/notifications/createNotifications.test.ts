import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from './createNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: jest.requireActual('expo-notifications/build/NotificationChannelManager.types')
    .AndroidImportance,
  SchedulableTriggerInputTypes: jest.requireActual('expo-notifications/build/Notifications.types')
    .SchedulableTriggerInputTypes,
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const isAndroid = Platform.OS === 'android';
const buildResponse = (identifier) => ({ notification: { request: { identifier } } });

beforeEach(() => jest.resetAllMocks());

test('schedules a wall-clock time on iOS, and an instant in the channel on Android', async () => {
  const content = { title: 'Title', body: 'Body' };

  await createNotifications().schedule({
    id: 'id',
    ...content,
    date: '2027-06-15',
    time: '09:30',
    timeZone: 'Asia/Tokyo',
  });

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id',
    content: { ...content, sound: true },
    trigger: isAndroid
      ? { type: 'date', date: Date.parse('2027-06-15T00:30:00Z'), channelId: 'anniversaries' }
      : { type: 'calendar', year: 2027, month: 6, day: 15, hour: 9, minute: 30 },
  });
});

test('registers the channel on Android only', async () => {
  await createNotifications().registerChannel('Reminders');

  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
    isAndroid ? [['anniversaries', { name: 'Reminders' }]] : [],
  );
});

test('treats a disabled Android channel as a missing permission', async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: true });
  library.getNotificationChannelAsync.mockResolvedValue({ importance: library.AndroidImportance.NONE });

  expect(await createNotifications().hasPermission()).toBe(!isAndroid);
});

test.each([true, false])('returns granted = %s from the permission prompt', async (granted) => {
  library.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await createNotifications().requestPermission()).toBe(granted);
});

test('reports the launching notification, then later ones', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse('launch'));
  const listener = jest.fn();

  createNotifications().subscribe(listener);
  library.addNotificationResponseReceivedListener.mock.calls[0][0](buildResponse('later'));

  expect(listener.mock.calls).toEqual([['launch'], ['later']]);
});
