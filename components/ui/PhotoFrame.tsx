import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

interface PhotoFrameProps {
  /** Width divided by height of the picture area. */
  aspectRatio?: number;
  /** Rotation in degrees. */
  tilt?: number;
  borderWidth?: number;
  hasTape?: boolean;
  /** Content of the wide bottom margin. Use the `onPrint` tone. */
  caption?: ReactNode;
  /** Sets the frame's width. */
  style?: StyleProp<ViewStyle>;
  /** The picture, which should fill its parent. */
  children: ReactNode;
}

/** An instant print. */
export function PhotoFrame({
  aspectRatio = 1,
  tilt = 0,
  borderWidth = 5,
  hasTape = false,
  caption,
  style,
  children,
}: PhotoFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { padding: borderWidth, transform: [{ rotate: `${tilt}deg` }] }, style]}>
      <View style={[styles.picture, { aspectRatio }]}>{children}</View>
      {caption ? <View style={styles.caption}>{caption}</View> : null}
      {hasTape && <View style={styles.tape} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  frame: { borderRadius: 2, backgroundColor: colors.print, boxShadow: shadows.print },
  picture: { width: '100%', overflow: 'hidden', backgroundColor: colors.surfaceInset },
  caption: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 10,
  },
  tape: {
    position: 'absolute',
    top: -11,
    alignSelf: 'center',
    width: 84,
    maxWidth: '50%',
    height: 22,
    backgroundColor: colors.tape,
    boxShadow: '0 1px 2px rgba(60, 38, 12, 0.18)',
    transform: [{ rotate: '-3deg' }],
    pointerEvents: 'none',
  },
}));
