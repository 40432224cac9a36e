import { useRef, useState, type Ref } from 'react';
import { useWindowDimensions, type ScrollView, type ScrollViewProps } from 'react-native';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

interface StepPager {
  stepIndex: number;
  pageSize: { width: number; height?: number };
  showStep(stepIndex: number): void;
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
}

/** Keeps a paging scroll view and the step index in agreement, for swipes, buttons and Android's Back. */
export function useStepPager(): StepPager {
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useIsMotionReduced();
  const [{ width, height }, setPageSize] = useState<StepPager['pageSize']>({ width: windowWidth });
  const [stepIndex, setStepIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  /** The destination of the animated scroll in progress. */
  const targetIndexRef = useRef<number | null>(null);

  function showStep(index: number): void {
    setStepIndex(index);
    targetIndexRef.current = index;
    scrollViewRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  function handleScroll(offset: number): void {
    const nearestIndex = Math.round(offset / width);
    if (nearestIndex === targetIndexRef.current) targetIndexRef.current = null;
    // An animated scroll passes other steps, and must not select them.
    if (targetIndexRef.current === null) setStepIndex(nearestIndex);
  }

  useAndroidBack(() => showStep(stepIndex - 1), stepIndex > 0);

  return {
    stepIndex,
    pageSize: { width, height },
    showStep,
    scrollViewProps: {
      ref: scrollViewRef,
      testID: 'onboarding-pager',
      horizontal: true,
      pagingEnabled: true,
      bounces: false,
      showsHorizontalScrollIndicator: false,
      // Otherwise this view takes the first tap on a sheet's list while the keyboard is open.
      keyboardShouldPersistTaps: 'handled',
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => setPageSize(nativeEvent.layout),
      onScrollBeginDrag: () => {
        targetIndexRef.current = null;
      },
      onScroll: ({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x),
    },
  };
}
