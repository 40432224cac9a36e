import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FittedArea } from '@/components/layout/FittedArea';
import { Grain } from '@/components/ui/Materials';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { Text } from '@/components/ui/Text';
import { colorsByScheme } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { ThemeProvider } from '@/hooks/useTheme';
import type { MemoryDetails, Photo } from '@/types/journal';

import { MemoryPhoto } from '../MemoryPhoto';
import { YearsAgoBadge } from '../YearsAgoBadge';
import { MemoryLetter } from './MemoryLetter';

export const POSTCARD_ASPECT_RATIO = 4 / 5;

const colors = colorsByScheme.light;
const BORDER_WIDTH = 7;
const STRIPE_WIDTH = 16;
const PADDING = 14;
const FOOTER_HEIGHT = 36;
const MIN_PRINT_HEIGHT = 100;
const PRINT_BORDER_WIDTH = 7;

interface PostcardProps {
  memory: MemoryDetails;
  /** Null sets the memory as a letter. */
  photo: Photo | null;
  width: number;
  ref: Ref<View>;
}

/** The image that is shared. It is light in both colour schemes, and opaque to its corners. */
export function Postcard({ memory, photo, width, ref }: PostcardProps): ReactNode {
  const { formatStamp } = useDateFormatter();
  const height = Math.round(width / POSTCARD_ASPECT_RATIO);
  const inset = 2 * (BORDER_WIDTH + PADDING);
  const contentHeight = height - inset - FOOTER_HEIGHT;

  return (
    <ThemeProvider colorScheme="light">
      <View ref={ref} collapsable={false} testID="postcard" style={[styles.postcard, { width, height }]}>
        <AirmailStripes width={width} height={height} />
        <View style={styles.paper}>
          <Grain />
          {photo === null ? (
            <MemoryLetter
              memory={{ ...memory, excerpt: memory.note }}
              width={width - inset}
              height={contentHeight}
              allowFontScaling={false}
            />
          ) : (
            <>
              <FittedArea minHeight={MIN_PRINT_HEIGHT}>
                {(area) => (
                  <PhotoFrame
                    aspectRatio={
                      (area.width - 2 * PRINT_BORDER_WIDTH) / (area.height - 2 * PRINT_BORDER_WIDTH)
                    }
                    borderWidth={PRINT_BORDER_WIDTH}
                    tilt={-1.5}
                    hasTape
                    style={styles.print}
                  >
                    <MemoryPhoto photo={photo} />
                  </PhotoFrame>
                )}
              </FittedArea>
              {memory.title !== '' && (
                <Text variant="heading" numberOfLines={2} allowFontScaling={false} style={styles.title}>
                  {memory.title}
                </Text>
              )}
            </>
          )}
          <View style={styles.footer}>
            <Text variant="badge" tone="secondary" allowFontScaling={false}>
              {formatStamp(memory.date)}
            </Text>
            <YearsAgoBadge date={memory.date} allowFontScaling={false} />
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}

function AirmailStripes({ width, height }: { width: number; height: number }): ReactNode {
  const period = 4 * STRIPE_WIDTH;
  const buildStripePath = (offset: number): string =>
    Array.from(
      { length: Math.ceil((width + height) / period) },
      (_, index) => `M${offset + index * period} 0h${STRIPE_WIDTH}l${-height} ${height}h${-STRIPE_WIDTH}z`,
    ).join('');
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path d={buildStripePath(0)} fill={colors.lacquer} />
      <Path d={buildStripePath(period / 2)} fill={colors.enamel} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  postcard: { padding: BORDER_WIDTH, overflow: 'hidden', backgroundColor: colors.surface },
  paper: { flex: 1, padding: PADDING, backgroundColor: colors.surface },
  print: { width: '100%' },
  title: { marginTop: spacing.lg },
  footer: {
    minHeight: FOOTER_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
});
