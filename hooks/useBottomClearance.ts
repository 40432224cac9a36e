import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** The iOS inset includes a margin above the home indicator; Android's ends at the navigation bar's edge. */
const INSET_MARGIN = Platform.OS === 'android' ? spacing.sm : -spacing.sm;

/** Returns the distance from the screen's bottom edge to the tab bar or a floating button. */
export function useFloatingOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + INSET_MARGIN, spacing.md);
}

/** Returns the bottom padding that keeps content clear of the home bar and, in a tab, the tab bar. */
export function useBottomClearance(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const floatingOffset = useFloatingOffset();
  return floatingOffset + spacing.md + (isInTab ? sizes.tabBar : 0);
}
