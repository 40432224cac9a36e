import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';

import { motion } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

const MAX_EDGE_COUNT = 2;
const EDGE_OFFSET = 6;
const EDGE_INSET = 9;
const STALE_OPACITY = 0.45;

interface CardStackProps {
  /** The number of cards in the stack, the top one included. */
  cardCount: number;
  /** Dims the stack if it stays true for longer than a query takes. */
  isStale: boolean;
  children: ReactNode;
}

/** Draws the edges of further cards under `children`. */
export function CardStack({ cardCount, isStale, children }: CardStackProps): ReactNode {
  const styles = useStyles();
  const edgeCount = Math.min(cardCount - 1, MAX_EDGE_COUNT);
  const fadeStyle = useAnimatedStyle(() => {
    const fade = withTiming(isStale ? STALE_OPACITY : 1, { duration: motion.fadeDurationMs });
    return { opacity: isStale ? withDelay(motion.pageDurationMs, fade) : fade };
  });
  return (
    <Animated.View testID="preview-card" needsOffscreenAlphaCompositing style={[styles.stack, fadeStyle]}>
      {Array.from({ length: edgeCount }, (_, index) => edgeCount - index).map((depth) => (
        <View
          key={depth}
          style={[
            styles.edge,
            {
              left: depth * EDGE_INSET,
              right: depth * EDGE_INSET,
              bottom: (MAX_EDGE_COUNT - depth) * EDGE_OFFSET,
            },
          ]}
        />
      ))}
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  stack: { paddingBottom: MAX_EDGE_COUNT * EDGE_OFFSET },
  edge: {
    position: 'absolute',
    height: 40,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
