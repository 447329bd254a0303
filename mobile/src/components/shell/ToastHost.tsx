import { type ReactElement, useEffect, useState } from "react";
import { AccessibilityInfo, Animated, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlatformUi } from "../../adapters/platform-ui";
import { useReducedMotion } from "../../hooks/ui/useReducedMotion";
import { hideToast, type ToastVariant, useToast } from "../../state/toast";
import { TRANSITION_DURATION_MS } from "../../theme/motion";
import { createThemedStyles } from "../../theme/theme";
import { MAX_COMPACT_FONT_SCALE } from "../../theme/typography";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { IconTile } from "../ui/IconTile";
import { ScalePressable } from "../ui/ScalePressable";

const TOAST_SETTINGS: Record<ToastVariant, { icon: IconName; timeoutMs: number }> = {
  success: { icon: "check", timeoutMs: 3500 },
  info: { icon: "info", timeoutMs: 5000 },
  warning: { icon: "alert-triangle", timeoutMs: 6000 },
  error: { icon: "alert-circle", timeoutMs: 6000 },
};

interface ToastHostProps {
  /** The height of what lies between the status bar and the screen's header. */
  topOffset: number;
}

/** Shows the current toast below the screen's header. Touches pass through it unless it has `onPress`. */
export function ToastHost({ topOffset }: ToastHostProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  const { animateValue } = usePlatformUi();
  const durationMs = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!toast) return;
    const { timeoutMs } = TOAST_SETTINGS[toast.variant];
    AccessibilityInfo.announceForAccessibility(toast.message);
    animateValue(opacity, 1, durationMs);
    const fadeTimer = setTimeout(() => animateValue(opacity, 0, durationMs), timeoutMs);
    const hideTimer = setTimeout(hideToast, timeoutMs + durationMs);
    return () => {
      clearTimeout(fadeTimer);
      clearTimeout(hideTimer);
    };
  }, [toast, opacity, durationMs, animateValue]);

  const content = toast && (
    <>
      <IconTile size="small" icon={TOAST_SETTINGS[toast.variant].icon} variant={toast.variant} />
      <AppText
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.message}
      >
        {toast.message}
      </AppText>
    </>
  );

  function handlePress(): void {
    hideToast();
    toast?.onPress?.();
  }

  return (
    <View role="status" style={[styles.host, { top: insets.top + topOffset }]}>
      {toast && (
        <Animated.View style={[{ opacity }, toast.onPress ? styles.interactive : styles.passive]}>
          {toast.onPress ? (
            <ScalePressable onPress={handlePress} style={styles.toast}>
              {content}
              <Icon name="chevron-right" size={18} color="tertiary" />
            </ScalePressable>
          ) : (
            <View style={styles.toast}>{content}</View>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, contentColumn, elevations, radii, sizes, spacing }) => ({
    host: {
      ...contentColumn,
      position: "absolute",
      marginTop: sizes.header + spacing.sm,
      paddingHorizontal: sizes.gutter,
      pointerEvents: "box-none",
    },
    interactive: { pointerEvents: "auto" },
    passive: { pointerEvents: "none" },
    toast: {
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      padding: spacing.md,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.panel,
      backgroundColor: colors.surfaceHigh,
      ...elevations.card,
    },
    message: { flex: 1 },
  }),
);
