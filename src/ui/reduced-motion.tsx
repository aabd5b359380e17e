import { createContext, type ReactElement, type ReactNode, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const IsMotionReducedContext = createContext(false);

/** Paper's `animation.scale` cannot serve: it ignores the system setting under a custom theme. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);
  return <IsMotionReducedContext value={isMotionReduced}>{children}</IsMotionReducedContext>;
}

/** 0 while the system asks for reduced motion. */
export function useAnimationDuration(milliseconds: number): number {
  return useContext(IsMotionReducedContext) ? 0 : milliseconds;
}
