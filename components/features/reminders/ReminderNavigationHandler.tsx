import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { parseReminderMonthDay } from '@/store/slices/reminders/reminderNotifications';

/** Persisted, because Android replays the launching intent when it restores the app from Recents. */
const OPENED_IDS_KEY = 'openedReminderIds';
const MAX_OPENED_ID_COUNT = 64;

/** Opens the Day of a tapped reminder, once. Mounted beside the navigator once onboarding is complete. */
export function ReminderNavigationHandler(): ReactNode {
  const { keyValueStore, notifications } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    async function openReminder(id: string): Promise<void> {
      const monthDay = parseReminderMonthDay(id);
      const openedIds: string[] = JSON.parse((await keyValueStore.getItem(OPENED_IDS_KEY)) ?? '[]');
      if (monthDay === null || openedIds.includes(id)) return;
      // Navigating to the focused route only updates it, so a concurrent duplicate opens no second Day.
      navigation.navigate('Day', { monthDay });
      await keyValueStore.setItem(
        OPENED_IDS_KEY,
        JSON.stringify([...openedIds, id].slice(-MAX_OPENED_ID_COUNT)),
      );
    }
    return notifications.subscribe((id) => void openReminder(id));
  }, [keyValueStore, navigation, notifications]);

  return null;
}
