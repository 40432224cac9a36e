import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Card } from '@/components/ui/Card';
import { EnamelBackground } from '@/components/ui/Materials';
import { materialColors } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { getPolarPoint } from '@/utils/dial/geometry';

const RING_RADII = [96, 82, 70, 58, 46, 24];
const TICK_COUNT = 72;
const TICKS_PER_MONTH = TICK_COUNT / 12;
const PANEL_RADIUS = 9;

const TICK_PATH = Array.from({ length: TICK_COUNT }, (_, index) => {
  const angle = (index * 360) / TICK_COUNT;
  const start = getPolarPoint(index % TICKS_PER_MONTH === 0 ? 24 : 88, angle);
  const end = getPolarPoint(96, angle);
  return `M${start.x} ${start.y}L${end.x} ${end.y}`;
}).join('');

/** A face-down card that fills its parent: the dial, engraved in brass on enamel. */
export function CardBack(): ReactNode {
  const { brass, highlight } = materialColors;
  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.panel}>
        <EnamelBackground borderRadius={PANEL_RADIUS} />
        <View style={styles.border}>
          <Svg width="76%" height="76%" viewBox="-100 -100 200 200">
            {RING_RADII.map((radius) => (
              <Circle key={radius} r={radius} fill="none" stroke={brass} strokeWidth={0.8} />
            ))}
            <Path d={TICK_PATH} stroke={brass} strokeWidth={0.8} />
            <Path d="M0-15 4-4 15 0 4 4 0 15-4 4-15 0-4-4z" fill={highlight} />
          </Svg>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', inset: 0, padding: 10 },
  panel: { flex: 1, padding: spacing.sm },
  border: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 4,
    borderColor: materialColors.brassDark,
  },
});
