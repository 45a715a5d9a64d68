import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

export const MOTION_DURATION_MS = 200;

const MotionContext = createContext(false);

/** Returns false if the system's reduced motion setting is on, and until that setting is read. */
export function useIsMotionEnabled(): boolean {
  return useContext(MotionContext);
}

export function MotionProvider({ children }: { children: ReactNode }) {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return <MotionContext.Provider value={!isReduced}>{children}</MotionContext.Provider>;
}
