import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { sizes } from '@/constants/theme';

interface FavouriteButtonProps {
  /** The accessible name. It does not change with `isFavourite`. */
  label: string;
  isFavourite: boolean;
  onChange: (isFavourite: boolean) => void;
}

export function FavouriteButton({ label, isFavourite, onChange }: FavouriteButtonProps): ReactNode {
  return (
    <TactilePressable
      role="switch"
      aria-label={label}
      aria-checked={isFavourite}
      feedback="dim"
      onPress={() => onChange(!isFavourite)}
      style={styles.button}
    >
      <Icon name={isFavourite ? 'heart-filled' : 'heart'} tone={isFavourite ? 'accent' : 'secondary'} />
    </TactilePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
