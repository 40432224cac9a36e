import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { Text } from '@/components/ui/Text';
import { Vinyl } from '@/components/ui/Vinyl';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

const HILLS = [
  { color: '#B4C49A', path: 'M0 48Q14 44 28 47T56 44T100 49V100H0z' },
  { color: '#C9B75A', path: 'M0 60Q18 61 32 57T62 57T100 61V100H0z' },
  { color: '#DDA43F', path: 'M0 73Q16 75 34 71T68 69T100 72V100H0z' },
  { color: '#97772A', path: 'M0 83Q20 80 38 82T70 82T100 85V100H0z' },
];

/** A record that slides out of its sleeve. */
export function PlaylistCover({ title, isPlaying }: { title: string; isPlaying: boolean }): ReactNode {
  const sleeveSize = useIsShortWindow() ? 150 : 200;
  return (
    <View aria-hidden style={[styles.cover, { width: sleeveSize * 1.55 }]}>
      <Vinyl size={sleeveSize * 0.94} isSpinning={isPlaying} style={styles.record} />
      <PhotoFrame tilt={-2} borderWidth={7} style={{ width: sleeveSize }}>
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="playlistSky" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor="#8DB9D3" />
              <Stop offset={0.5} stopColor="#F1ECD0" />
            </LinearGradient>
            <RadialGradient id="playlistGlow">
              <Stop offset={0.2} stopColor="#FFF3C4" stopOpacity={0.9} />
              <Stop offset={1} stopColor="#FFF3C4" stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill="url(#playlistSky)" />
          <Circle cx={78} cy={30} r={24} fill="url(#playlistGlow)" />
          <Circle cx={78} cy={30} r={6.5} fill="#FFF9E0" />
          {HILLS.map(({ color, path }) => (
            <Path key={color} d={path} fill={color} />
          ))}
        </Svg>
        <Text
          variant="heading"
          tone="onBrass"
          allowFontScaling={false}
          style={[styles.title, { fontSize: sleeveSize / 10, lineHeight: sleeveSize / 8 }]}
        >
          {title}
        </Text>
      </PhotoFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignSelf: 'center', justifyContent: 'center', marginVertical: 4 },
  record: { position: 'absolute', right: 0 },
  title: { position: 'absolute', top: '6%', left: '7%', width: '60%' },
});
