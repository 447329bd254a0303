import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useAsyncAction } from "../../hooks/ui/useAsyncAction";
import { SIZES } from "../../theme/dimensions";
import { MAX_FONT_SCALE, MAX_HEADER_FONT_SCALE } from "../../theme/typography";
import { AppText } from "./AppText";
import { ScalePressable } from "./ScalePressable";

interface TextButtonProps {
  label: string;
  /** A returned promise blocks presses; its rejection becomes a toast. */
  onPress: () => unknown;
  isDisabled?: boolean;
  isInHeader?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  isDisabled = false,
  isInHeader = false,
  style,
}: TextButtonProps): ReactElement {
  const { isRunning, runAction } = useAsyncAction(onPress);
  const isInactive = isDisabled || isRunning;
  return (
    <ScalePressable
      aria-busy={isRunning}
      disabled={isInactive}
      onPress={runAction}
      style={[styles.button, style]}
    >
      <AppText
        variant="bodyStrong"
        color={isInactive ? "tertiary" : "brand"}
        maxFontSizeMultiplier={isInHeader ? MAX_HEADER_FONT_SCALE : MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    justifyContent: "center",
  },
});
