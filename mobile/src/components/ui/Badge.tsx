import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { MAX_COMPACT_FONT_SCALE } from "../../theme/typography";
import { AppText } from "./AppText";

const MAX_BADGE_COUNT = 99;

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Sits on its parent's top right corner. The parent control's label must state `count`. */
export function Badge({ count, style }: BadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count <= 0) return null;
  return (
    <View style={[styles.anchor, style]}>
      <View style={styles.badge}>
        <AppText variant="chip" color="white" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  // The fixed width lets "99+" be wider than the parent without wrapping.
  anchor: {
    position: "absolute",
    top: -2,
    right: -2,
    width: 60,
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.badgeFill,
  },
}));
