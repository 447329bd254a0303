import { getAllowedActions, getLatestApplicationStatus, type StoreAction } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useStoreActions } from "../../hooks/store-detail/useStoreActions";
import type { StoreView } from "../../sync/drafts/store-view";
import { ActionBar } from "../ui/ActionBar";
import { Button, type ButtonProps } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { StoreChangedSheet } from "./StoreChangedSheet";
import { getSubmitConfirmation } from "./submit-confirmation";

function getDisabledReason(store: StoreView, isOnline: boolean): string | null {
  const isPending = getLatestApplicationStatus(store) === "pending";
  if (!isOnline) return `You need a connection to ${isPending ? "withdraw" : "submit"}.`;
  if (isPending || !store.hasQueuedDraft) return null;
  if (store.syncState?.kind === "conflict") return "Choose what to keep before you submit.";
  return store.syncState?.kind === "failed"
    ? "Fix the upload problem before you submit."
    : "You can submit when the upload has finished.";
}

interface StoreActionBarProps {
  store: StoreView;
  hasUnfinishedEdit: boolean;
  onEdit: () => void;
}

/** The owner's actions. Mount it again when the store's status changes, which closes its sheets. */
export function StoreActionBar({
  store,
  hasUnfinishedEdit,
  onEdit,
}: StoreActionBarProps): ReactElement | null {
  const isOnline = useIsOnline();
  const storeActions = useStoreActions(store.id);
  const [isConfirming, setIsConfirming] = useState(false);
  const actions = getAllowedActions(store);
  if (actions.length === 0) return null;

  const application = store.latestApplication;
  const disabledReason = getDisabledReason(store, isOnline);
  const isDisabled = disabledReason !== null;
  const submitConfirmation = getSubmitConfirmation(store, hasUnfinishedEdit);
  const submitStore = (): Promise<unknown> => storeActions.submitStore({ shownStore: store });
  // During a conflict, the screen's main action is the choice.
  const hasPrimaryAction = store.syncState?.kind !== "conflict";
  const openSheet = (): void => setIsConfirming(true);
  const sheetProps = { isOpen: isConfirming, onClose: () => setIsConfirming(false) };
  const buttons: Record<StoreAction, ButtonProps> = {
    edit: { label: "Edit", onPress: onEdit },
    editAndResubmit: { label: "Edit and resubmit", onPress: onEdit },
    submit: {
      label: "Submit application",
      isDisabled,
      onPress: submitConfirmation ? openSheet : submitStore,
    },
    withdraw: { label: "Withdraw", variant: "neutral", isDisabled, onPress: openSheet },
  };

  return (
    <DoubleTapGuard key={actions.join()}>
      <ActionBar disabledReason={disabledReason}>
        {actions
          .map((action, index) => (
            <Button
              key={action}
              variant={index === 0 && hasPrimaryAction ? "primary" : "neutral"}
              {...buttons[action]}
            />
          ))
          .reverse()}
      </ActionBar>
      {application?.status === "pending" ? (
        <ConfirmationSheet
          {...sheetProps}
          title="Withdraw this application?"
          message="It leaves the approvers' queue. You can then edit the store and submit it again."
          confirmLabel="Withdraw application"
          isDestructive
          onConfirm={() => storeActions.withdrawStore(application.id)}
        />
      ) : (
        submitConfirmation && (
          <ConfirmationSheet {...sheetProps} {...submitConfirmation} onConfirm={submitStore} />
        )
      )}
      <StoreChangedSheet {...storeActions} />
    </DoubleTapGuard>
  );
}
