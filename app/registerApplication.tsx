import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { getDeviceLocale } from '@/services/locale/getDeviceLocale';
import { setUpTranslations } from '@/services/locale/setUpTranslations';

/** Registers `content` as the root component, and keeps the splash screen until `ApplicationRoot` is ready. */
export function registerApplication(content: ReactNode): void {
  void preventAutoHideAsync();
  setUpTranslations(getDeviceLocale().language);
  registerRootComponent(() => <SafeAreaProvider>{content}</SafeAreaProvider>);
}
