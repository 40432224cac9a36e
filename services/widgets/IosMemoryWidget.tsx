import { HStack, Image, Rectangle, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  aspectRatio,
  background,
  border,
  clipped,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  padding,
  privacySensitive,
  resizable,
  rotationEffect,
  shapes,
  textCase,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetTile } from '@/types/widgets';

/** WidgetKit passes no props for its placeholder, and before the app's first launch. */
type IosWidgetProps = Partial<Omit<WidgetTile, 'photo'> & { photoUri: string }>;

/**
 * Babel serializes this function, and the widget extension evaluates it with only @expo/ui in scope. It can use
 * no other import or outer variable, so it repeats the theme's colours.
 */
export function IosMemoryWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors =
    environment.colorScheme === 'dark'
      ? { surface: '#302920', textPrimary: '#F1E7D3', textSecondary: '#BBAC94', accent: '#F08A6C' }
      : { surface: '#FBF6EA', textPrimary: '#2B2118', textSecondary: '#6A5B49', accent: '#A8341C' };
  const symbols = {
    locked: 'lock',
    private: 'eye.slash',
    empty: 'pencil',
    outdated: 'arrow.clockwise',
  } as const;
  const kind = props.kind ?? 'outdated';
  const isMedium = environment.widgetFamily === 'systemMedium';
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const flexibleSize = { minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity };

  function createGradient(gradientColors: string[]) {
    const direction = { startPoint: { x: 0.5, y: 0 }, endPoint: { x: 0.5, y: 1 } };
    return Object.assign({ type: 'linearGradient' as const, colors: gradientColors }, direction);
  }

  function renderTile(fill: Parameters<typeof containerBackground>[0], content: ReactElement) {
    // iOS 16 ignores containerBackground. A tinted Home Screen would paint a plain background over the text.
    const modifiers = [
      frame(flexibleSize),
      background(isFullColor ? fill : '#00000000'),
      containerBackground(fill, 'widget'),
      widgetURL(props.link ?? 'volvelle://'),
      privacySensitive(kind === 'memory'),
    ];
    return <ZStack modifiers={modifiers}>{content}</ZStack>;
  }

  function renderTitle(color: string, size: number, maxLineCount: number) {
    const titleFont = font({ size, weight: 'semibold', design: 'serif' });
    return (
      <Text modifiers={[titleFont, foregroundStyle(color), lineLimit(maxLineCount)]}>
        {props.title ?? 'Volvelle'}
      </Text>
    );
  }

  function renderDetail(color: string, maxLineCount: number) {
    return props.detail ? (
      <Text modifiers={[font({ size: 13 }), foregroundStyle(color), lineLimit(maxLineCount)]}>
        {props.detail}
      </Text>
    ) : null;
  }

  function renderBadge(color: string, isStamped: boolean) {
    const modifiers = [
      font({ size: 11, weight: 'bold', design: 'monospaced' }),
      textCase('uppercase'),
      foregroundStyle(color),
      lineLimit(2),
    ];
    const stamp = [
      padding({ horizontal: 7, vertical: 3 }),
      border({ content: color, width: 1.2 }),
      rotationEffect(-2),
    ];
    return <Text modifiers={isStamped ? modifiers.concat(stamp) : modifiers}>{props.badge}</Text>;
  }

  function renderPhoto() {
    const modifiers = [
      resizable(),
      widgetAccentedRenderingMode('desaturated'),
      aspectRatio({ contentMode: 'fill' }),
      frame(flexibleSize),
      clipped(),
    ];
    return <Image uiImage={props.photoUri} modifiers={modifiers} />;
  }

  if (kind !== 'memory') {
    const medallion = [
      frame({ width: 44, height: 44 }),
      background(
        isFullColor ? createGradient(['#F7E7B0', '#D6B25C', '#B58C35']) : '#FFFFFF33',
        shapes.circle(),
      ),
      padding({ bottom: 8 }),
    ];
    return renderTile(
      createGradient(['#24514B', '#0C211F']),
      <VStack spacing={2} modifiers={[padding({ all: 10 }), multilineTextAlignment('center')]}>
        <Image systemName={symbols[kind]} size={19} color="#2B2118" modifiers={medallion} />
        {renderTitle('#F8EFD9', 16, 2)}
        {renderDetail('#BFD0C4', 2)}
      </VStack>,
    );
  }

  if (props.photoUri && !isMedium) {
    return renderTile(
      colors.surface,
      <ZStack alignment="bottomLeading">
        {renderPhoto()}
        <Rectangle modifiers={[foregroundStyle(createGradient(['#00000000', '#00000026', '#000000CC']))]} />
        <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 14 })]}>
          {renderBadge('#FFFDF6', false)}
          {renderTitle('#FFFDF6', 16, 2)}
        </VStack>
      </ZStack>,
    );
  }

  const textFrame = frame({ maxWidth: Infinity, alignment: 'leading' });
  return renderTile(
    colors.surface,
    <HStack spacing={0}>
      {props.photoUri ? <ZStack modifiers={[frame({ width: 140 })]}>{renderPhoto()}</ZStack> : null}
      <VStack alignment="leading" spacing={6} modifiers={[textFrame, padding({ all: 14 })]}>
        {renderBadge(colors.accent, true)}
        {renderTitle(colors.textPrimary, isMedium ? 18 : 16, 2)}
        {renderDetail(colors.textSecondary, 2)}
      </VStack>
    </HStack>,
  );
}
