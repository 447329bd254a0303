import { matchesApprovedSnapshot } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { useSubmissionNote } from "../../hooks/drafts/useSubmissionNote";
import { useStoreActions } from "../../hooks/store-detail/useStoreActions";
import { useSubmissionCheck } from "../../hooks/submission/useSubmissionCheck";
import { useIsPastFirstFrame } from "../../hooks/ui/useIsPastFirstFrame";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { StoreView } from "../../sync/drafts/store-view";
import { SubmitConfirmationSheet } from "../submission/SubmitConfirmationSheet";
import { ActionBar } from "../ui/ActionBar";
import { Button, type ButtonProps } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { type BarAction, getDisabledReason } from "./store-action-state";
import { StoreChangedSheet } from "./StoreChangedSheet";

interface StoreActionBarProps {
  store: StoreView;
  actions: BarAction[];
  hasUnfinishedEdit: boolean;
  undoAction: ButtonProps;
  onEdit: () => void;
}

/** The owner's actions. Mount it again when the store's status changes, which closes its sheets. */
export function StoreActionBar({
  store,
  actions,
  hasUnfinishedEdit,
  undoAction,
  onEdit,
}: StoreActionBarProps): ReactElement {
  const storeActions = useStoreActions(store.id);
  const { savedNote, autosaveNote } = useSubmissionNote(store);
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);
  const disabledReason = getDisabledReason(store, useIsOnline());
  const isDisabled = disabledReason !== null;
  const isSubmissionLikely =
    actions.includes("submit") && !isDisabled && !matchesApprovedSnapshot(store);
  const { confirmation, checkSubmission, closeConfirmation } = useSubmissionCheck(
    store,
    useIsPastFirstFrame() && isSubmissionLikely,
  );

  async function requestSubmission(): Promise<void> {
    const hasHiddenNote = savedNote.trim() !== "";
    if (await checkSubmission({ store, hasUnfinishedEdit, hasHiddenNote }))
      await storeActions.submitStore({ shownStore: store });
  }

  const application = store.latestApplication;
  // During a conflict, the screen's main action is the choice.
  const hasPrimaryAction = store.syncState?.kind !== "conflict";
  const buttons: Record<BarAction, ButtonProps> = {
    edit: { label: "Edit", onPress: onEdit },
    editAndResubmit: { label: "Edit and resubmit", onPress: onEdit },
    submit: { label: "Submit application", isDisabled, onPress: requestSubmission },
    undoChanges: undoAction,
    resume: { label: "Resume", isDisabled, onPress: () => storeActions.setArchived(false) },
    withdraw: {
      label: "Withdraw",
      variant: "neutral",
      isDisabled,
      onPress: () => setIsConfirmingWithdrawal(true),
    },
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
      {isConfirmingWithdrawal && application && (
        <ConfirmationSheet
          isOpen
          title="Withdraw this application?"
          message="It leaves the approvers' queue. You can then edit the store and submit it again."
          confirmLabel="Withdraw application"
          isDestructive
          onConfirm={() => storeActions.withdrawStore(application.id)}
          onClose={() => setIsConfirmingWithdrawal(false)}
        />
      )}
      {confirmation && (
        <SubmitConfirmationSheet
          concerns={confirmation.concerns}
          initialNote={savedNote}
          onNoteChange={autosaveNote}
          onConfirm={(note) => storeActions.submitStore({ note, shownStore: confirmation.store })}
          onClose={closeConfirmation}
        />
      )}
      <StoreChangedSheet {...storeActions} />
    </DoubleTapGuard>
  );
}
