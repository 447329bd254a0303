import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { createThemedStyles } from "../../theme/theme";
import { MAX_COMPACT_FONT_SCALE } from "../../theme/typography";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

export const OFFLINE_BANNER_HEIGHT = 30;
const MESSAGE = "Offline – showing saved data";

export function OfflineBanner(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(MESSAGE);
  return (
    <View role="status" style={[styles.banner, { paddingTop: insets.top }]}>
      <View style={styles.line}>
        <Icon name="wifi-off" size={15} color="error" />
        <AppText variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {MESSAGE}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ tints, spacing }) => ({
  banner: { backgroundColor: tints.error },
  line: {
    height: OFFLINE_BANNER_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
}));
