import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { motion, radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Card } from './Card';
import { PhotoFrame } from './PhotoFrame';

/** Most reads end sooner, so they show no skeleton. */
const FADE_IN_DELAY_MS = 150;
const TITLE_WIDTHS = ['62%', '48%', '70%', '54%'] as const;

const componentByLayout = {
  rows: RowsSkeleton,
  day: DaySkeleton,
  memory: MemorySkeleton,
  page: PageSkeleton,
};

/** The outline of a screen's content while it loads. */
export function Skeleton({ layout }: { layout: keyof typeof componentByLayout }): ReactNode {
  const { t } = useTranslation('ui');
  const Layout = componentByLayout[layout];
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(FADE_IN_DELAY_MS, withTiming(1, { duration: motion.fadeDurationMs })));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <Animated.View style={opacityStyle}>
        <Layout />
      </Animated.View>
    </View>
  );
}

function Bar({ width, height = 10 }: { width: DimensionValue; height?: number }): ReactNode {
  return <View style={[useStyles().bar, { width, height }]} />;
}

function Paragraph({
  titleWidth,
  titleHeight,
}: {
  titleWidth: DimensionValue;
  titleHeight: number;
}): ReactNode {
  return (
    <View style={useStyles().lines}>
      <Bar width={titleWidth} height={titleHeight} />
      <Bar width="96%" />
      <Bar width="74%" />
    </View>
  );
}

function RowsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Card borderRadius={radii.group} style={styles.stack}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <Bar width={44} height={44} />
          <View style={[styles.lines, styles.fill]}>
            <Bar width={width} height={13} />
            <Bar width="32%" />
          </View>
        </View>
      ))}
    </Card>
  );
}

function DaySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {TITLE_WIDTHS.slice(0, 3).map((width) => (
        <View key={width} style={styles.lines}>
          <View style={styles.row}>
            <Bar width={56} height={20} />
            <Bar width={104} height={20} />
          </View>
          <Card>
            <Paragraph titleWidth={width} titleHeight={15} />
          </Card>
        </View>
      ))}
    </View>
  );
}

function MemorySkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <PhotoFrame aspectRatio={4 / 3} tilt={-1.5} borderWidth={10} hasTape>
        {null}
      </PhotoFrame>
      <Bar width={104} height={20} />
      <Paragraph titleWidth="70%" titleHeight={24} />
    </View>
  );
}

function PageSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.stack, styles.page]}>
      <Bar width={150} height={44} />
      <Paragraph titleWidth="62%" titleHeight={24} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: { borderRadius: radii.pill, backgroundColor: colors.borderStrong, opacity: 0.35 },
  stack: { gap: spacing.screen },
  lines: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.iconGap },
  fill: { flex: 1 },
  page: { paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
}));
