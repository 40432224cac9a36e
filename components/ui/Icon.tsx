import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type Tone, useToneColor } from './tones';

/** Glyphs that Feather lacks, drawn on its 24-unit grid. A name ending in `-filled` is solid. */
const customPaths = {
  'heart-filled': 'M12 20.5 4.2 12.7a5.1 5.1 0 0 1 7.2-7.2l.6.6.6-.6a5.1 5.1 0 0 1 7.2 7.2z',
  'play-filled': 'M8 5l11 7-11 7z',
  'pause-filled': 'M7 5h2.5v14H7zM14.5 5H17v14h-2.5z',
  dial: 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20zM12 9.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5zM12 2v7.5M12 19v3M2 12h3M19 12h3M5 5l2 2M19 5l-2 2M5 19l2-2M19 19l-2-2',
  sparkles: 'M11 4l2.2 6.3 6.3 2.2-6.3 2.2L11 21l-2.2-6.3-6.3-2.2 6.3-2.2zM19.5 2.5v4M17.5 4.5h4',
  infinity: 'M12 12c-2-2.7-3.7-4-6-4a4 4 0 0 0 0 8c2.3 0 4-1.3 6-4s3.7-4 6-4a4 4 0 0 1 0 8c-2.3 0-4-1.3-6-4z',
  'calendar-plus':
    'M21 12V6a2 2 0 0 0-2-2H5a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h7M8 2v4M16 2v4M3 10h18M19 16v6M16 19h6',
  'image-plus':
    'M21 12v7a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2h7M19 2v6M16 5h6M6 21l10-9 5 4M9 7.5a1.5 1.5 0 1 0 0 3 1.5 1.5 0 0 0 0-3z',
  'list-music': 'M3 6h13M3 12h9M3 18h8M21 6v10.5a2.5 2.5 0 1 1-2.5-2.5H21',
};

type CustomIconName = keyof typeof customPaths;

export type IconName = keyof typeof Feather.glyphMap | CustomIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

function isCustomIconName(name: IconName): name is CustomIconName {
  return name in customPaths;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps): ReactNode {
  const toneColor = useToneColor(tone);
  const glyphColor = color ?? toneColor;
  return (
    <View aria-hidden>
      {isCustomIconName(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={customPaths[name]}
            fill={name.endsWith('-filled') ? glyphColor : 'none'}
            stroke={glyphColor}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={glyphColor} />
      )}
    </View>
  );
}
