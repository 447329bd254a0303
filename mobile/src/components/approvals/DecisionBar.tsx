import {
  isStrongMatch,
  type Application,
  type Decision,
  type DecisionRequest,
  type Duplicate,
} from "@awning/contract";
import { useFocusEffect } from "expo-router";
import { type ReactElement, useCallback, useRef, useState } from "react";
import { hasErrorCode } from "../../api/api-error";
import { useDecideApplication } from "../../hooks/approvals/useDecideApplication";
import { showToast } from "../../state/toast";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { ConfirmationSheet } from "../ui/ConfirmationSheet";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { getDecisionErrorMessage } from "./decision-text";
import { NextApplicationBar } from "./NextApplicationBar";
import { ReasonSheet } from "./ReasonSheet";
import { describeDuplicates } from "./review-text";

interface DecisionBarProps {
  application: Application;
  duplicates: readonly Duplicate[];
  disabledReason: string | null;
}

export function DecisionBar({
  application,
  duplicates,
  disabledReason,
}: DecisionBarProps): ReactElement {
  const { id, status, version, snapshot } = application;
  const mutation = useDecideApplication(application);
  const [sheetDecision, setSheetDecision] = useState<Decision | null>(null);
  // A request can outlive its sheet and its screen. Null while the screen does not have focus.
  const visibleStateRef = useRef<{ sheetDecision: Decision | null }>(null);
  useFocusEffect(
    useCallback(() => {
      visibleStateRef.current = { sheetDecision };
      return () => {
        visibleStateRef.current = null;
      };
    }, [sheetDecision]),
  );

  if (status !== "pending" && !mutation.isPending) return <NextApplicationBar applicationId={id} />;

  /** Shows a failure as a toast, unless the open `ReasonSheet` or `PinnedNotice` shows it. */
  function sendDecision(request: DecisionRequest): Promise<void> {
    return mutation.mutateAsync(request).catch((error: unknown) => {
      const message = getDecisionErrorMessage(error);
      const visibleState = visibleStateRef.current;
      const isShownInline =
        hasErrorCode(error, "APPLICATION_ALREADY_DECIDED", "APPLICATION_WITHDRAWN") ||
        (request.decision !== "approved" && request.decision === visibleState?.sheetDecision);
      if (!visibleState) showToast(`${snapshot.name}: ${message}`, "error");
      else if (!isShownInline) showToast(message, "error");
    });
  }

  const approveApplication = (): Promise<void> =>
    sendDecision({
      decision: "approved",
      reason: null,
      flaggedFields: [],
      flaggedPhotoPaths: [],
      version,
    });
  const closeSheet = (): void => setSheetDecision(null);

  function openSheet(decision: Decision): void {
    mutation.reset();
    setSheetDecision(decision);
  }

  const strongMatches = duplicates.filter(isStrongMatch);
  const isApproving = mutation.isPending && mutation.variables.decision === "approved";
  const isDisabled = disabledReason !== null || mutation.isPending;
  return (
    <DoubleTapGuard>
      <ActionBar disabledReason={disabledReason}>
        <Button
          variant="destructive"
          label="Reject"
          isDisabled={isDisabled}
          onPress={() => openSheet("rejected")}
        />
        <Button
          variant="neutral"
          label="Return"
          isDisabled={isDisabled}
          onPress={() => openSheet("returned")}
        />
        <Button
          label="Approve"
          isLoading={isApproving}
          isDisabled={isDisabled && !isApproving}
          onPress={strongMatches.length > 0 ? () => openSheet("approved") : approveApplication}
        />
      </ActionBar>
      {(["returned", "rejected"] as const).map((decision) => (
        <ReasonSheet
          key={decision}
          isOpen={sheetDecision === decision}
          decision={decision}
          application={application}
          disabledReason={disabledReason}
          error={mutation.error}
          onSubmit={sendDecision}
          onClose={closeSheet}
        />
      ))}
      <ConfirmationSheet
        isOpen={sheetDecision === "approved" && strongMatches.length > 0}
        title="Approve a possible duplicate?"
        message={describeDuplicates(strongMatches)}
        confirmLabel="Approve anyway"
        onConfirm={approveApplication}
        onClose={closeSheet}
      />
    </DoubleTapGuard>
  );
}
