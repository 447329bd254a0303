import { STORE_FIELD_LABELS } from "@awning/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { formatFieldValue } from "../../lib/stores/field-labels";
import type { ConflictChoice } from "../../sync/drafts/draft-actions";
import type { FieldConflict } from "../../sync/drafts/field-changes";
import { createThemedStyles } from "../../theme/theme";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { ScalePressable } from "../ui/ScalePressable";

type Side = ConflictChoice["side"];

interface ConflictOptionsProps {
  conflict: FieldConflict;
  selectedSide: Side | undefined;
  onSelect: (side: Side) => void;
}

/** The two values of one conflicting field, as radio buttons. */
export function ConflictOptions({
  conflict: { fieldName, localValue, serverValue },
  selectedSide,
  onSelect,
}: ConflictOptionsProps): ReactElement {
  const styles = useStyles();
  const fieldLabel = STORE_FIELD_LABELS[fieldName];

  function renderOption(side: Side, sideLabel: string, value: string | null): ReactElement {
    const isSelected = side === selectedSide;
    const text = formatFieldValue(fieldName, value);
    return (
      <ScalePressable
        role="radio"
        aria-checked={isSelected}
        aria-label={`${sideLabel}: ${text}`}
        onPress={() => onSelect(side)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <Icon
          name={isSelected ? "check-circle" : "circle"}
          color={isSelected ? "brand" : "tertiary"}
        />
        <View style={styles.lines}>
          <AppText variant="rowTitle">{text}</AppText>
          <AppText variant="subtitle" color="secondary">
            {sideLabel}
          </AppText>
        </View>
      </ScalePressable>
    );
  }

  return (
    <View role="radiogroup" aria-label={fieldLabel} style={styles.group}>
      <AppText variant="label" color="secondary">
        {fieldLabel}
      </AppText>
      {renderOption("local", "This phone", localValue)}
      {renderOption("server", "Other device", serverValue)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, foregrounds, tints, radii, spacing }) => ({
  group: { gap: 6 },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
  },
  selectedOption: { borderColor: foregrounds.brand, backgroundColor: tints.brand },
  lines: { flex: 1 },
}));
