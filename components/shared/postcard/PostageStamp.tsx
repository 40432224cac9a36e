import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { materialColors } from '@/constants/colors';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTheme } from '@/hooks/useTheme';
import type { LocalDate } from '@/types/dates';
import { getDayIndex, getMonthDay, getYear } from '@/utils/dates';
import { getDayOfMonth, getMonthIndex } from '@/utils/dial/geometry';

const VIEW_WIDTH = 220;
export const STAMP_HEIGHT = 92;
const POSTMARK = { x: 122, y: 52, radius: 34 };

/** A 72 × 88 outline, clockwise from its top left corner, with a perforation every 8 units. */
const PERFORATED_PATH = [
  'M146 2',
  'h2a2 2 0 0 0 4 0h2'.repeat(9),
  'v2a2 2 0 0 0 0 4v2'.repeat(11),
  'h-2a2 2 0 0 0-4 0h-2'.repeat(9),
  'v-2a2 2 0 0 0 0-4v-2'.repeat(11),
].join('');
const CANCELLATION_PATH = [38, 47, 56, 65].map((y) => `M4 ${y}q10-6 20 0t20 0 20 0 20 0`).join('');

/** A stamp, cancelled by a postmark of `date`. Decorative. */
export function PostageStamp({ date, skyColor }: { date: LocalDate; skyColor: string }): ReactNode {
  const { colors } = useTheme();
  const { shortMonthNames } = useDateFormatter();
  const dayIndex = getDayIndex(getMonthDay(date));
  const monthIndex = getMonthIndex(dayIndex);
  const { print, enamel, enamelDark } = materialColors;
  const ink = { fill: 'none', stroke: colors.textSecondary, strokeOpacity: 0.7 };

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={VIEW_WIDTH} height={STAMP_HEIGHT}>
        <Path d={PERFORATED_PATH} fill={print} stroke={colors.borderStrong} strokeWidth={0.8} />
        <Rect x={153} y={9} width={58} height={74} fill={skyColor} />
        <Circle cx={192} cy={31} r={15} fill={print} fillOpacity={0.25} />
        <Circle cx={192} cy={31} r={9} fill={print} />
        <Path d="M153 56l15-15 13 14 10-7 20 13v22h-58z" fill={enamel} fillOpacity={0.55} />
        <Path d="M153 66q14-9 29-1t29-3v21h-58z" fill={enamel} />
        <Path d="M153 77q18-7 34-1t24-2v9h-58z" fill={enamelDark} />
        <Circle cx={POSTMARK.x} cy={POSTMARK.y} r={POSTMARK.radius} strokeWidth={1.5} {...ink} />
        <Circle cx={POSTMARK.x} cy={POSTMARK.y} r={POSTMARK.radius - 4} strokeWidth={0.6} {...ink} />
        <Path d={CANCELLATION_PATH} strokeWidth={1.2} strokeLinecap="round" {...ink} />
      </Svg>
      <View style={styles.postmark}>
        {[shortMonthNames[monthIndex], getDayOfMonth(dayIndex), getYear(date)].map((line, index) => (
          <Text key={index} variant="badge" tone="secondary" allowFontScaling={false}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-end', width: VIEW_WIDTH, height: STAMP_HEIGHT },
  postmark: {
    position: 'absolute',
    left: POSTMARK.x - POSTMARK.radius,
    top: POSTMARK.y - POSTMARK.radius,
    width: 2 * POSTMARK.radius,
    height: 2 * POSTMARK.radius,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-10deg' }],
  },
});
