import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { Icon, type IconName } from '@/components/ui/Icon';
import { GlossyFill } from '@/components/ui/Materials';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useFloatingOffset } from '@/hooks/useBottomClearance';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

const iconByRouteName: Record<string, IconName> = {
  Wheel: 'dial',
  Shuffle: 'shuffle',
  Map: 'map',
  Playlist: 'disc',
  Settings: 'settings',
};

/** iOS has no trait for the role `tablist`, and Android rejects `tabbar`. */
const TAB_LIST_PROPS =
  Platform.OS === 'ios'
    ? ({ accessibilityRole: 'tabbar', collapsable: false } as const)
    : ({ role: 'tablist' } as const);

interface TabBarProps extends BottomTabBarProps {
  onAddPress: () => void;
}

export function TabBar({ state, descriptors, navigation, onAddPress }: TabBarProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { colors } = useTheme();
  const floatingOffset = useFloatingOffset();

  function selectTab(route: (typeof state.routes)[number], isFocused: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.container, { paddingBottom: floatingOffset }]}>
      <LinearGradient
        colors={[`${colors.backgroundShade}00`, colors.backgroundShade]}
        locations={[0, 0.7]}
        style={styles.fade}
      />
      <View {...TAB_LIST_PROPS} style={styles.capsule}>
        <GlossyFill gradient="tabBar" borderRadius={sizes.tabBar / 2} />
        {state.routes.map((route, index) => {
          const isFocused = index === state.index;
          const label = descriptors[route.key]?.options.title ?? route.name;
          const tone = isFocused ? 'highlight' : 'inverseSecondary';
          return (
            <TactilePressable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isFocused}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route, isFocused)}
              style={[styles.tab, isFocused && styles.focusedTab]}
            >
              <Icon name={iconByRouteName[route.name] ?? 'circle'} tone={tone} />
              <Text
                variant="tabLabel"
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.15}
              >
                {label}
              </Text>
            </TactilePressable>
          );
        })}
      </View>
      <AddButton label={t('addMemory')} onPress={onAddPress} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.tabBarFade,
    pointerEvents: 'none',
  },
  capsule: {
    flex: 1,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: sizes.tabBar / 2,
    backgroundColor: colors.enamel,
    boxShadow: shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 2,
    borderRadius: sizes.tabBar / 2,
  },
  focusedTab: {
    backgroundColor: colors.enamelInset,
    boxShadow: 'inset 0 2px 4px rgba(0, 0, 0, 0.45), 0 1px 0 rgba(255, 255, 255, 0.1)',
  },
}));
