import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { VIEWER_COLORS } from "../../theme/colors";
import { RADII, SIZES, SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { ScalePressable } from "../ui/ScalePressable";

export function ViewerFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View style={styles.notice}>
      <AppText role="alert" color="white" style={styles.message}>
        {isOnline
          ? "Couldn't load the full photo."
          : "Offline – showing a preview. The full photo loads when you reconnect."}
      </AppText>
      {isOnline && (
        <ScalePressable onPress={onRetry} style={styles.button}>
          <AppText variant="bodyStrong" color="white" style={styles.label}>
            Retry
          </AppText>
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.summary,
    backgroundColor: VIEWER_COLORS.control,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
  button: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: "center" },
  label: { textDecorationLine: "underline" },
});
