import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAP_PIN_SIZE } from '@/constants/map';
import { fontFamilies } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

const CENTER_X = MAP_PIN_SIZE.width / 2;
const HEAD_CENTER_Y = 24;
const TIP_Y = MAP_PIN_SIZE.height - 3;
const MAX_SHOWN_COUNT = 999;

interface MapPinProps {
  /** Shown in the head. */
  count?: number;
  /** Shown in the head if there is no `count`. */
  icon?: IconName;
  /** A larger head in red lacquer. */
  isSelected?: boolean;
  /** Draws further heads behind, for a pin that stands for several places. */
  isStacked?: boolean;
}

export function MapPin({ count, icon, isSelected = false, isStacked = false }: MapPinProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const radius = isSelected ? 17 : 14.5;
  const countText = count !== undefined && count > MAX_SHOWN_COUNT ? `${Math.floor(count / 1000)}k` : count;
  const head = { r: radius, stroke: colors.brass, strokeWidth: 2 };
  return (
    <View aria-hidden style={styles.pin}>
      <Svg {...MAP_PIN_SIZE}>
        <Ellipse cx={CENTER_X + 3} cy={TIP_Y} rx={8} ry={2.5} fill="#000" opacity={0.3} />
        <Path
          d={`M${CENTER_X} ${HEAD_CENTER_Y}V${TIP_Y}`}
          stroke={colorScheme === 'dark' ? colors.brass : colors.textOnPrint}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
        {isStacked &&
          [-5.5, 5.5].map((offset) => (
            <Circle
              key={offset}
              {...head}
              cx={CENTER_X + offset}
              cy={HEAD_CENTER_Y - 3}
              strokeWidth={1.5}
              fill={colors.enamelDark}
            />
          ))}
        <Circle cx={CENTER_X} cy={HEAD_CENTER_Y + 1.5} r={radius + 1.5} fill="#000" opacity={0.2} />
        <Circle
          {...head}
          cx={CENTER_X}
          cy={HEAD_CENTER_Y}
          fill={isSelected ? colors.lacquer : colors.enamel}
        />
      </Svg>
      <View style={styles.head}>
        {countText !== undefined && (
          <Text
            tone="inverse"
            allowFontScaling={false}
            style={[styles.count, String(countText).length > 2 && styles.longCount]}
          >
            {countText}
          </Text>
        )}
        {countText === undefined &&
          (icon ? (
            <Icon name={icon} size={16} tone="inverse" />
          ) : (
            <View style={[styles.dot, { backgroundColor: colors.textInverse }]} />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { ...MAP_PIN_SIZE, pointerEvents: 'none' },
  head: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 2 * HEAD_CENTER_Y,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontFamily: fontFamilies.sansSemiBold, fontSize: 13, lineHeight: 16 },
  longCount: { fontSize: 11 },
  dot: { width: 9, height: 9, borderRadius: 5 },
});
