import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import { useFailureCode } from "../../hooks/drafts/useFailureCode";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { QueuedNote } from "../../sync/drafts/draft-schemas";
import { SPACING } from "../../theme/dimensions";
import { AppText } from "../ui/AppText";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { RowContainer } from "../ui/RowContainer";
import { TextButton } from "../ui/TextButton";
import { getFailureMessage } from "./failure-messages";

function getStatusText(code: string | null, isOnline: boolean): string {
  if (!code) return isOnline ? "Uploading…" : "Will upload when you have a signal";
  // A leader never owned a member's store, so for them a move to another team looks like a deletion.
  return `Couldn't upload. ${getFailureMessage(code === "STORE_DELETED" ? "NOT_FOUND" : code)}`;
}

/** A note that is only on this phone, for a `RowGroup`. */
export function QueuedNoteRow({
  storeId,
  note,
}: {
  storeId: string;
  note: QueuedNote;
}): ReactElement {
  const { retryNote, discardNote } = useDraftQueue();
  const isOnline = useIsOnline();
  const code = useFailureCode(storeId, note.failure?.code ?? null);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <RowContainer>
      <View style={styles.lines}>
        <AppText selectable>{note.text}</AppText>
        <AppText variant="label" color={code ? "error" : "info"}>
          {getStatusText(code, isOnline)}
        </AppText>
        {code !== null && (
          <View style={styles.actions}>
            <TextButton label="Retry" onPress={() => retryNote(storeId, note.id)} />
            <TextButton label="Discard" onPress={() => setIsConfirming(true)} />
          </View>
        )}
      </View>
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Discard this note?"
        message="It wasn't uploaded, and will be deleted from this phone."
        confirmLabel="Discard note"
        isDestructive
        onConfirm={() => discardNote(storeId, note.id)}
        onClose={() => setIsConfirming(false)}
      />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", gap: SPACING.xl, marginBottom: -SPACING.sm },
});
