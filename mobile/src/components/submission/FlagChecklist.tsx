import type { ReactElement } from "react";
import { View } from "react-native";
import type { FlagItem, FlagTarget } from "../../lib/stores/flags";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";

interface FlagChecklistProps {
  items: readonly FlagItem[];
  /** Should scroll to the field, or to the photos. */
  onSelect: (target: FlagTarget) => void;
}

/** The flagged items, each with a check mark once it has changed. For a tinted or dark surface. */
export function FlagChecklist({ items, onSelect }: FlagChecklistProps): ReactElement | null {
  const styles = useStyles();
  if (items.length === 0) return null;
  return (
    <View role="group" aria-label="Marked for fixing" style={styles.list}>
      {items.map(({ key, target, label, isChanged }) => (
        <ScalePressable
          key={key}
          aria-label={`${label}, ${isChanged ? "changed" : "marked"}`}
          onPress={() => onSelect(target)}
          style={styles.target}
        >
          <View style={styles.item}>
            <Icon
              name={isChanged ? "check" : "flag"}
              size={15}
              color={isChanged ? "success" : "info"}
            />
            <AppText variant="bodyStrong" color={isChanged ? "success" : "info"}>
              {label}
            </AppText>
          </View>
        </ScalePressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, elevations, radii, spacing }) => ({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  target: { paddingVertical: spacing.xs },
  item: {
    ...elevations.control,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
}));
