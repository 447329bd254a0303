import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../theme/dimensions";

/** Returns paddings that clear the system bars, with a minimum for devices whose inset is 0. */
export function useInsetStyles(): Record<"top" | "bottom", ViewStyle> {
  const insets = useSafeAreaInsets();
  return {
    top: { paddingTop: Math.max(insets.top, SPACING.sm) },
    bottom: { paddingBottom: Math.max(insets.bottom + SPACING.xs, SPACING.lg) },
  };
}
