import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Grain } from '@/components/ui/Materials';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { Text } from '@/components/ui/Text';
import { colorsByScheme } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { ThemeProvider } from '@/hooks/useTheme';
import type { MemoryDetails } from '@/types/journal';

import { MemoryPhoto } from '../MemoryPhoto';
import { YearsAgoBadge } from '../YearsAgoBadge';
import { MemoryLetter } from './MemoryLetter';

export const POSTCARD_ASPECT_RATIO = 4 / 5;

const colors = colorsByScheme.light;
const BORDER_WIDTH = 7;
const STRIPE_WIDTH = 16;
const PADDING = 14;
const FOOTER_HEIGHT = 36;
const TITLE_HEIGHT = 58;
const PRINT_BORDER_WIDTH = 7;

interface PostcardProps {
  memory: MemoryDetails;
  /** Null sets the memory as a letter. */
  photoId: string | null;
  width: number;
  ref: Ref<View>;
}

/** The image that is shared. It is light in both colour schemes, and opaque to its corners. */
export function Postcard({ memory, photoId, width, ref }: PostcardProps): ReactNode {
  const { formatStamp } = useDateFormatter();
  const height = Math.round(width / POSTCARD_ASPECT_RATIO);
  const inset = 2 * (BORDER_WIDTH + PADDING);
  const contentHeight = height - inset - FOOTER_HEIGHT;
  const hasTitle = memory.title !== '';
  const pictureWidth = width - inset - 2 * PRINT_BORDER_WIDTH;
  const pictureHeight = contentHeight - 2 * PRINT_BORDER_WIDTH - (hasTitle ? TITLE_HEIGHT : 0);

  return (
    <ThemeProvider colorScheme="light">
      <View ref={ref} collapsable={false} testID="postcard" style={[styles.postcard, { width, height }]}>
        <AirmailStripes width={width} height={height} />
        <View style={styles.paper}>
          <Grain />
          {photoId === null ? (
            <MemoryLetter
              memory={{ ...memory, excerpt: memory.note }}
              height={contentHeight}
              allowFontScaling={false}
            />
          ) : (
            <>
              <PhotoFrame
                aspectRatio={pictureWidth / pictureHeight}
                borderWidth={PRINT_BORDER_WIDTH}
                tilt={-1.5}
                hasTape
              >
                <MemoryPhoto photoId={photoId} />
              </PhotoFrame>
              <View style={styles.title}>
                {hasTitle && (
                  <Text variant="cardTitle" numberOfLines={2} allowFontScaling={false}>
                    {memory.title}
                  </Text>
                )}
              </View>
            </>
          )}
          <View style={styles.footer}>
            <Text variant="badge" tone="secondary" allowFontScaling={false}>
              {formatStamp(memory.date)}
            </Text>
            <YearsAgoBadge date={memory.date} style={styles.badge} />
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
  title: { flex: 1, justifyContent: 'flex-end' },
  footer: {
    minHeight: FOOTER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingTop: spacing.sm,
  },
  badge: { justifyContent: 'flex-end' },
});
