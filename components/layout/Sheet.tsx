import { BlurView } from 'expo-blur';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/IconButton';
import { Grain } from '@/components/ui/Materials';
import { Text } from '@/components/ui/Text';
import { motion, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { ScreenModal, type ScreenModalProps } from './ScreenModal';

const CLOSE_DRAG_DISTANCE = 96;
const CLOSE_DRAG_VELOCITY = 800;

export interface SheetProps extends ScreenModalProps {
  /** Called for the close button, the backdrop, a downward drag and Android's Back. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Fills the screen's height and adds no scroll view, for content that has its own list. */
  isFullHeight?: boolean;
  /** Pinned under the content. With large text it scrolls, unless `isFullHeight` is set. */
  footer?: ReactNode;
}

export function Sheet(props: SheetProps): ReactNode {
  const { isVisible, onClose, onDismissed, waitsForOtherModals } = props;
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <ScreenModal
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={onDismissed}
      waitsForOtherModals={waitsForOtherModals}
    >
      <BlurView intensity={18} tint={colorScheme} style={StyleSheet.absoluteFill} />
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID="sheet-backdrop"
        onPress={onClose}
        style={styles.backdrop}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardContainer}>
        <View style={[styles.panelContainer, { paddingTop: insets.top + spacing.md }]}>
          <SheetPanel {...props} />
        </View>
      </KeyboardAvoidingView>
    </ScreenModal>
  );
}

function SheetPanel({
  isVisible,
  onClose,
  title,
  subtitle,
  isFullHeight = false,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFooterScrolling = useIsLargeText() && !isFullHeight;
  const hiddenOffset = useWindowDimensions().height / 2;
  const offset = useSharedValue(hiddenOffset);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: Math.max(offset.get(), 0) }] }));

  useEffect(() => {
    offset.set(withSpring(isVisible ? 0 : hiddenOffset, motion.sheetSpring));
  }, [isVisible, hiddenOffset, offset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(event.translationY))
    .onEnd((event) => {
      // The panel springs back unless the owner responds to `onClose` by hiding the sheet.
      offset.set(withSpring(0, motion.sheetSpring));
      if (event.translationY > CLOSE_DRAG_DISTANCE || event.velocityY > CLOSE_DRAG_VELOCITY)
        scheduleOnRN(onClose);
    });

  return (
    <Animated.View
      onAccessibilityEscape={onClose}
      style={[
        styles.panel,
        isFullHeight && styles.fill,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
        offsetStyle,
      ]}
    >
      <Grain />
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.handle} />
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <Text role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="subtitle" tone="secondary" maxFontSizeMultiplier={1.5}>
                  {subtitle}
                </Text>
              ) : null}
            </View>
            <IconButton icon="x" label={t('close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {isFullHeight ? (
        <View style={[styles.fill, styles.content]}>{children}</View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
          {isFooterScrolling && footer}
        </ScrollView>
      )}
      {footer && !isFooterScrolling ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  keyboardContainer: { flex: 1, pointerEvents: 'box-none' },
  panelContainer: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.borderStrong,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.screen,
  },
  footer: { gap: spacing.md, paddingVertical: spacing.sm, paddingHorizontal: spacing.screen },
}));
