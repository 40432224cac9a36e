import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { Text } from '@/components/ui/Text';
import { Vinyl } from '@/components/ui/Vinyl';
import { useToday } from '@/hooks/useToday';
import { getYear } from '@/utils/dates';

/** `left` and `top` are fractions of the artwork's size. The shapes are in a 100-unit square. */
const PRINTS = [
  {
    yearsAgo: 10,
    left: 0.02,
    top: 0.03,
    tilt: -9,
    sky: ['#6FA3C7', '#E3EEF0'],
    sun: { cx: 76, cy: 24, r: 8 },
    layers: [
      { path: 'M0 66 24 32l15 19 15-12 28 30 18-11v42H0z', fill: '#7C90A8' },
      { path: 'M24 32l9 11-6-1-4 5-3-5-4 1z', fill: '#FFFDF6' },
      { path: 'M0 78q26-14 52-3t48-3v28H0z', fill: '#4F7D55' },
    ],
  },
  {
    yearsAgo: 5,
    left: 0.52,
    top: 0.06,
    tilt: 8,
    sky: ['#2E2A5C', '#C8688A'],
    sun: { cx: 68, cy: 30, r: 7 },
    layers: [
      { path: 'M0 62q20-18 40-6t60-6v50H0z', fill: '#5E3768' },
      { path: 'M0 80q30-20 58-6t42-2v28H0z', fill: '#2B1C40' },
    ],
  },
  {
    yearsAgo: 1,
    left: 0.24,
    top: 0.43,
    tilt: -2,
    sky: ['#E58A5A', '#FBE3A8'],
    sun: { cx: 58, cy: 52, r: 13 },
    layers: [
      { path: 'M0 62V52q14-9 26-2t18 12z', fill: '#7A5F7C' },
      { path: 'M0 61h100v39H0z', fill: '#35667C' },
      { path: 'M45 65h26v2H45zM49 71h18v2H49zM52 77h12v2H52zM55 83h6v2h-6z', fill: '#FBE3A8' },
    ],
  },
];

const PRINT_WIDTH_RATIO = 0.46;
const VINYL_SIZE_RATIO = 0.34;

/** Three instant prints from different years, over a record. */
export function PrintsArtwork({ size }: { size: number }): ReactNode {
  const year = getYear(useToday());
  return (
    <View style={{ width: size, height: size }}>
      <Vinyl size={size * VINYL_SIZE_RATIO} style={styles.vinyl} />
      {PRINTS.map(({ yearsAgo, left, top, tilt, sky, sun, layers }, index) => (
        <PhotoFrame
          key={yearsAgo}
          tilt={tilt}
          borderWidth={size / 44}
          hasTape={index === PRINTS.length - 1}
          caption={
            <Text
              variant="badge"
              tone="onPrint"
              allowFontScaling={false}
              style={[styles.caption, left > 0.5 && styles.trailingCaption]}
            >
              {year - yearsAgo}
            </Text>
          }
          style={[styles.print, { left: left * size, top: top * size, width: PRINT_WIDTH_RATIO * size }]}
        >
          <Svg width="100%" height="100%" viewBox="0 0 100 100">
            <Defs>
              <LinearGradient id={`sky-${yearsAgo}`} x1="0" y1="0" x2="0" y2="1">
                <Stop offset={0} stopColor={sky[0]} />
                <Stop offset={0.65} stopColor={sky[1]} />
              </LinearGradient>
            </Defs>
            <Rect width={100} height={100} fill={`url(#sky-${yearsAgo})`} />
            <Circle {...sun} r={sun.r * 1.7} fill="#FFF6D8" fillOpacity={0.22} />
            <Circle {...sun} fill="#FFF6D8" />
            {layers.map(({ path, fill }) => (
              <Path key={path} d={path} fill={fill} />
            ))}
          </Svg>
        </PhotoFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  vinyl: { position: 'absolute', right: '6%', bottom: '4%' },
  print: { position: 'absolute' },
  caption: { marginTop: -4, marginBottom: -2 },
  trailingCaption: { marginLeft: 'auto' },
});
