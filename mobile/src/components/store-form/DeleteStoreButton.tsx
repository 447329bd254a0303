import { type ReactElement, useState } from "react";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";

interface DeleteStoreButtonProps {
  storeName: string;
  onDelete: () => Promise<void>;
}

export function DeleteStoreButton({ storeName, onDelete }: DeleteStoreButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
        icon="trash-2"
        label="Delete store"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        title="Delete this store?"
        message={`${storeName} and its photos will be deleted. This can't be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
