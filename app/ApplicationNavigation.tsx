import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import { CalendarSyncNotice } from '@/components/features/calendarSync/CalendarSyncNotice';
import { LapseNotice } from '@/components/features/paywall/LapseNotice';
import { ReminderNavigationHandler } from '@/components/features/reminders/ReminderNavigationHandler';
import { SharedContentHandler } from '@/components/features/sharedContent/SharedContentHandler';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';

import { createLinking } from './createLinking';
import { RootNavigator } from './RootNavigator';

export function ApplicationNavigation(): ReactNode {
  const { links } = useServices();
  const { colorScheme, colors } = useTheme();
  const hasCompletedOnboarding = useAppSelector((state) => state.settings.hasCompletedOnboarding);
  const [isReady, setIsReady] = useState(false);

  const linking = useMemo(() => createLinking(links), [links]);
  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colorScheme, colors]);

  return (
    <NavigationContainer linking={linking} theme={navigationTheme} onReady={() => setIsReady(true)}>
      <RootNavigator />
      {isReady && <SharedContentHandler />}
      {isReady && hasCompletedOnboarding && (
        <>
          <ReminderNavigationHandler />
          <LapseNotice />
          <CalendarSyncNotice />
        </>
      )}
    </NavigationContainer>
  );
}
