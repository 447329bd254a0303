import { Animated, Easing, Platform } from "react-native";

export function createTransition(
  value: Animated.Value,
  toValue: number,
  durationMs: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.poly(3)),
    useNativeDriver: Platform.OS !== "web",
  });
}
