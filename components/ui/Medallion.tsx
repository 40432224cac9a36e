import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { GlossyFill } from './Materials';

interface MedallionProps {
  icon: IconName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A brass disc with an icon. */
export function Medallion({ icon, size = 44, style }: MedallionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.disc, { width: size, height: size, borderRadius: size / 2 }, style]}>
      <GlossyFill gradient="primaryButton" borderRadius={size / 2} />
      <Icon name={icon} size={Math.round(size * 0.46)} tone="onBrass" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brass,
    boxShadow: shadows.print,
  },
}));
