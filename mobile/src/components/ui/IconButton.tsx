import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import type { ForegroundColor } from "../../theme/colors";
import { createThemedStyles } from "../../theme/theme";
import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";
import { ScalePressable } from "./ScalePressable";

interface IconButtonProps {
  icon: IconName;
  /** For screen readers. It must also state `badgeCount`: "Notifications, 2 unread". */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  variant?: "raised" | "plain";
  color?: ForegroundColor;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  badgeCount = 0,
  variant = "raised",
  color,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View style={[styles.circle, variant === "raised" && styles.raised]}>
        <Icon name={icon} color={color} />
      </View>
      <Badge count={badgeCount} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, elevations, radii, sizes }) => ({
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 2 },
  circle: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  raised: { backgroundColor: colors.surfaceHigh, ...elevations.control },
  disabled: { opacity: 0.4 },
}));
