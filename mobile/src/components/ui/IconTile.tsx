import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTintStyles } from "../../theme/color-styles";
import type { ColorVariant } from "../../theme/colors";
import { RADII } from "../../theme/dimensions";
import { Badge } from "./Badge";
import { Icon, type IconName } from "./Icon";

const ICON_SIZES = { small: 15, medium: 19, large: 21, extraLarge: 28 };

interface IconTileProps {
  icon: IconName;
  variant?: ColorVariant;
  /** 28 and round, 40, 44 or 64. */
  size?: keyof typeof ICON_SIZES;
  badgeCount?: number;
}

export function IconTile({
  icon,
  variant = "brand",
  size = "medium",
  badgeCount = 0,
}: IconTileProps): ReactElement {
  const tintStyles = useTintStyles();
  return (
    <View style={[styles.tile, styles[size], tintStyles[variant]]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={variant} />
      <Badge count={badgeCount} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  small: { width: 28, height: 28, borderRadius: RADII.full },
  medium: { width: 40, height: 40, borderRadius: RADII.control },
  large: { width: 44, height: 44, borderRadius: 13 },
  extraLarge: { width: 64, height: 64, borderRadius: RADII.card },
  badge: { top: -4, right: -4 },
});
