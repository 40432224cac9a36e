import { type ReactNode, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';

import { HEADER_BAR_HEIGHT, HeaderBar, type HeaderProps } from './ScreenHeader';

const OPAQUE_SCROLL_OFFSET = 8;
const COLLAPSED_SCROLL_OFFSET = 36;

interface CollapsingHeader {
  headerBar: ReactNode;
  scrollProps: ScrollViewProps;
  contentStyle: ViewStyle;
}

/** Connects a `HeaderBar` to a scroll view whose content starts with a `LargeTitle`. */
export function useCollapsingHeader({ title, onBack, actions }: HeaderProps): CollapsingHeader {
  const insets = useSafeAreaInsets();
  const bottomClearance = useBottomClearance();
  const [isScrolled, setIsScrolled] = useState(false);
  const [isCollapsed, setIsCollapsed] = useState(false);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // A covered screen can report a last, delayed event with no size and an offset of 0.
    if (nativeEvent.layoutMeasurement.height === 0) return;
    setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_SCROLL_OFFSET);
    setIsCollapsed(nativeEvent.contentOffset.y > COLLAPSED_SCROLL_OFFSET);
  }

  return {
    headerBar: (
      <HeaderBar
        title={title}
        onBack={onBack}
        actions={actions}
        // Without a back button the large title starts inside the bar's area.
        isOpaque={onBack ? isScrolled : isCollapsed}
        isTitleVisible={isCollapsed}
      />
    ),
    scrollProps: { onScroll: handleScroll, scrollEventThrottle: 32, keyboardShouldPersistTaps: 'handled' },
    contentStyle: {
      flexGrow: 1,
      paddingTop: insets.top + (onBack ? HEADER_BAR_HEIGHT + spacing.xs : spacing.md),
      paddingBottom: bottomClearance + spacing.sm,
      paddingHorizontal: spacing.screen,
    },
  };
}
