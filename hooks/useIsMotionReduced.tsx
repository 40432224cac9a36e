import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

const MotionReducedContext = createContext(false);

/** Follows the system's Reduce Motion setting, which Reanimated reads only at launch. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactNode {
  const wasReducedAtLaunch = useReducedMotion();
  const [isReduced, setIsReduced] = useState(wasReducedAtLaunch);

  useEffect(() => {
    // Android can mount the root again long after the launch.
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);

  return (
    <MotionReducedContext value={isReduced}>
      {isReduced !== wasReducedAtLaunch && (
        <ReducedMotionConfig mode={isReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </MotionReducedContext>
  );
}

export function useIsMotionReduced(): boolean {
  return use(MotionReducedContext);
}
