import { getDeletionError, STORE_FIELD_LABELS } from "@awning/contract";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useDeleteStore } from "../../hooks/drafts/useDeleteStore";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import { isStoreAbsent, useFailureCode } from "../../hooks/drafts/useFailureCode";
import { useLocalState } from "../../hooks/drafts/useLocalState";
import { formatCount } from "../../lib/format-text";
import { findUnseenContent, type UnseenContent } from "../../sync/drafts/draft-deletion";
import { InlineNotice } from "../ui/InlineNotice";
import { TextButton } from "../ui/TextButton";
import { DeleteStoreSheet } from "./DeleteStoreSheet";
import type { FailureNoticeProps } from "./EditFailureNotice";
import { getFailureMessage } from "./failure-messages";
import { getSyncLabel } from "./sync-labels";

function getConflictMessage(content: UnseenContent | null | undefined): string {
  if (!content) return "This store has changed since you deleted it.";
  const { fieldNames, photoCount, noteCount } = content;
  const items = [
    ...fieldNames.map((name) => STORE_FIELD_LABELS[name].toLowerCase()),
    photoCount > 0 && formatCount(photoCount, "photo"),
    noteCount > 0 && formatCount(noteCount, "note"),
  ];
  return `This store has changes from another device: ${items.filter(Boolean).join(", ")}.`;
}

export function DeletionFailureNotice({ store, syncState }: FailureNoticeProps): ReactElement {
  const draftQueue = useDraftQueue();
  const deleteStore = useDeleteStore();
  const draft = useLocalState().draftByStoreId.get(store.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const code = useFailureCode(store.id, syncState.code);
  const isAbsent = isStoreAbsent(code);
  const message =
    code === "REVISION_CONFLICT"
      ? getConflictMessage(draft && findUnseenContent(draft, store))
      : getFailureMessage(code);

  return (
    <InlineNotice
      variant="error"
      icon="alert-circle"
      title={getSyncLabel(syncState)}
      message={message}
    >
      {isAbsent ? (
        <TextButton
          label="Remove from this phone"
          onPress={() => draftQueue.discardDraft(store.id).then(() => router.dismissAll())}
        />
      ) : (
        <TextButton label="Keep store" onPress={() => draftQueue.cancelDeletion(store.id)} />
      )}
      {!isAbsent && code !== "ROLE_MISSING" && !getDeletionError(store) && (
        <TextButton label="Delete anyway" onPress={() => setIsConfirming(true)} />
      )}
      <DeleteStoreSheet
        isOpen={isConfirming}
        storeName={store.name}
        onConfirm={() => deleteStore(store).then(() => router.dismissAll())}
        onClose={() => setIsConfirming(false)}
      />
    </InlineNotice>
  );
}
