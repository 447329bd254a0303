import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import type { ForegroundColor } from "../../theme/colors";
import { useTheme } from "../../theme/theme";

interface SpinnerProps {
  /** Without a label the spinner is hidden from screen readers. */
  label?: string;
  color?: ForegroundColor;
}

export function Spinner({ label, color = "brand" }: SpinnerProps): ReactElement {
  const { foregrounds } = useTheme();
  return <ActivityIndicator aria-label={label} aria-hidden={!label} color={foregrounds[color]} />;
}
