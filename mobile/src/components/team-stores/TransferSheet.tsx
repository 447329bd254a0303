import { canReceiveStores, type StoreSummary, type TransferRequest } from "@awning/contract";
import type { ReactElement } from "react";
import { useFallbackToast } from "../../hooks/ui/useFallbackToast";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useProfile } from "../../hooks/useProfile";
import { useTeamMembers } from "../../hooks/team-stores/useTeamMembers";
import { useTransferForm } from "../../hooks/team-stores/useTransferForm";
import { formatCount } from "../../lib/format-text";
import { playHaptic } from "../../lib/haptics";
import { showToast } from "../../state/toast";
import { AppText } from "../ui/AppText";
import { BottomSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { DisabledReason } from "../ui/DisabledReason";
import { FormSelectField } from "../ui/FormSelectField";
import { InlineNotice } from "../ui/InlineNotice";
import { ReasonField } from "../ui/ReasonField";
import { createMemberOptions } from "./member-options";
import { SelectedStores } from "./SelectedStores";
import {
  describeSelection,
  describeSkippedStores,
  getMissingStoreIds,
  getTransferErrorMessage,
  OFFLINE_TRANSFER_MESSAGE,
} from "./transfer-text";

interface TransferSheetProps {
  isOpen: boolean;
  stores: StoreSummary[];
  onDeselect: (storeIds: string[]) => void;
  onClose: () => void;
  onTransferred: () => void;
}

export function TransferSheet({
  isOpen,
  stores,
  onDeselect,
  onClose,
  onTransferred,
}: TransferSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const userId = useProfile().id;
  const members = useTeamMembers().data ?? [];
  const showFallbackToast = useFallbackToast(isOpen);

  function getMemberName(memberId: string): string {
    return members.find(({ id }) => id === memberId)?.name ?? "the new owner";
  }

  function reportTransfer({ storeIds, toUserId }: TransferRequest): void {
    playHaptic("success");
    showToast(`${formatCount(storeIds.length, "store")} transferred to ${getMemberName(toUserId)}`);
    onTransferred();
  }

  function reportFailure(cause: unknown): void {
    onDeselect(getMissingStoreIds(cause));
    showFallbackToast(getTransferErrorMessage(cause));
  }

  const { control, targetId, transferCount, error, isPending, submitForm } = useTransferForm(
    stores,
    { onTransferred: reportTransfer, onFailed: reportFailure },
  );
  const skippedCount = stores.length - transferCount;

  const footer = (
    <>
      {!isOnline && <DisabledReason>{OFFLINE_TRANSFER_MESSAGE}</DisabledReason>}
      <Button
        label={`Transfer ${formatCount(transferCount, "store")}`}
        isDisabled={!isOnline || transferCount === 0}
        isLoading={isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <BottomSheet isOpen={isOpen} title="Transfer stores" onClose={onClose} footer={footer}>
      {error && (
        <InlineNotice
          variant="error"
          icon="alert-circle"
          message={getTransferErrorMessage(error)}
        />
      )}
      <FormSelectField
        control={control}
        name="toUserId"
        label="New owner"
        placeholder="Choose a member"
        options={createMemberOptions(members.filter(canReceiveStores), userId)}
      />
      {skippedCount > 0 && (
        <InlineNotice
          variant="warning"
          icon="info"
          message={describeSkippedStores(getMemberName(targetId), skippedCount, transferCount)}
        />
      )}
      <ReasonField control={control} name="reason" label="Reason (optional)" />
      <AppText color="secondary">{describeSelection(stores)}</AppText>
      {stores.length > 0 && (
        <SelectedStores stores={stores} isDisabled={isPending} onDeselect={onDeselect} />
      )}
    </BottomSheet>
  );
}
