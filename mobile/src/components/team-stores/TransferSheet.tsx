import { canReceiveStores, type StoreSummary, type TransferRequest } from "@awning/contract";
import type { ReactElement } from "react";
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
import {
  describeSelection,
  describeSkippedStores,
  getTransferErrorMessage,
  OFFLINE_TRANSFER_MESSAGE,
} from "./transfer-text";

interface TransferSheetProps {
  isOpen: boolean;
  stores: StoreSummary[];
  onClose: () => void;
  onTransferred: () => void;
}

export function TransferSheet({
  isOpen,
  stores,
  onClose,
  onTransferred,
}: TransferSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const userId = useProfile().id;
  const members = useTeamMembers().data ?? [];

  function getMemberName(memberId: string): string {
    return members.find(({ id }) => id === memberId)?.name ?? "the new owner";
  }

  function reportTransfer({ storeIds, toUserId }: TransferRequest): void {
    playHaptic("success");
    showToast(`${formatCount(storeIds.length, "store")} transferred to ${getMemberName(toUserId)}`);
    onTransferred();
  }

  const { control, targetId, transferCount, error, isPending, submitForm } = useTransferForm(
    stores,
    reportTransfer,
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
      <AppText color="secondary">{describeSelection(stores)}</AppText>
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
    </BottomSheet>
  );
}
