import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { EnamelBackground, Grain } from './Materials';
import { TactilePressable } from './TactilePressable';

interface CardProps extends ViewProps {
  variant?: 'paper' | 'inset' | 'dashed' | 'enamel';
  borderRadius?: number;
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({
  variant = 'paper',
  borderRadius = radii.card,
  onPress,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], { borderRadius }, style];
  const content = (
    <>
      {variant === 'paper' && <Grain borderRadius={borderRadius} />}
      {variant === 'enamel' && <EnamelBackground borderRadius={borderRadius} />}
      {children}
    </>
  );
  return onPress ? (
    <TactilePressable {...viewProps} onPress={onPress} style={cardStyle}>
      {content}
    </TactilePressable>
  ) : (
    <View {...viewProps} style={cardStyle}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  card: { padding: spacing.card },
  paper: { backgroundColor: colors.surface, boxShadow: shadows.card },
  inset: { backgroundColor: colors.surfaceInset, boxShadow: shadows.inset },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.borderStrong },
  enamel: { backgroundColor: colors.enamel, boxShadow: shadows.raised },
}));
