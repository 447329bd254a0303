import { STORE_FIELD_LABELS, type FieldChange, type SnapshotDiff } from "@awning/contract";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { formatFieldValue } from "../../lib/stores/field-labels";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";

function formatPhotoChanges({ addedPhotoPaths, removedPhotoPaths }: SnapshotDiff): string {
  return [
    addedPhotoPaths.length > 0 && `${addedPhotoPaths.length} added`,
    removedPhotoPaths.length > 0 && `${removedPhotoPaths.length} removed`,
  ]
    .filter(Boolean)
    .join(", ");
}

function FieldChangeView({ fieldName, previousValue, currentValue }: FieldChange): ReactElement {
  const label = STORE_FIELD_LABELS[fieldName];
  const previousText = formatFieldValue(fieldName, previousValue);
  const currentText = formatFieldValue(fieldName, currentValue);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} changed from ${previousText} to ${currentText}`}
    >
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      <AppText>
        <AppText color="secondary" style={styles.previousValue}>
          {previousText}
        </AppText>
        {" → "}
        <AppText variant="bodyStrong">{currentText}</AppText>
      </AppText>
    </View>
  );
}

/** Lists each change as "old → new". It has no background: put it in a `Card` or an `InsetPanel`. */
export function SnapshotDiffView({ diff }: { diff: SnapshotDiff }): ReactElement {
  const photoChanges = formatPhotoChanges(diff);
  return (
    <View style={styles.changes}>
      {diff.fieldChanges.map((change) => (
        <FieldChangeView key={change.fieldName} {...change} />
      ))}
      {photoChanges ? (
        <View accessible>
          <AppText variant="label" color="secondary">
            Photos
          </AppText>
          <AppText>{photoChanges}</AppText>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  changes: { gap: SPACING.sm },
  previousValue: { textDecorationLine: "line-through" },
});
