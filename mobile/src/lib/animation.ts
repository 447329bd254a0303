import { Animated, Easing } from "react-native";

export type AnimateValue = (value: Animated.Value, toValue: number, durationMs: number) => void;

export function createAnimator({ useNativeDriver }: { useNativeDriver: boolean }): AnimateValue {
  const easing = Easing.out(Easing.poly(3));
  return (value, toValue, duration) =>
    Animated.timing(value, { toValue, duration, easing, useNativeDriver }).start();
}
