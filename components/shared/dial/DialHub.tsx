import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { fontFamilies } from '@/constants/typography';
import { DIAL_RADIUS, RADII, getDayIndexAt, getDayOfMonth, getMonthIndex } from '@/utils/dial/geometry';

import { BrassGradient } from './BrassGradient';
import { DIAL_PALETTE } from './dialPalette';
import { LabelWindow } from './LabelWindow';

const DAY_LABELS = Array.from({ length: 31 }, (_, index) => String(index + 1));
const HUB_DIAMETER = RADII.hub * 2;
const VIEW_BOX = `${-RADII.hub} ${-RADII.hub} ${HUB_DIAMETER} ${HUB_DIAMETER}`;

/** In points, so that the caption stays legible on a smaller dial. */
const CAPTION_FONT_SIZE = 11.5;
/** The usable width of the hub at the height of each line, in dial units. */
const MONTH_WIDTH = 74;
const CAPTION_WIDTH = 71;
/** As fractions of the font size, letter spacing included. */
const MEAN_CAPITAL_WIDTH = 0.77;
const MEAN_GLYPH_WIDTH = 0.56;

interface HubDateProps {
  position: SharedValue<number>;
  monthNames: readonly string[];
  scale: number;
}

const HubDisc = memo(function HubDisc() {
  const id = useId();
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <BrassGradient id={`${id}brass`} />
        <LinearGradient id={`${id}ivory`} x1="0.25" y1="0.1" x2="0.75" y2="1">
          <Stop offset={0} stopColor={DIAL_PALETTE.ivory[0]} />
          <Stop offset={1} stopColor={DIAL_PALETTE.ivory[1]} />
        </LinearGradient>
      </Defs>
      <Circle r={RADII.hub} fill={`url(#${id}brass)`} />
      <Circle
        r={RADII.hub - 5}
        fill={`url(#${id}ivory)`}
        stroke={DIAL_PALETTE.brassEngraving}
        strokeWidth={0.8}
      />
    </Svg>
  );
});

const HubDate = memo(function HubDate({ position, monthNames, scale }: HubDateProps) {
  const monthIndex = useDerivedValue(() => getMonthIndex(getDayIndexAt(position.get())));
  const dayLabelIndex = useDerivedValue(() => getDayOfMonth(getDayIndexAt(position.get())) - 1);
  const longestNameLength = Math.max(...monthNames.map((name) => name.length));
  const monthFontSize = (MONTH_WIDTH / (longestNameLength * MEAN_CAPITAL_WIDTH)) * scale;
  return (
    <>
      <LabelWindow
        labels={monthNames}
        visibleIndex={monthIndex}
        height={Math.round(15 * scale)}
        textStyle={{ ...styles.month, fontSize: monthFontSize, letterSpacing: monthFontSize / 10 }}
      />
      <LabelWindow
        labels={DAY_LABELS}
        visibleIndex={dayLabelIndex}
        height={Math.round(48 * scale)}
        textStyle={{ ...styles.day, fontSize: 46 * scale }}
      />
    </>
  );
});

/** Returns the largest font size, up to `CAPTION_FONT_SIZE`, at which `caption` fits the hub. */
function getCaptionFontSize(caption: string, scale: number): number {
  const fittingSize = (CAPTION_WIDTH / (caption.length * MEAN_GLYPH_WIDTH)) * scale;
  return Math.min(fittingSize, CAPTION_FONT_SIZE, 13 * scale);
}

/** The selected month and day, with `caption` under them. `scale` is in points per dial unit. */
export function DialHub({ caption, ...dateProps }: HubDateProps & { caption?: string }): ReactNode {
  const { scale } = dateProps;
  const inset = (DIAL_RADIUS - RADII.hub) * scale;
  const diameter = HUB_DIAMETER * scale;
  return (
    <View style={[styles.hub, { left: inset, top: inset, width: diameter, height: diameter }]}>
      <HubDisc />
      <HubDate {...dateProps} />
      {caption !== undefined && (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          testID="dial-caption"
          style={[
            styles.caption,
            { fontSize: getCaptionFontSize(caption, scale), height: 16 * scale, lineHeight: 16 * scale },
          ]}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hub: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  month: { fontFamily: fontFamilies.sansSemiBold, color: DIAL_PALETTE.red, textTransform: 'uppercase' },
  day: { fontFamily: fontFamilies.serifSemiBold, color: DIAL_PALETTE.ink },
  caption: {
    fontFamily: fontFamilies.sansMedium,
    color: DIAL_PALETTE.inkSecondary,
    includeFontPadding: false,
  },
});
