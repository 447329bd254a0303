import { buildPhotoPath } from "@awning/contract";
import { memo, type ReactElement, useState } from "react";
import { useLocalDrafts } from "../../hooks/drafts/useLocalDrafts";
import type { UnfinishedForm } from "../../hooks/store-list/useStoreList";
import { openStoreForm } from "../../lib/stores/navigation";
import { Avatar } from "../ui/Avatar";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { ListRow } from "../ui/ListRow";
import { StatusChip } from "../ui/StatusChip";

/** A form on which the user has not pressed Save. A press resumes it, or offers to discard it. */
export const LocalDraftRow = memo(function LocalDraftRow({
  draft,
  isResumable,
}: UnfinishedForm): ReactElement {
  const { storeId, base, values } = draft;
  const { discardLocalDraft } = useLocalDrafts();
  const [isConfirming, setIsConfirming] = useState(false);
  const [photoId] = draft.addedPhotoIds;
  const name = values.name.trim() || (base?.fields.name ?? "Unnamed store");
  const imagePath = photoId ? buildPhotoPath(storeId, photoId) : null;
  const resumeNote = base ? "Tap to continue editing" : "Tap to continue";

  function openDraft(): void {
    if (!isResumable) setIsConfirming(true);
    else openStoreForm(storeId, base === null);
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={values.district || "No district yet"}
        note={isResumable ? resumeNote : "Can't be edited now"}
        noteColor={isResumable ? "secondary" : "error"}
        leading={<Avatar id={storeId} name={name} imagePath={imagePath} />}
        chips={<StatusChip label="Unfinished" />}
        onPress={openDraft}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Discard your changes?"
        message={`${name} was submitted, transferred, suspended or closed after you started editing, so these changes can't be saved now.`}
        confirmLabel="Discard"
        cancelLabel="Keep"
        isDestructive
        onConfirm={() => discardLocalDraft(storeId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
});
