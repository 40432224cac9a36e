import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { palette } from './parts';
import {
  ArchiveScene,
  ErrorScene,
  MapScene,
  MemoriesScene,
  MutedScene,
  PlaylistScene,
  SearchScene,
  ShuffleScene,
  TrashScene,
} from './scenes';

const sceneByName = {
  memories: MemoriesScene,
  shuffle: ShuffleScene,
  map: MapScene,
  playlist: PlaylistScene,
  search: SearchScene,
  trash: TrashScene,
  muted: MutedScene,
  error: ErrorScene,
  archive: ArchiveScene,
};

export type IllustrationName = keyof typeof sceneByName;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

export function Illustration({ name, width = 210 }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const Scene = sceneByName[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={66} fill={colors.border} fillOpacity={0.6} />
        <Circle
          cx={100}
          cy={80}
          r={73}
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={4}
          strokeDasharray="0.8 6.845"
        />
        <Ellipse cx={100} cy={136} rx={58} ry={5} fill={palette.vinyl} fillOpacity={0.14} />
        <G fill="none" stroke={palette.ink} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
