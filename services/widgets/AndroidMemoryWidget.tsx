import type { ReactElement } from 'react';
import {
  FlexWidget,
  ImageWidget,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type ColorProp,
} from 'react-native-android-widget';

import { colorsByScheme, gradients, materialColors, type ColorScheme } from '@/constants/colors';
import { radii } from '@/constants/theme';
import { fontFamilies } from '@/constants/typography';
import type { WidgetMessageKind, WidgetTile } from '@/types/widgets';
import type { ImageSize } from '@/utils/photos';

/** A widget at least this many times wider than high gets the medium layout. */
const MIN_MEDIUM_ASPECT_RATIO = 1.3;
const MEDIUM_PHOTO_FRACTION = 0.42;
const FILL = { width: 'match_parent', height: 'match_parent' } as const;

/** Outlines in a 24-unit square. */
const ICON_PATHS: Record<WidgetMessageKind, string> = {
  locked: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  private: 'M2 12q10-13 20 0q-10 13-20 0zM4 4l16 16',
  empty: 'M4 20l1-5L16 4l4 4L9 19z',
  outdated: 'M20 12a8 8 0 1 1-3-6.2L20 9M20 4v5h-5',
};

interface AndroidWidgetProps extends ImageSize {
  tile: WidgetTile;
  thumbnailBase64: string | undefined;
  colorScheme: ColorScheme;
}

interface LabelProps {
  text: string;
  color: string;
  fontFamily: string;
  fontSize: number;
  textAlign?: 'left' | 'center';
}

function Label({ text, color, ...textStyle }: LabelProps): ReactElement {
  return (
    <TextWidget text={text} maxLines={2} truncate="END" style={{ ...textStyle, color: color as ColorProp }} />
  );
}

function BadgeLabel({ text, color }: Pick<LabelProps, 'text' | 'color'>): ReactElement {
  return (
    <Label text={text.toUpperCase()} color={color} fontFamily={fontFamilies.monospaceBold} fontSize={11} />
  );
}

/** The library stretches a bitmap to `imageWidth` and `imageHeight`, so those keep the photo's proportions. */
function renderPhoto(photo: ImageSize, thumbnailBase64: string, frame: ImageSize): ReactElement {
  const scale = Math.max(frame.width / photo.width, frame.height / photo.height);
  return (
    <ImageWidget
      image={`data:image/jpeg;base64,${thumbnailBase64}`}
      imageWidth={Math.ceil(photo.width * scale)}
      imageHeight={Math.ceil(photo.height * scale)}
      resizeMode="cover"
      style={{ width: frame.width, height: 'match_parent' }}
    />
  );
}

function renderMessage(kind: WidgetMessageKind, { title, detail }: WidgetTile): ReactElement {
  const [enamelTop, enamelBottom] = gradients.surfaceInverse;
  const [brassTop, , brassBottom] = gradients.primaryButton;
  const centered = { alignItems: 'center', justifyContent: 'center' } as const;
  const icon = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${ICON_PATHS[kind]}" fill="none"
    stroke="${materialColors.textOnBrass}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return (
    <FlexWidget
      style={{
        ...FILL,
        ...centered,
        padding: 10,
        backgroundGradient: { from: enamelTop, to: enamelBottom, orientation: 'TOP_BOTTOM' },
      }}
    >
      <FlexWidget
        style={{
          ...centered,
          width: 44,
          height: 44,
          marginBottom: 10,
          borderRadius: 22,
          backgroundGradient: { from: brassTop, to: brassBottom, orientation: 'TOP_BOTTOM' },
        }}
      >
        <SvgWidget svg={icon} style={{ width: 20, height: 20 }} />
      </FlexWidget>
      <Label
        text={title}
        color={materialColors.textInverse}
        fontFamily={fontFamilies.serifSemiBold}
        fontSize={16}
        textAlign="center"
      />
      <Label
        text={detail}
        color={materialColors.textInverseSecondary}
        fontFamily={fontFamilies.sans}
        fontSize={13}
        textAlign="center"
      />
    </FlexWidget>
  );
}

function renderMemory({
  tile,
  thumbnailBase64,
  colorScheme,
  width,
  height,
}: AndroidWidgetProps): ReactElement {
  const colors = colorsByScheme[colorScheme];
  const isMedium = width >= height * MIN_MEDIUM_ASPECT_RATIO;
  const photoFrame = { width: isMedium ? Math.round(width * MEDIUM_PHOTO_FRACTION) : width, height };
  const photo = tile.photo && thumbnailBase64 ? renderPhoto(tile.photo, thumbnailBase64, photoFrame) : null;

  if (photo && !isMedium) {
    return (
      <OverlapWidget style={FILL}>
        {photo}
        <FlexWidget
          style={{
            ...FILL,
            justifyContent: 'flex-end',
            padding: 14,
            backgroundGradient: {
              from: 'rgba(0, 0, 0, 0)',
              to: 'rgba(0, 0, 0, 0.8)',
              orientation: 'TOP_BOTTOM',
            },
          }}
        >
          <BadgeLabel text={tile.badge} color={colors.print} />
          <Label
            text={tile.title}
            color={colors.print}
            fontFamily={fontFamilies.serifSemiBold}
            fontSize={16}
          />
        </FlexWidget>
      </OverlapWidget>
    );
  }

  const textWidth = photo ? width - photoFrame.width : width;
  return (
    <FlexWidget style={{ ...FILL, flexDirection: 'row', backgroundColor: colors.surface as ColorProp }}>
      {photo}
      <FlexWidget style={{ width: textWidth, height: 'match_parent', justifyContent: 'center', padding: 14 }}>
        <FlexWidget
          style={{
            marginBottom: 8,
            paddingHorizontal: 7,
            paddingVertical: 3,
            borderWidth: 1,
            borderRadius: radii.stamp,
            borderColor: colors.accent as ColorProp,
            rotation: -2,
          }}
        >
          <BadgeLabel text={tile.badge} color={colors.accent} />
        </FlexWidget>
        <Label
          text={tile.title}
          color={colors.textPrimary}
          fontFamily={fontFamilies.serifSemiBold}
          fontSize={isMedium ? 18 : 16}
        />
        {tile.detail ? (
          <Label
            text={tile.detail}
            color={colors.textSecondary}
            fontFamily={fontFamilies.sans}
            fontSize={13}
          />
        ) : null}
      </FlexWidget>
    </FlexWidget>
  );
}

/** The library calls this as a plain function and draws the result to a bitmap: it can use no hooks. */
export function AndroidMemoryWidget(props: AndroidWidgetProps): ReactElement {
  const { tile } = props;
  return (
    <OverlapWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: tile.link }}
      accessibilityLabel={[tile.badge, tile.title, tile.detail].filter(Boolean).join('. ')}
      style={{ ...FILL, borderRadius: radii.pill, overflow: 'hidden' }}
    >
      {tile.kind === 'memory' ? renderMemory(props) : renderMessage(tile.kind, tile)}
    </OverlapWidget>
  );
}
