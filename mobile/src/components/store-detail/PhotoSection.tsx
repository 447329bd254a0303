import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/dimensions";
import { PhotoGrid, type PhotoGridProps } from "../photos/PhotoGrid";
import { AppText } from "../ui/AppText";
import { Section } from "../ui/Section";

interface PhotoSectionProps extends Omit<PhotoGridProps, "lastTile"> {
  /** Shown below the grid. */
  note?: string | null;
}

export function PhotoSection({ note, ...gridProps }: PhotoSectionProps): ReactElement {
  const photoCount = gridProps.photoPaths.length + (gridProps.placeholderCount ?? 0);
  const caption = photoCount === 0 ? "No photos" : note;
  return (
    <Section title="Photos" detail={photoCount || undefined}>
      <View style={styles.content}>
        {photoCount > 0 && <PhotoGrid {...gridProps} />}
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
