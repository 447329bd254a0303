import type { ReactElement } from "react";
import { Button, type ButtonProps } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { DoubleTapGuard } from "./DoubleTapGuard";

interface ConfirmationButtonsProps extends Omit<ButtonProps, "onPress"> {
  cancelLabel?: string;
  onConfirm: ButtonProps["onPress"];
  onCancel: () => void;
}

/** A sheet's footer: Cancel, then the button that the other props describe. */
export function ConfirmationButtons({
  cancelLabel = "Cancel",
  onConfirm,
  onCancel,
  ...buttonProps
}: ConfirmationButtonsProps): ReactElement {
  return (
    <DoubleTapGuard>
      <ButtonRow>
        <Button variant="neutral" label={cancelLabel} onPress={onCancel} />
        <Button {...buttonProps} onPress={onConfirm} />
      </ButtonRow>
    </DoubleTapGuard>
  );
}
