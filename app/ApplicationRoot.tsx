import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';

import { useApplicationFonts } from '@/hooks/useApplicationFonts';
import { ReducedMotionProvider } from '@/hooks/useIsMotionReduced';
import { ServicesContext } from '@/hooks/useServices';
import { ThemeProvider } from '@/hooks/useTheme';
import { DatabaseTooNewError } from '@/services/database/migrateDatabase';
import type { Services } from '@/services/types';

import { ApplicationContent } from './ApplicationContent';
import { FailureScreen } from './FailureScreen';
import { useStartup } from './useStartup';

interface ApplicationRootProps {
  /** Must keep its identity between renders. */
  loadServices: () => Promise<Services>;
}

/** The entry point sets up translations and provides the safe-area insets. */
export function ApplicationRoot({ loadServices }: ApplicationRootProps): ReactNode {
  const { startup, retryStartup } = useStartup(loadServices);
  const areFontsReady = useApplicationFonts();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isLoading = startup.status === 'loading' || !areFontsReady;

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;

  if (startup.status === 'failed') {
    const failure = startup.error instanceof DatabaseTooNewError ? 'databaseTooNew' : 'startup';
    return (
      <ThemeProvider colorScheme={systemScheme}>
        <FailureScreen failure={failure} onRetry={retryStartup} />
      </ThemeProvider>
    );
  }

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={startup.services}>
          <StoreProvider store={startup.store}>
            <ReducedMotionProvider>
              <ApplicationContent />
            </ReducedMotionProvider>
          </StoreProvider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
