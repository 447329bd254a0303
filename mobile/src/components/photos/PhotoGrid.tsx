import type { StoreFields } from "@awning/contract";
import { useIsFocused } from "expo-router";
import { type ReactElement, type ReactNode, useDeferredValue, useState } from "react";
import { Keyboard, View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { ScalePressable } from "../ui/ScalePressable";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { PhotoViewer } from "./PhotoViewer";

export interface PhotoGridProps {
  photoPaths: readonly string[];
  /** Empty tiles for photos whose paths have not loaded. */
  placeholderCount?: number;
  /** The viewer shows their name, address and licence number. */
  captionFields?: StoreFields;
  /** Drawn over a photo's tile. */
  renderOverlay?: (path: string, index: number) => ReactNode;
  /** Fills the rest of the last line. */
  lastTile?: ReactNode;
}

/** Thumbnails in three columns. A tap opens the viewer. */
export function PhotoGrid({
  photoPaths,
  placeholderCount = 0,
  captionFields,
  renderOverlay,
  lastTile,
}: PhotoGridProps): ReactElement {
  const styles = useStyles();
  // The images arrive in a deferred render, so a screen's first frame needs only empty tiles.
  const hasImages = useDeferredValue(true, false);
  const isFocused = useIsFocused();
  // The viewer keeps the paths that it opened with, so that a live update does not shift its pages.
  const [selection, setSelection] = useState<{
    photoPaths: readonly string[];
    initialIndex: number;
  } | null>(null);

  function openViewer(initialIndex: number): void {
    Keyboard.dismiss();
    setSelection({ photoPaths, initialIndex });
  }

  return (
    <View style={styles.grid}>
      {photoPaths.map((path, index) => (
        <View key={path} style={styles.cell}>
          {hasImages ? (
            <ScalePressable
              aria-label={`View photo ${index + 1}`}
              onPress={() => openViewer(index)}
            >
              <PhotoThumbnail path={path} />
            </ScalePressable>
          ) : (
            <View style={styles.emptyTile} />
          )}
          {renderOverlay?.(path, index)}
        </View>
      ))}
      {Array.from({ length: placeholderCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          <PhotoThumbnail path={null} />
        </View>
      ))}
      {lastTile ? <View style={[styles.cell, styles.lastCell]}>{lastTile}</View> : null}
      {selection && isFocused && (
        <PhotoViewer
          {...selection}
          captionFields={captionFields}
          onClose={() => setSelection(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  lastCell: { flexGrow: 1 },
  emptyTile: { aspectRatio: 1, borderRadius: radii.panel, backgroundColor: colors.outline },
}));
