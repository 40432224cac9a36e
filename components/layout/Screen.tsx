import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EnamelBackground, PaperBackground } from '@/components/ui/Materials';
import { spacing } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';

interface ScreenProps {
  background?: 'paper' | 'enamel';
  /** The edges that get padding: `top` clears the status bar, `bottom` the home bar and tab bar. */
  edges?: readonly ('top' | 'bottom')[];
  /** Adds the standard horizontal padding. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** A full screen that does not scroll. */
export function Screen({
  background = 'paper',
  edges = ['top', 'bottom'],
  isPadded = false,
  style,
  testID,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const edgePadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? bottomClearance : 0,
  };
  return (
    <View testID={testID} style={styles.fill}>
      {background === 'paper' ? <PaperBackground /> : <EnamelBackground />}
      {background === 'enamel' && <LightStatusBar />}
      <View style={[styles.fill, edgePadding, isPadded && styles.padded, style]}>{children}</View>
    </View>
  );
}

/** A covered screen stays mounted, and must give up the status bar. */
function LightStatusBar(): ReactNode {
  return useIsScreenVisible() && <StatusBar style="light" />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  padded: { paddingHorizontal: spacing.screen },
});
