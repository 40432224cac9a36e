import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type FlatList } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

/** The tilt and shrinkage of a page that is one page width from the centre. */
const PAGE_TILT_DEGREES = 5;
const PAGE_SHRINKAGE = 0.1;

export interface SequencePagerHandle {
  scrollToPage: (pageIndex: number) => void;
}

interface SequencePagerProps {
  ref: Ref<SequencePagerHandle>;
  pageKeys: string[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  renderPage: (pageIndex: number) => ReactNode;
}

/** A horizontal, virtualized list of full-width pages. */
export function SequencePager({
  ref,
  pageKeys,
  pageIndex,
  onPageChange,
  renderPage,
}: SequencePagerProps): ReactNode {
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState<{ width: number; height?: number }>({
    width: windowSize.width,
  });
  const isMotionReduced = useIsMotionReduced();
  const listRef = useRef<FlatList<string>>(null);
  const scrollPosition = useSharedValue(0);

  useImperativeHandle(ref, () => ({
    scrollToPage: (index) => listRef.current?.scrollToIndex({ index, animated: !isMotionReduced }),
  }));

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    const position = contentOffset.x / width;
    if (Math.round(position) !== Math.round(scrollPosition.get()))
      scheduleOnRN(onPageChange, Math.round(position));
    scrollPosition.set(position);
  });

  return (
    <Animated.FlatList
      ref={listRef}
      testID="sequence-pager"
      data={pageKeys}
      keyExtractor={(pageKey) => pageKey}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      initialNumToRender={2}
      windowSize={3}
      getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onScroll={handleScroll}
      style={styles.list}
      renderItem={({ index }) => (
        <Page
          index={index}
          isCurrent={index === pageIndex}
          size={{ width, height }}
          scrollPosition={scrollPosition}
        >
          {renderPage(index)}
        </Page>
      )}
    />
  );
}

interface PageProps {
  index: number;
  isCurrent: boolean;
  size: { width: number; height?: number };
  scrollPosition: SharedValue<number>;
  children: ReactNode;
}

function Page({ index, isCurrent, size, scrollPosition, children }: PageProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const offsetStyle = useAnimatedStyle(() => {
    const offset = isMotionReduced ? 0 : Math.max(-1, Math.min(index - scrollPosition.get(), 1));
    return {
      transform: [
        { rotate: `${offset * PAGE_TILT_DEGREES}deg` },
        { scale: 1 - Math.abs(offset) * PAGE_SHRINKAGE },
      ],
    };
  });
  return (
    <Animated.View aria-hidden={!isCurrent} style={[{ width: size.width, height: size.height }, offsetStyle]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
        {children}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  page: { flexGrow: 1, gap: spacing.screen, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
