import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { AboutScreen } from '@/components/features/about/AboutScreen';
import { CategoriesScreen } from '@/components/features/categories/CategoriesScreen';
import { CloudSyncScreen } from '@/components/features/cloudSync/CloudSyncScreen';
import { DayScreen } from '@/components/features/day/DayScreen';
import { EditorScreen } from '@/components/features/editor/EditorScreen';
import { ExportScreen } from '@/components/features/export/ExportScreen';
import { ImportScreen } from '@/components/features/import/ImportScreen';
import { MemoryDetailScreen } from '@/components/features/memoryDetail/MemoryDetailScreen';
import { MutedMemoriesScreen } from '@/components/features/mutedMemories/MutedMemoriesScreen';
import { OnboardingScreen } from '@/components/features/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/components/features/paywall/PaywallScreen';
import { RecentlyDeletedScreen } from '@/components/features/recentlyDeleted/RecentlyDeletedScreen';
import { SearchScreen } from '@/components/features/search/SearchScreen';
import { SignInScreen } from '@/components/features/signIn/SignInScreen';
import { TodayScreen } from '@/components/features/today/TodayScreen';
import { WidgetsScreen } from '@/components/features/widgets/WidgetsScreen';
import { WorldEventSettingsScreen } from '@/components/features/worldEventSettings/WorldEventSettingsScreen';
import { motion } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useAppSelector } from '@/store/hooks';
import type { RootStackParamList } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const hasCompletedOnboarding = useAppSelector((state) => state.settings.hasCompletedOnboarding);
  const isMotionReduced = useIsMotionReduced();

  // These screens are cards too: iOS would present a native modal above the lock screen and the toasts.
  const sheetOptions: NativeStackNavigationOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    animationDuration: motion.pageDurationMs,
    gestureEnabled: false,
  };

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}>
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* On Day a sideways swipe changes the date, so only a swipe from the edge goes back. */}
          <Stack.Screen
            name="Day"
            getComponent={() => DayScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Today" getComponent={() => TodayScreen} options={sheetOptions} />
          <Stack.Screen name="MemoryDetail" getComponent={() => MemoryDetailScreen} />
          <Stack.Screen name="Editor" getComponent={() => EditorScreen} options={sheetOptions} />
          <Stack.Screen name="Search" getComponent={() => SearchScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} options={sheetOptions} />
          <Stack.Screen name="Widgets" getComponent={() => WidgetsScreen} />
          <Stack.Screen name="Categories" getComponent={() => CategoriesScreen} />
          <Stack.Screen name="WorldEventSettings" getComponent={() => WorldEventSettingsScreen} />
          <Stack.Screen name="MutedMemories" getComponent={() => MutedMemoriesScreen} />
          <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
          <Stack.Screen name="CloudSync" getComponent={() => CloudSyncScreen} />
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="Import" getComponent={() => ImportScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
