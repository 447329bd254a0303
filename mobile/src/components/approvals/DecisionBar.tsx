import {
  isStrongMatch,
  type Application,
  type Decision,
  type DecisionRequest,
  type Duplicate,
} from "@awning/contract";
import { type ReactElement, useState } from "react";
import { hasErrorCode } from "../../api/api-error";
import { useDecideApplication } from "../../hooks/approvals/useDecideApplication";
import { useFallbackToast } from "../../hooks/ui/useFallbackToast";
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
  const reportFailure = useFallbackToast(sheetDecision !== null && sheetDecision !== "approved");
  // The screen's header says who closed the application, and a toast would cover it.
  const reportOutcome = useFallbackToast(true);

  if (status !== "pending" && !mutation.isPending) return <NextApplicationBar applicationId={id} />;

  function sendDecision(request: DecisionRequest): Promise<void> {
    return mutation.mutateAsync(request).catch((error: unknown) => {
      const isClosed = hasErrorCode(error, "APPLICATION_ALREADY_DECIDED", "APPLICATION_WITHDRAWN");
      const message = `${getDecisionErrorMessage(error)} (${snapshot.name})`;
      if (isClosed) reportOutcome(message);
      else reportFailure(message);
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
