import { useWindowDimensions } from 'react-native';

import type { TextVariant } from '@/constants/typography';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

const MAX_FONT_SCALE = 2;
const REGULAR_METRICS = { height: 124, padding: 14, bodyLineCount: 2, titleVariant: 'cardTitle' } as const;
const COMPACT_METRICS = { height: 96, padding: 10, bodyLineCount: 1, titleVariant: 'rowTitle' } as const;

interface CardMetrics {
  /** The same for every content, so that the dial keeps its size while it turns. */
  height: number;
  padding: number;
  printSize: number;
  titleVariant: TextVariant;
  /** The number of text lines that fit under the stamp and one line of title. */
  bodyLineCount: number;
}

export function useCardMetrics(): CardMetrics {
  const { fontScale } = useWindowDimensions();
  const metrics = useIsShortWindow() ? COMPACT_METRICS : REGULAR_METRICS;
  const contentHeight = metrics.height - 2 * metrics.padding;
  const textScale = Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return {
    ...metrics,
    height: contentHeight * textScale + 2 * metrics.padding,
    printSize: contentHeight - 4,
  };
}
