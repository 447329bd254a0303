import { getChangesSinceApproval, type StoreDetail } from "@awning/contract";
import type { ReactElement } from "react";
import { useStoreActions } from "../../hooks/store-detail/useStoreActions";
import { formatCount } from "../../lib/format-text";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";

interface UndoChangesSheetProps {
  store: StoreDetail;
  onClose: () => void;
}

/** Confirms the return to the approved snapshot. It is open while it is mounted. */
export function UndoChangesSheet({ store, onClose }: UndoChangesSheetProps): ReactElement {
  const { restoreStore } = useStoreActions(store.id);
  const addedPhotoCount = getChangesSinceApproval(store)?.addedPhotoPaths.length ?? 0;
  const photoWarning =
    addedPhotoCount > 0 ? ` ${formatCount(addedPhotoCount, "newer photo")} will be removed.` : "";
  return (
    <ConfirmationSheet
      isOpen
      title="Undo these changes?"
      message={`The store goes back to its approved details and photos.${photoWarning}`}
      confirmLabel="Undo all changes"
      isDestructive
      onConfirm={() => restoreStore(store.revision)}
      onClose={onClose}
    />
  );
}
