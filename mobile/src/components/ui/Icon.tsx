// The package's index would bundle every icon font.
import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import type { ForegroundColor } from "../../theme/colors";
import { useTheme } from "../../theme/theme";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the surrounding control or text carries the label. */
export function Icon({ name, size = 20, color = "primary" }: IconProps): ReactElement {
  const { foregrounds } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={foregrounds[color]} />;
}
