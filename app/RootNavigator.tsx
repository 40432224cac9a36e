import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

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
import { useAppSelector } from '@/store/hooks';
import type { RootStackParamList } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const hasCompletedOnboarding = useAppSelector((state) => state.settings.hasCompletedOnboarding);
  const isMotionReduced = useReducedMotion();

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
          <Stack.Screen name="Day" component={DayScreen} options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="Today" component={TodayScreen} options={sheetOptions} />
          <Stack.Screen name="MemoryDetail" component={MemoryDetailScreen} />
          <Stack.Screen name="Editor" component={EditorScreen} options={sheetOptions} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={sheetOptions} />
          <Stack.Screen name="Widgets" component={WidgetsScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="WorldEventSettings" component={WorldEventSettingsScreen} />
          <Stack.Screen name="MutedMemories" component={MutedMemoriesScreen} />
          <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
          <Stack.Screen name="CloudSync" component={CloudSyncScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
