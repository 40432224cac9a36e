import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { AppLockGate } from '@/components/features/appLock/AppLockGate';
import { BackgroundFailureNotice } from '@/components/features/backgroundFailures/BackgroundFailureNotice';
import { ToastHost } from '@/components/ui/Toast';
import { themes } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { ThemeProvider } from '@/hooks/useTheme';
import { applicationStarted, applicationStopped } from '@/store/actions';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { ApplicationNavigation } from './ApplicationNavigation';
import { ErrorBoundary } from './ErrorBoundary';

export function ApplicationContent(): ReactNode {
  const { systemAppearance } = useServices();
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    dispatch(applicationStarted());
    return () => void dispatch(applicationStopped());
  }, [dispatch]);

  useEffect(() => {
    systemAppearance.setAppearance(appearance, themes[colorScheme].colors.background);
  }, [appearance, colorScheme, systemAppearance]);

  return (
    <ThemeProvider colorScheme={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        <AppLockGate>
          <ApplicationNavigation />
          <ToastHost />
          <BackgroundFailureNotice />
        </AppLockGate>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
