import { type ReactElement, type ReactNode, useState } from "react";
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { usePlatformUi } from "../../adapters/platform-ui";
import { useReducedMotion } from "../../hooks/ui/useReducedMotion";
import { PRESS_DURATION_MS, PRESS_SCALE } from "../../theme/motion";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, "onPressIn" | "onPressOut"> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Shrinks while pressed. With reduced motion it dims instead. */
export function ScalePressable({ style, ...pressableProps }: ScalePressableProps): ReactElement {
  const { animateValue } = usePlatformUi();
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [isDimmed, setIsDimmed] = useState(false);

  function showPressState(isPressed: boolean): void {
    if (isMotionReduced) setIsDimmed(isPressed);
    else animateValue(scale, isPressed ? PRESS_SCALE : 1, PRESS_DURATION_MS);
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => showPressState(true)}
      onPressOut={() => showPressState(false)}
      style={[style, isDimmed && styles.dimmed, { transform: [{ scale }] }]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.7 } });
