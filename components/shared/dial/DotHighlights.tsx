import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { DIAL_RADIUS, getDayIndexAt, getRotationDegrees } from '@/utils/dial/geometry';
import { includesRing, type RingLayout } from '@/utils/dial/marks';

import { DIAL_PALETTE } from './dialPalette';

const MAX_DIAMETER = 5.2;

interface DotHighlightProps {
  ringMask: SharedValue<number>;
  ringIndex: number;
  centreX: number;
  centreY: number;
  diameter: number;
}

function DotHighlight({ ringMask, ringIndex, centreX, centreY, diameter }: DotHighlightProps) {
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: includesRing(ringMask.get(), ringIndex) ? 1 : 0,
  }));
  const frameStyle = {
    left: centreX - diameter / 2,
    top: centreY - diameter / 2,
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    boxShadow: `0 0 ${diameter * 1.2}px ${diameter * 0.45}px ${DIAL_PALETTE.dotGlow}B3`,
  };
  return <Animated.View style={[styles.dot, frameStyle, visibilityStyle]} />;
}

interface DotHighlightsProps {
  position: SharedValue<number>;
  ringMasks: readonly number[];
  layout: RingLayout;
  scale: number;
}

/** Brightens the dots of the day under the pointer, with one view per ring that the UI thread shows or hides. */
export const DotHighlights = memo(function DotHighlights({
  position,
  ringMasks,
  layout,
  scale,
}: DotHighlightsProps) {
  const ringMask = useDerivedValue(() => ringMasks[getDayIndexAt(position.get())] ?? 0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${getRotationDegrees(position.get() - Math.round(position.get()))}deg` }],
  }));
  const diameter = Math.min(layout.dotDiameter * 2.2, MAX_DIAMETER) * scale;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
      {layout.radii.map((radius, ringIndex) => (
        <DotHighlight
          key={ringIndex}
          ringMask={ringMask}
          ringIndex={ringIndex}
          centreX={DIAL_RADIUS * scale}
          centreY={(DIAL_RADIUS - radius) * scale}
          diameter={diameter}
        />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  dot: { position: 'absolute', backgroundColor: DIAL_PALETTE.dotHighlight },
});
