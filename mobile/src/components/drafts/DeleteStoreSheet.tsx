import type { ReactElement } from "react";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";

interface DeleteStoreSheetProps {
  isOpen: boolean;
  storeName: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function DeleteStoreSheet({
  storeName,
  ...sheetProps
}: DeleteStoreSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      {...sheetProps}
      title="Delete this store?"
      message={`${storeName} will be deleted with its photos and notes. This can't be undone.`}
      confirmLabel="Delete"
      isDestructive
    />
  );
}
