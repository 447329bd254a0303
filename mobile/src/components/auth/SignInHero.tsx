import type { ReactElement } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { AwningMark } from "../ui/AwningMark";

/** Fills the height that the form leaves; the watermark shrinks with it. */
export function SignInHero(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.column}>
        <View style={styles.brand}>
          <AwningMark size={44} />
          <AppText variant="title" color="onSummary">
            Awning
          </AppText>
        </View>
        <View style={styles.watermarkArea}>
          <View style={styles.watermark}>
            <AwningMark size="100%" />
          </View>
        </View>
        <AppText role="heading" aria-level={1} variant="largeTitle" color="onSummary">
          Sign in
        </AppText>
        <AppText color="onSummarySecondary">Your stores and their approvals, live.</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, radii, spacing }) => ({
  hero: {
    flexGrow: 1,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.summary,
  },
  column: {
    ...contentColumn,
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  },
  brand: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  watermarkArea: { flexGrow: 1, justifyContent: "center", marginVertical: spacing.sm },
  watermark: { position: "absolute", width: "100%", height: "100%", maxHeight: 204, opacity: 0.17 },
}));
