import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LargeTitle } from '@/components/layout/ScreenHeader';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Below the status bar, at the default text size. */
export const MAP_HEADER_HEIGHT = 80;
const FADE_HEIGHT = 52;

/** The title over paper that fades into the map. `children` are its buttons. */
export function MapHeader({ placeCount, children }: { placeCount: number; children: ReactNode }): ReactNode {
  const { t } = useTranslation(['places', 'common']);
  const { background } = useTheme().colors;
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top + spacing.md }]}>
      <LinearGradient
        colors={[background, `${background}EB`, `${background}66`, `${background}00`]}
        locations={[0.2, 0.6, 0.82, 1]}
        style={styles.fade}
      />
      <LargeTitle
        title={t('common:tabs.map')}
        subtitle={t('map.subtitle', { count: placeCount })}
        style={styles.title}
      />
      <View style={[styles.actions, { top: top + spacing.md }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: FADE_HEIGHT,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  title: { pointerEvents: 'none' },
  // Absolute, so that a large subtitle has the whole width.
  actions: { position: 'absolute', right: spacing.screen, flexDirection: 'row', gap: spacing.sm },
});
