import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { ConfirmationButtons } from "./ConfirmationButtons";

interface ConfirmationSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** `onClose` follows once it has resolved. A rejection becomes a toast and the sheet stays open. */
  onConfirm: () => unknown;
  onClose: () => void;
}

export function ConfirmationSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  async function confirmAction(): Promise<void> {
    await onConfirm();
    onClose();
  }

  const footer = (
    <ConfirmationButtons
      variant={isDestructive ? "destructive" : "primary"}
      label={confirmLabel}
      cancelLabel={cancelLabel}
      onConfirm={confirmAction}
      onCancel={onClose}
    />
  );
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose} footer={footer}>
      <AppText variant="bodyLarge" color="secondary">
        {message}
      </AppText>
    </BottomSheet>
  );
}
