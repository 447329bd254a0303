import { type ReactElement, useState } from "react";
import { DeleteStoreSheet } from "../drafts/DeleteStoreSheet";
import { Button } from "../ui/Button";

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
      <DeleteStoreSheet
        isOpen={isConfirming}
        storeName={storeName}
        onConfirm={onDelete}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
