import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Grain } from '@/components/ui/Materials';
import { Text } from '@/components/ui/Text';
import { motion, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

export const HEADER_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** Controls at the right of the bar. */
  actions?: ReactNode;
}

interface LargeTitleProps extends Pick<HeaderProps, 'title' | 'subtitle'> {
  style?: StyleProp<ViewStyle>;
}

export function LargeTitle({ title, subtitle, style }: LargeTitleProps): ReactNode {
  if (!title) return null;
  return (
    <View style={style}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="subtitle" tone="secondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

interface HeaderBarProps extends Omit<HeaderProps, 'subtitle'> {
  /** Shows the bar's background, which covers content that scrolls under it. */
  isOpaque: boolean;
  isTitleVisible: boolean;
}

/** The bar pinned to the top of a scrolling screen. */
export function HeaderBar({ title, onBack, actions, isOpaque, isTitleVisible }: HeaderBarProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOpaque ? 1 : 0, { duration: motion.fadeDurationMs }),
  }));
  return (
    <View style={[styles.bar, { paddingTop: insets.top, height: insets.top + HEADER_BAR_HEIGHT }]}>
      <Animated.View style={[styles.background, backgroundStyle]}>
        <Grain />
      </Animated.View>
      {onBack && <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />}
      <View aria-hidden style={styles.title}>
        {isTitleVisible && (
          <Text variant="cardTitle" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.background,
    boxShadow: shadows.print,
    pointerEvents: 'none',
  },
  title: { flex: 1, pointerEvents: 'none' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
