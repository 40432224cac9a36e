import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MapScreen } from '@/components/features/map/MapScreen';
import { PlaylistScreen } from '@/components/features/playlist/PlaylistScreen';
import { SettingsScreen } from '@/components/features/settings/SettingsScreen';
import { ShuffleScreen } from '@/components/features/shuffle/ShuffleScreen';
import { WheelScreen } from '@/components/features/wheel/WheelScreen';
import { TabBar } from '@/components/navigation/TabBar';
import type { RootScreenProps, TabParamList } from '@/types/navigation';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onAddPress={() => navigation.navigate('Editor')} />}
    >
      <Tabs.Screen name="Wheel" component={WheelScreen} options={{ title: t('tabs.wheel') }} />
      <Tabs.Screen name="Shuffle" getComponent={() => ShuffleScreen} options={{ title: t('tabs.shuffle') }} />
      <Tabs.Screen name="Map" getComponent={() => MapScreen} options={{ title: t('tabs.map') }} />
      <Tabs.Screen
        name="Playlist"
        getComponent={() => PlaylistScreen}
        options={{ title: t('tabs.playlist') }}
      />
      <Tabs.Screen
        name="Settings"
        getComponent={() => SettingsScreen}
        options={{ title: t('tabs.settings') }}
      />
    </Tabs.Navigator>
  );
}
