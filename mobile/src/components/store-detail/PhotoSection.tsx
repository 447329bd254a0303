import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { hasUnchangedFlag } from "../../lib/stores/flags";
import { SPACING } from "../../theme/dimensions";
import { PhotoGrid, type PhotoGridProps } from "../photos/PhotoGrid";
import { AppText } from "../ui/AppText";
import { Section } from "../ui/Section";
import type { FlagProps } from "./flag-props";
import { PhotoChip } from "./PhotoChip";

interface PhotoSectionProps extends Omit<PhotoGridProps, "lastTile">, FlagProps {
  /** Shown below the grid. */
  note?: string | null;
}

export function PhotoSection({
  note,
  flagItems = [],
  setFieldView,
  renderOverlay,
  ...gridProps
}: PhotoSectionProps): ReactElement {
  const photoCount = gridProps.photoPaths.length + (gridProps.placeholderCount ?? 0);
  const caption = photoCount === 0 ? "No photos" : note;
  return (
    <Section
      ref={(view) => setFieldView?.("photoPaths", view)}
      title="Photos"
      detail={photoCount || undefined}
    >
      <View style={styles.content}>
        {photoCount > 0 && (
          <PhotoGrid
            {...gridProps}
            renderOverlay={(path, index) =>
              hasUnchangedFlag(flagItems, path) ? (
                <PhotoChip label="Marked" variant="info" />
              ) : (
                renderOverlay?.(path, index)
              )
            }
          />
        )}
        {caption ? (
          <AppText color="secondary" style={styles.caption}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs },
});
