import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { Animated, Pressable, StyleSheet } from "react-native";
import { usePlatformUi } from "../../adapters/platform-ui";
import { useCloseRequest } from "../../hooks/ui/useCloseRequest";
import { useInsetStyles } from "../../hooks/ui/useInsetStyles";
import { useReducedMotion } from "../../hooks/ui/useReducedMotion";
import { TRANSITION_DURATION_MS } from "../../theme/motion";
import { createThemedStyles } from "../../theme/theme";
import { InertView } from "./InertView";
import type { SheetEntry } from "./sheet-context";
import { SheetPanel } from "./SheetPanel";

const SLIDE_DISTANCE = 96;

interface SheetOverlayProps {
  sheet: SheetEntry;
  isTop: boolean;
  onExited: () => void;
}

/** One sheet's backdrop and its enter and exit transitions. */
export function SheetOverlay({ sheet, isTop, onExited }: SheetOverlayProps): ReactElement {
  const { content, isClosing } = sheet;
  const styles = useStyles();
  const insetStyles = useInsetStyles();
  const { animateValue } = usePlatformUi();
  const durationMs = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  const [progress] = useState(() => new Animated.Value(0));
  const notifyExited = useEffectEvent(onExited);
  useCloseRequest(isTop, content.onClose);

  useEffect(() => {
    animateValue(progress, isClosing ? 0 : 1, durationMs);
    if (!isClosing) return;
    const timer = setTimeout(notifyExited, durationMs);
    return () => clearTimeout(timer);
  }, [progress, isClosing, durationMs, animateValue]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SLIDE_DISTANCE, 0] });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity: progress }]}>
      <InertView
        isInert={!isTop}
        style={[styles.layout, insetStyles.top, !isTop && styles.inactive]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => content.onClose()}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.panel, { transform: [{ translateY }] }]}>
          <SheetPanel {...content} />
        </Animated.View>
      </InertView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, contentColumn, spacing }) => ({
  scrim: { backgroundColor: colors.scrim },
  layout: { flex: 1, justifyContent: "flex-end" },
  inactive: { pointerEvents: "none" },
  panel: { ...contentColumn, flexShrink: 1, marginTop: spacing.lg },
}));
