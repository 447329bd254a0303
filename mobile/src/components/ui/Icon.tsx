// The package's index would bundle every icon font.
import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { useForegroundStyles } from "../../theme/color-styles";
import type { ForegroundColor } from "../../theme/colors";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/**
 * Decorative: the surrounding control or text carries the label. The root layout loads the font,
 * so this needs none of the components with which `Feather` checks for it.
 */
export function Icon({ name, size = 20, color = "primary" }: IconProps): ReactElement {
  const foregroundStyles = useForegroundStyles();
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, foregroundStyles[color], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Feather.getFontFamily() } });
