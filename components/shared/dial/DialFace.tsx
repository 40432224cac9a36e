import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/store/hooks';
import { getDayIndex, getMonthDay, getYear } from '@/utils/dates';
import { DIAL_SIZE, getRotationDegrees } from '@/utils/dial/geometry';
import { buildRingMasks, getRingLayout, type DialDateCount } from '@/utils/dial/marks';

import { ArrivingMarks } from './ArrivingMarks';
import { DialBase } from './DialBase';
import { DialHub } from './DialHub';
import { DIAL_PALETTE, DIAL_SHADOW } from './dialPalette';
import { DialPointer } from './DialPointer';
import { DialScale } from './DialScale';
import { DotHighlights } from './DotHighlights';
import { useArrivals } from './useArrivals';

interface DialFaceProps {
  /** The diameter in points. */
  size: number;
  /** The fractional day index under the pointer. */
  position: SharedValue<number>;
  /** Undefined while loading. Dates that a later array adds fade in with a glow. */
  dateCounts: readonly DialDateCount[] | undefined;
  /** The hub's third line. */
  caption?: string;
  /** The opacity of the layer that turns. */
  scaleOpacity?: SharedValue<number>;
}

/** The dial's layers, from the bezel up to the pointer. A change of `position` causes no React render. */
export function DialFace({ size, position, dateCounts, caption, scaleOpacity }: DialFaceProps): ReactNode {
  const today = useToday();
  const year = getYear(today);
  const countryCode = useAppSelector((state) => state.settings.countryCode);
  const { monthNames, shortMonthNames } = useDateFormatter();
  const layout = useMemo(() => getRingLayout(dateCounts ?? [], year), [dateCounts, year]);
  const ringMasks = useMemo(() => buildRingMasks(dateCounts ?? [], layout), [dateCounts, layout]);
  const { settled, arriving, settleArrivals } = useArrivals(dateCounts);
  const scale = size / DIAL_SIZE;
  const rotationStyle = useAnimatedStyle(() => ({
    opacity: scaleOpacity?.get() ?? 1,
    transform: [{ rotate: `${getRotationDegrees(position.get())}deg` }],
  }));

  return (
    <View aria-hidden style={[styles.face, { width: size, height: size, borderRadius: size / 2 }]}>
      <DialBase />
      <Animated.View
        testID="dial-rotor"
        renderToHardwareTextureAndroid
        style={[StyleSheet.absoluteFill, rotationStyle]}
      >
        <DialScale
          dateCounts={settled}
          layout={layout}
          shortMonthNames={shortMonthNames}
          countryCode={countryCode}
          todayIndex={getDayIndex(getMonthDay(today))}
        />
        {arriving.length > 0 && (
          <ArrivingMarks dateCounts={arriving} layout={layout} onSettled={settleArrivals} />
        )}
      </Animated.View>
      <DialPointer scale={scale} />
      <DotHighlights position={position} ringMasks={ringMasks} layout={layout} scale={scale} />
      <DialHub position={position} monthNames={monthNames} scale={scale} caption={caption} />
    </View>
  );
}

const styles = StyleSheet.create({
  face: { backgroundColor: DIAL_PALETTE.brass[1], boxShadow: DIAL_SHADOW, pointerEvents: 'none' },
});
