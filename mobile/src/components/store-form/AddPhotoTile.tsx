import type { ReactElement } from "react";
import { createThemedStyles } from "../../theme/theme";
import { MAX_COMPACT_FONT_SCALE } from "../../theme/typography";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";
import { Spinner } from "../ui/Spinner";

interface AddPhotoTileProps {
  isBusy: boolean;
  onPress: () => void;
}

export function AddPhotoTile({ isBusy, onPress }: AddPhotoTileProps): ReactElement {
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label="Add photo"
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.tile}
    >
      {isBusy ? <Spinner /> : <Icon name="camera" size={22} color="brand" />}
      <AppText
        variant="bodyStrong"
        color="brand"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {isBusy ? "Adding…" : "Add photo"}
      </AppText>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ tints, radii, spacing }) => ({
  tile: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.panel,
    backgroundColor: tints.brand,
  },
  label: { textAlign: "center" },
}));
