import type { StoreSummary } from "@awning/contract";
import { useIsFocused } from "expo-router";
import { type ReactElement, useState } from "react";
import { useCloseRequest } from "../../hooks/ui/useCloseRequest";
import { useIsOnline } from "../../hooks/useIsOnline";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { OFFLINE_TRANSFER_MESSAGE } from "./transfer-text";
import { TransferSheet } from "./TransferSheet";

interface TransferBarProps {
  stores: StoreSummary[];
  onDeselect: (storeIds: string[]) => void;
  /** Called after a transfer, and for the system back action. */
  onEndSelection: () => void;
}

export function TransferBar({
  stores,
  onDeselect,
  onEndSelection,
}: TransferBarProps): ReactElement {
  const isOnline = useIsOnline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useCloseRequest(useIsFocused() && !isSheetOpen, onEndSelection);

  const emptyReason = stores.length === 0 ? "Select the stores to transfer." : null;
  const disabledReason = isOnline ? emptyReason : OFFLINE_TRANSFER_MESSAGE;
  return (
    <>
      <ActionBar disabledReason={disabledReason}>
        <Button
          label="Transfer"
          icon="repeat"
          isDisabled={disabledReason !== null}
          onPress={() => setIsSheetOpen(true)}
        />
      </ActionBar>
      <TransferSheet
        isOpen={isSheetOpen}
        stores={stores}
        onDeselect={onDeselect}
        onClose={() => setIsSheetOpen(false)}
        onTransferred={onEndSelection}
      />
    </>
  );
}
