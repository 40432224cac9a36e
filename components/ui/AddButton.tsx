import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { sizes } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { GlossyFill } from './Materials';
import { TactilePressable } from './TactilePressable';

interface AddButtonProps {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function AddButton({ label, onPress, style }: AddButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <TactilePressable aria-label={label} onPress={onPress} style={[styles.button, style]}>
      <GlossyFill gradient="addButton" borderRadius={sizes.addButton / 2} />
      <Icon name="plus" size={28} tone="inverse" />
    </TactilePressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: sizes.addButton / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.lacquer,
    boxShadow: shadows.floating,
  },
}));
