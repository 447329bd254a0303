import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { DoubleTapGuard } from "./DoubleTapGuard";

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
  cancelLabel = "Cancel",
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  async function confirmAction(): Promise<void> {
    await onConfirm();
    onClose();
  }

  const footer = (
    <DoubleTapGuard>
      <ButtonRow>
        <Button variant="neutral" label={cancelLabel} onPress={onClose} />
        <Button
          variant={isDestructive ? "destructive" : "primary"}
          label={confirmLabel}
          onPress={confirmAction}
        />
      </ButtonRow>
    </DoubleTapGuard>
  );
  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose} footer={footer}>
      <AppText variant="bodyLarge" color="secondary">
        {message}
      </AppText>
    </BottomSheet>
  );
}
