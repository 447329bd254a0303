import { STORE_FIELD_NAMES, type ApplicationFlags } from "@awning/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SHORT_FIELD_LABELS } from "../../lib/stores/field-labels";
import { toggleValue } from "../../lib/toggle-value";
import { createThemedStyles } from "../../theme/theme";
import { PhotoThumbnail } from "../photos/PhotoThumbnail";
import { AppText } from "../ui/AppText";
import { FilterChip } from "../ui/FilterChip";
import { FilterChipGroup } from "../ui/FilterChipGroup";
import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";

interface FlagFieldsProps {
  photoPaths: readonly string[];
  flags: ApplicationFlags;
  onChange: (flags: ApplicationFlags) => void;
}

export function FlagFields({ photoPaths, flags, onChange }: FlagFieldsProps): ReactElement {
  const styles = useStyles();
  const { flaggedFields, flaggedPhotoPaths } = flags;

  function renderPhoto(path: string, index: number): ReactElement {
    const isFlagged = flaggedPhotoPaths.includes(path);
    return (
      <ScalePressable
        key={path}
        role="checkbox"
        aria-label={`Photo ${index + 1}`}
        aria-checked={isFlagged}
        onPress={() =>
          onChange({
            ...flags,
            flaggedPhotoPaths: toggleValue(photoPaths, flaggedPhotoPaths, path),
          })
        }
        style={[styles.photo, isFlagged && styles.flaggedPhoto]}
      >
        <PhotoThumbnail path={path} />
        <View style={[styles.checkMark, isFlagged && styles.flaggedCheckMark]}>
          {isFlagged && <Icon name="check" size={14} color="onBrand" />}
        </View>
      </ScalePressable>
    );
  }

  return (
    <View style={styles.fields}>
      <AppText variant="label" color="secondary">
        What needs fixing? Optional
      </AppText>
      {photoPaths.length > 0 && (
        <View role="group" aria-label="Photos that need fixing" style={styles.photos}>
          {photoPaths.map(renderPhoto)}
        </View>
      )}
      <FilterChipGroup label="Details that need fixing" layout="wrap">
        {STORE_FIELD_NAMES.map((fieldName) => (
          <FilterChip
            key={fieldName}
            role="checkbox"
            label={SHORT_FIELD_LABELS[fieldName]}
            isSelected={flaggedFields.includes(fieldName)}
            onPress={() =>
              onChange({
                ...flags,
                flaggedFields: toggleValue(STORE_FIELD_NAMES, flaggedFields, fieldName),
              })
            }
          />
        ))}
      </FilterChipGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  fields: { gap: spacing.xs },
  photos: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -spacing.xs },
  // borderWidth + padding is constant, so the photo does not move when it is flagged.
  photo: { width: 73, padding: spacing.xs, borderRadius: radii.card },
  flaggedPhoto: { padding: 2, borderWidth: 2, borderColor: colors.brandFill },
  checkMark: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.fieldOutline,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  flaggedCheckMark: {
    top: 6,
    right: 6,
    borderColor: colors.brandFill,
    backgroundColor: colors.brandFill,
  },
}));
