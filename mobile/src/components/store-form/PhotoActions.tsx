import type { ReactElement } from "react";
import { View } from "react-native";
import { VIEWER_COLORS } from "../../theme/colors";
import { createThemedStyles } from "../../theme/theme";
import { MAX_COMPACT_FONT_SCALE } from "../../theme/typography";
import { AppText } from "../ui/AppText";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";

interface PhotoActionsProps {
  index: number;
  isFlagged: boolean;
  isReplacing: boolean;
  /** True while any photo is being picked or compressed. */
  isPickerBusy: boolean;
  onReplace: () => void;
  onRemove: () => void;
}

/** The buttons over one photo of the form. */
export function PhotoActions({
  index,
  isFlagged,
  isReplacing,
  isPickerBusy,
  onReplace,
  onRemove,
}: PhotoActionsProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {isFlagged && <View style={styles.flagOutline} />}
      <View style={styles.removeButton}>
        {/* After a removal the next photo's button moves under the finger. */}
        <DoubleTapGuard key={index}>
          <ScalePressable
            aria-label={`Remove photo ${index + 1}`}
            disabled={isReplacing}
            onPress={onRemove}
            style={styles.removeTarget}
          >
            <View style={[styles.control, styles.removeCircle]}>
              <Icon name="x" size={16} color="white" />
            </View>
          </ScalePressable>
        </DoubleTapGuard>
      </View>
      <ScalePressable
        aria-label={`Replace ${isFlagged ? "marked photo" : "photo"} ${index + 1}`}
        aria-busy={isReplacing}
        disabled={isPickerBusy}
        onPress={onReplace}
        style={styles.replaceTarget}
      >
        <View style={[styles.control, styles.replaceLabel, isFlagged && styles.flagged]}>
          <AppText
            variant="chip"
            color={isFlagged ? "onBrand" : "white"}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {isReplacing ? "Adding…" : "Replace"}
          </AppText>
        </View>
      </ScalePressable>
    </>
  );
}

const useStyles = createThemedStyles(({ foregrounds, radii, sizes, spacing }) => ({
  control: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: VIEWER_COLORS.control,
  },
  flagged: { backgroundColor: foregrounds.info },
  flagOutline: {
    position: "absolute",
    inset: 0,
    borderWidth: 2.5,
    borderColor: foregrounds.info,
    borderRadius: radii.panel + spacing.xs,
    pointerEvents: "none",
  },
  removeButton: { position: "absolute", top: 0, right: 0 },
  removeTarget: { width: sizes.touchTarget, height: sizes.touchTarget, padding: 9 },
  removeCircle: { flex: 1 },
  replaceTarget: {
    position: "absolute",
    right: 0,
    bottom: 0,
    maxWidth: "100%",
    height: sizes.touchTarget,
    padding: 9,
  },
  replaceLabel: { flex: 1, paddingHorizontal: spacing.sm },
}));
