import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import { useAnnouncement } from "../../hooks/ui/useAnnouncement";
import type { ConflictChoice } from "../../sync/drafts/draft-actions";
import type { FieldConflict } from "../../sync/drafts/field-changes";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { IconTile } from "../ui/IconTile";
import { ConflictOptions } from "./ConflictOptions";
import { DiscardDraftButton } from "./DiscardDraftButton";

const TITLE = "Also changed on another device";

/** Includes both values, so that a choice does not carry over to a value that arrives later. */
function getConflictKey(conflict: FieldConflict): string {
  return JSON.stringify(conflict);
}

interface ConflictCardProps {
  storeId: string;
  conflicts: FieldConflict[];
  queuedPhotoCount: number;
}

export function ConflictCard({
  storeId,
  conflicts,
  queuedPhotoCount,
}: ConflictCardProps): ReactElement {
  const { resolveConflicts } = useDraftQueue();
  const [sideByKey, setSideByKey] = useState<Record<string, ConflictChoice["side"]>>({});
  const choices = conflicts.flatMap((conflict) => {
    const side = sideByKey[getConflictKey(conflict)];
    return side ? { ...conflict, side } : [];
  });
  useAnnouncement(TITLE);

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <IconTile icon="smartphone" variant="warning" />
        <View style={styles.fill}>
          <AppText role="heading" aria-level={2} variant="rowTitle">
            {TITLE}
          </AppText>
          <AppText variant="subtitle" color="secondary">
            Choose what to keep. All other changes from both devices are kept.
          </AppText>
        </View>
      </View>
      {conflicts.map((conflict) => {
        const key = getConflictKey(conflict);
        return (
          <ConflictOptions
            key={key}
            conflict={conflict}
            selectedSide={sideByKey[key]}
            onSelect={(side) => setSideByKey((sides) => ({ ...sides, [key]: side }))}
          />
        );
      })}
      <View style={styles.actions}>
        <DiscardDraftButton storeId={storeId} queuedPhotoCount={queuedPhotoCount} />
        <Button
          label="Keep selected"
          isDisabled={choices.length < conflicts.length}
          onPress={() => resolveConflicts(storeId, choices)}
          style={styles.fill}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  line: { flexDirection: "row", gap: SPACING.md },
  actions: { flexDirection: "row", alignItems: "center", gap: SPACING.xl, paddingLeft: SPACING.xs },
  fill: { flex: 1 },
});
