import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

interface TactilePressableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** `sink` suits raised controls; `dim` suits rows and text. */
  feedback?: 'sink' | 'dim';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: shows the press and plays the tap haptic. The default role is `button`. */
export function TactilePressable({
  feedback = 'sink',
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TactilePressableProps): ReactNode {
  const haptics = useHaptics();
  const isMotionReduced = useIsMotionReduced();
  const pressedStyle = feedback === 'sink' && !isMotionReduced ? styles.sunk : styles.dimmed;

  function handlePress(event: GestureResponderEvent): void {
    haptics.play('tap');
    onPress?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  sunk: { opacity: 0.92, transform: [{ translateY: 1 }, { scale: 0.975 }] },
  dimmed: { opacity: 0.6 },
});
