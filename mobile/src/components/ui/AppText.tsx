import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { useForegroundStyles } from "../../theme/color-styles";
import type { ForegroundColor } from "../../theme/colors";
import {
  MAX_FONT_SCALE,
  MAX_SCALED_FONT_SIZE,
  TEXT_STYLES,
  type TextVariant,
} from "../../theme/typography";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
}

export function AppText({
  variant = "body",
  color = "primary",
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const foregroundStyles = useForegroundStyles();
  const textStyle = TEXT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / textStyle.fontSize)}
      // Unlike View, the native Text does not translate aria-live.
      accessibilityLiveRegion={textProps["aria-live"] === "polite" ? "polite" : undefined}
      style={[textStyle, foregroundStyles[color], style]}
      {...textProps}
    />
  );
}
