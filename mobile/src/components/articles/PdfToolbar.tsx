import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import type { PdfPosition } from "../../hooks/articles/usePdfViewer";
import { SPACING } from "../../theme/dimensions";
import { ActionBar } from "../ui/ActionBar";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";

const ZOOM_STEP = 0.5;
const MAX_ZOOM_FACTOR = 4;

interface PdfToolbarProps {
  position: PdfPosition;
  onPageChange: (pageNumber: number) => void;
  onZoomChange: (zoomFactor: number) => void;
}

export function PdfToolbar({
  position: { pageNumber, pageCount, zoomFactor },
  onPageChange,
  onZoomChange,
}: PdfToolbarProps): ReactElement {
  const positionText = `${pageNumber} of ${pageCount}`;
  useAnnouncement(`Page ${positionText}`);
  return (
    <ActionBar>
      <View style={styles.group}>
        <IconButton
          icon="chevron-left"
          label="Previous page"
          isDisabled={pageNumber <= 1}
          onPress={() => onPageChange(pageNumber - 1)}
        />
        <AppText variant="rowTitle" style={styles.position}>
          {positionText}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Next page"
          isDisabled={pageNumber >= pageCount}
          onPress={() => onPageChange(pageNumber + 1)}
        />
      </View>
      <View style={[styles.group, styles.zoomGroup]}>
        <IconButton
          icon="zoom-out"
          label="Zoom out"
          isDisabled={zoomFactor <= 1}
          onPress={() => onZoomChange(zoomFactor - ZOOM_STEP)}
        />
        <IconButton
          icon="zoom-in"
          label="Zoom in"
          isDisabled={zoomFactor >= MAX_ZOOM_FACTOR}
          onPress={() => onZoomChange(zoomFactor + ZOOM_STEP)}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  zoomGroup: { justifyContent: "flex-end" },
  position: { minWidth: 64, flexShrink: 1, textAlign: "center" },
});
