import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from 'react-native-toast-message';

import { radii, sizes, spacing } from '@/constants/theme';
import { useFloatingOffset } from '@/hooks/useBottomClearance';
import { useIsContentHidden } from '@/hooks/useIsContentHidden';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { createThemedStyles } from '@/hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { GlossyFill } from './Materials';
import { Text } from './Text';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** A longer message takes the whole width, above its action. */
const MAX_INLINE_MESSAGE_LENGTH = 48;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

type ToastTone = 'info' | 'success' | 'error';

interface ToastOptions {
  message: string;
  tone?: ToastTone;
  action?: { label: string; onPress: () => void };
}

const iconByTone: Record<ToastTone, IconName> = {
  info: 'info',
  success: 'check-circle',
  error: 'alert-circle',
};

export function showToast(options: ToastOptions): void {
  const isLong = options.action !== undefined || options.tone === 'error';
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: isLong ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({ message, tone = 'info', action }: ToastOptions): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isStacked = action !== undefined && (isLargeText || message.length > MAX_INLINE_MESSAGE_LENGTH);
  return (
    <View style={styles.toast}>
      <GlossyFill gradient={tone === 'error' ? 'destructiveButton' : 'tabBar'} borderRadius={radii.pill} />
      {!isLargeText && <Icon name={iconByTone[tone]} tone={tone === 'error' ? 'inverse' : 'highlight'} />}
      <Text variant="label" tone="inverse" style={[styles.message, isStacked && styles.stackedMessage]}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          tone={tone === 'error' ? 'inverse' : 'highlight'}
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        />
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  // A hidden toast renders nothing, so screen readers cannot reach its action.
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastMessage {...props} />,
};

/** Mount once, after the navigator. */
export function ToastHost(): ReactNode {
  const bottomOffset = useFloatingOffset() + sizes.tabBar + spacing.md;
  const isContentHidden = useIsContentHidden();
  const isMotionReduced = useIsMotionReduced();
  const styles = useStyles();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  if (isContentHidden) return null;

  return (
    <View style={[styles.host, { bottom: Math.max(keyboardHeight + spacing.md - bottomOffset, 0) }]}>
      <Toast
        config={toastConfig}
        type="message"
        position="bottom"
        bottomOffset={bottomOffset}
        avoidKeyboard={false}
        animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      />
    </View>
  );
}

/**
 * Mount inside a native modal, which covers `ToastHost`. The library routes a toast to the host mounted last. A toast
 * that is still visible on unmount moves to the host below, so that a sheet can offer Undo as it closes.
 */
export function ModalToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const visibleToast = useRef<ToastShowParams | null>(null);

  useEffect(
    () => () => {
      if (visibleToast.current) Toast.show(visibleToast.current);
    },
    [],
  );

  // At the top it stays clear of a sheet's footer and of the keyboard.
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="top"
      topOffset={insets.top + spacing.sm}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      onShow={(params) => (visibleToast.current = params)}
      onHide={() => (visibleToast.current = null)}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.iconGap,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
    backgroundColor: colors.enamel,
    // The ring separates the toast from an enamel screen.
    boxShadow: `0 0 0 1px ${colors.enamelBorder}, ${shadows.floating}`,
  },
  message: { flexGrow: 1, flexBasis: '45%', paddingVertical: spacing.md },
  stackedMessage: { flexBasis: '85%', marginBottom: -spacing.md },
  action: { marginRight: -spacing.xs },
}));
