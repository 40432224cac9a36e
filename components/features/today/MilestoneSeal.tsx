import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { gradients, materialColors } from '@/constants/colors';
import { formatPolarPoint } from '@/utils/dial/scalePaths';

const SIZE = 84;
const RADIUS = SIZE / 2;
const TOOTH_COUNT = 32;
const OUTLINE = `M${Array.from({ length: TOOTH_COUNT * 2 }, (_, index) =>
  formatPolarPoint(index % 2 === 0 ? RADIUS - 1 : RADIUS - 4.5, (index * 180) / TOOTH_COUNT),
).join('L')}Z`;

/** A brass seal that marks a milestone anniversary. */
export function MilestoneSeal({ yearsAgo }: { yearsAgo: number }): ReactNode {
  const { t } = useTranslation('wheel');
  const gradientId = useId();
  return (
    <View accessible role="img" aria-label={t('sequence.milestone', { count: yearsAgo })} style={styles.seal}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`}
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0.2" y1="0" x2="0.8" y2="1">
            {gradients.primaryButton.map((color, index) => (
              <Stop key={color} offset={index / 2} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path d={OUTLINE} fill={`url(#${gradientId})`} stroke={materialColors.brassDark} strokeWidth={0.6} />
        <Circle r={RADIUS - 9} fill="none" stroke={materialColors.brassDark} strokeWidth={0.9} />
      </Svg>
      <Text variant="title" tone="onBrass" allowFontScaling={false} style={styles.number}>
        {yearsAgo}
      </Text>
      <Text variant="sectionLabel" tone="onBrass" allowFontScaling={false} style={styles.unit}>
        {t('sequence.yearUnit', { count: yearsAgo })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  seal: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '9deg' }],
  },
  number: { fontSize: 30, lineHeight: 33 },
  unit: { fontSize: 10, lineHeight: 12, letterSpacing: 1, marginBottom: 3 },
});
