import type { ReactElement } from "react";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";

const CONTENT_MESSAGE =
  "The new store gets these details, and the photos and notes that you added with them. It starts as a draft.";

interface SaveAsNewStoreSheetProps {
  isOpen: boolean;
  /** Why the original store is absent. */
  code: string | null;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function SaveAsNewStoreSheet({
  code,
  ...sheetProps
}: SaveAsNewStoreSheetProps): ReactElement {
  const message =
    code === "STORE_TRANSFERRED"
      ? `${CONTENT_MESSAGE} The original stays with its new owner, so approvers may see yours as a duplicate.`
      : CONTENT_MESSAGE;
  return (
    <ConfirmationSheet
      {...sheetProps}
      title="Save as a new store?"
      message={message}
      confirmLabel="Create store"
    />
  );
}
