import { createContext, use, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

export const ReducedMotionContext = createContext(false);

/** Subscribes to the system setting. The root calls it once, for `ReducedMotionContext`. */
export function useReducedMotionSetting(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener("reduceMotionChanged", setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}

export function useReducedMotion(): boolean {
  return use(ReducedMotionContext);
}
