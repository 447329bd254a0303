import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import { useInsetStyles } from "../../hooks/ui/useInsetStyles";
import { MAX_ZOOM_SCALE } from "../../lib/zoom";
import { VIEWER_COLORS } from "../../theme/colors";
import { RADII, SIZES, SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { Spinner } from "../ui/Spinner";
import type { ViewerController, ViewerState } from "./viewer-controller";
import { ViewerFailure } from "./ViewerFailure";

const ZOOM_STEP = 2;

interface ViewerControlsProps extends ViewerState {
  controller: ViewerController;
  photoCount: number;
  loadStatus: "loading" | "loaded" | "failed";
  onRetry: () => void;
  onClose: () => void;
  /** Shown above the bottom buttons. */
  children?: ReactNode;
}

export function ViewerControls({
  controller,
  index,
  scale,
  photoCount,
  loadStatus,
  onRetry,
  onClose,
  children,
}: ViewerControlsProps): ReactElement {
  const insetStyles = useInsetStyles();
  const position = `Photo ${index + 1} of ${photoCount}`;
  const buttonProps = { variant: "plain", color: "white" } as const;
  useAnnouncement(position);
  return (
    <View style={[StyleSheet.absoluteFill, styles.layout, insetStyles.top, insetStyles.bottom]}>
      <View style={styles.topLine}>
        <View style={styles.capsule}>
          <IconButton {...buttonProps} icon="x" label="Close" onPress={onClose} />
        </View>
        <View style={[styles.capsule, styles.text]}>
          {loadStatus === "loading" && <Spinner label="Loading photo" color="white" />}
          <AppText aria-live="polite" variant="bodyStrong" color="white">
            {position}
          </AppText>
        </View>
      </View>
      {loadStatus === "failed" && <ViewerFailure onRetry={onRetry} />}
      {children}
      <View style={styles.capsule}>
        <IconButton
          {...buttonProps}
          icon="chevron-left"
          label="Previous photo"
          isDisabled={index === 0}
          onPress={() => controller.changePage(-1)}
        />
        <IconButton
          {...buttonProps}
          icon="zoom-out"
          label="Zoom out"
          isDisabled={scale === 1}
          onPress={() => controller.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          {...buttonProps}
          icon="zoom-in"
          label="Zoom in"
          isDisabled={scale === MAX_ZOOM_SCALE}
          onPress={() => controller.zoomBy(ZOOM_STEP)}
        />
        <IconButton
          {...buttonProps}
          icon="chevron-right"
          label="Next photo"
          isDisabled={index === photoCount - 1}
          onPress={() => controller.changePage(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SIZES.gutter,
    pointerEvents: "box-none",
  },
  topLine: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginTop: SPACING.xs,
    marginBottom: "auto",
    pointerEvents: "box-none",
  },
  capsule: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    borderRadius: RADII.summary,
    backgroundColor: VIEWER_COLORS.control,
  },
  text: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
