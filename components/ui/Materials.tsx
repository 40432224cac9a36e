import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import grainTexture from '@/assets/textures/grain.png';
import { gradients } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

/* Each component fills its parent. Render it as the parent's first child. */

const TEXTURE_SIZE = { width: 600, height: 1000 };

interface FillProps {
  borderRadius?: number;
}

/** Crops one shared bitmap. With `repeat`, Android would allocate a bitmap of the parent's size on every resize. */
export function Grain({ borderRadius }: FillProps): ReactNode {
  return (
    <View aria-hidden style={[styles.fill, { borderRadius }]}>
      <Image source={grainTexture} resizeMode="cover" fadeDuration={0} style={styles.texture} />
    </View>
  );
}

export function PaperBackground(): ReactNode {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.background, colors.backgroundShade]}
      locations={[0.3, 1]}
      style={styles.fill}
    >
      <Grain />
    </LinearGradient>
  );
}

export function EnamelBackground({ borderRadius }: FillProps): ReactNode {
  return (
    <LinearGradient colors={gradients.surfaceInverse} style={[styles.fill, { borderRadius }]}>
      <Grain />
    </LinearGradient>
  );
}

interface GlossyFillProps extends FillProps {
  gradient: 'primaryButton' | 'addButton' | 'destructiveButton' | 'tabBar' | 'knob';
}

/** A bevelled gradient: the face of a brass, lacquer or enamel control. */
export function GlossyFill({ gradient, borderRadius }: GlossyFillProps): ReactNode {
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0.48, y: 0 }}
      end={{ x: 0.52, y: 1 }}
      style={[styles.fill, { borderRadius }]}
    >
      <View style={[styles.fill, styles.bevel, { borderRadius }]} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  texture: { ...TEXTURE_SIZE, minWidth: '100%', minHeight: '100%' },
  bevel: { boxShadow: 'inset 0 1px 0 rgba(255, 255, 255, 0.35), inset 0 -2px 2px rgba(50, 25, 0, 0.25)' },
});
