import { type ReactElement, useState } from "react";
import { useDraftQueue } from "../../hooks/drafts/useDraftQueue";
import { formatCount } from "../../lib/format-text";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { TextButton } from "../ui/TextButton";

interface DiscardDraftButtonProps {
  storeId: string;
  queuedPhotoCount: number;
}

export function DiscardDraftButton({
  storeId,
  queuedPhotoCount,
}: DiscardDraftButtonProps): ReactElement {
  const { discardDraft } = useDraftQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const photoClause =
    queuedPhotoCount > 0 ? `, including ${formatCount(queuedPhotoCount, "photo")},` : "";
  return (
    <>
      <TextButton label="Discard" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Discard your changes?"
        message={`The changes that weren't uploaded${photoClause} will be deleted from this phone.`}
        confirmLabel="Discard changes"
        isDestructive
        onConfirm={() => discardDraft(storeId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
