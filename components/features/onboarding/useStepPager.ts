import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import {
  BackHandler,
  Platform,
  useWindowDimensions,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface StepPager {
  stepIndex: number;
  pageSize: { width: number; height?: number };
  showStep(stepIndex: number): void;
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
}

/** Keeps a paging scroll view and the step index in agreement, for swipes, buttons and Android's Back. */
export function useStepPager(): StepPager {
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const [{ width, height }, setPageSize] = useState<StepPager['pageSize']>({ width: windowWidth });
  const [stepIndex, setStepIndex] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  const nearestIndexRef = useRef(0);

  function showStep(index: number): void {
    setStepIndex(index);
    scrollViewRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  function handleScroll(offset: number): void {
    // The first half of an animated scroll is still nearest to the previous step, and must not select it again.
    const nearestIndex = Math.round(offset / width);
    if (nearestIndex !== nearestIndexRef.current) setStepIndex(nearestIndex);
    nearestIndexRef.current = nearestIndex;
  }

  const handleBackPress = useEffectEvent(() => {
    if (stepIndex > 0) showStep(stepIndex - 1);
    return stepIndex > 0;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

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
      onScroll: ({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.x),
    },
  };
}
