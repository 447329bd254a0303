import { type ReactElement, use, useEffect, useRef } from "react";
import { View } from "react-native";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "./AppText";
import { RevealChipContext } from "./FilterChipGroup";
import { ScalePressable } from "./ScalePressable";

interface FilterChipProps {
  label: string;
  count?: number;
  isSelected: boolean;
  onPress: () => void;
  /** "checkbox" where several chips can be selected together. */
  role?: "radio" | "checkbox";
}

export function FilterChip({
  label,
  count,
  isSelected,
  onPress,
  role = "radio",
}: FilterChipProps): ReactElement {
  const styles = useStyles();
  const chipRef = useRef<View>(null);
  const revealChip = use(RevealChipContext);

  // A link can select a chip that is outside the viewport.
  useEffect(() => {
    if (isSelected && chipRef.current) revealChip?.(chipRef.current);
  }, [isSelected, revealChip]);

  return (
    <ScalePressable
      role={role}
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View ref={chipRef} style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="bodyStrong" color={isSelected ? "onBrand" : "primary"}>
          {label}
        </AppText>
        {count !== undefined && (
          <AppText variant="label" color={isSelected ? "onBrand" : "secondary"}>
            {count}
          </AppText>
        )}
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, elevations, radii, spacing }) => ({
  target: { paddingVertical: spacing.xs },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...elevations.control,
  },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
}));
