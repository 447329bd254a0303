import type { Application } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { hasErrorCode } from "../../api/api-error";
import { useDecideApplication } from "../../hooks/approvals/useDecideApplication";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useOwnStores } from "../../hooks/store-list/useOwnStores";
import { useProfile } from "../../hooks/useProfile";
import { showToast } from "../../state/toast";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";
import { getDecisionErrorMessage, OFFLINE_DECISION_MESSAGE } from "./decision-text";
import { NextApplicationBar } from "./NextApplicationBar";
import { ReasonSheet, type DecisionWithReason } from "./ReasonSheet";

function useDisabledReason({ submitterId, storeId }: Application): string | null {
  const userId = useProfile().id;
  const { stores } = useOwnStores();
  const isOnline = useIsOnline();
  if (submitterId === userId) return "You submitted this, so another approver must decide.";
  if (stores.some(({ id }) => id === storeId)) {
    return "You own this store, so another approver must decide.";
  }
  return isOnline ? null : OFFLINE_DECISION_MESSAGE;
}

export function DecisionBar({ application }: { application: Application }): ReactElement {
  const { status, version } = application;
  const mutation = useDecideApplication(application);
  const disabledReason = useDisabledReason(application);
  const [sheetDecision, setSheetDecision] = useState<DecisionWithReason | null>(null);

  if (status !== "pending" && !mutation.isPending) {
    return <NextApplicationBar application={application} />;
  }

  function approveApplication(): Promise<void> {
    return mutation
      .mutateAsync({
        decision: "approved",
        reason: null,
        flaggedFields: [],
        flaggedPhotoPaths: [],
        version,
      })
      .catch((error: unknown) => {
        // OutcomeNotice explains these, and a toast would cover it.
        if (hasErrorCode(error, "APPLICATION_ALREADY_DECIDED", "APPLICATION_WITHDRAWN")) return;
        showToast(getDecisionErrorMessage(error), "error");
      });
  }

  function openSheet(decision: DecisionWithReason): void {
    mutation.reset();
    setSheetDecision(decision);
  }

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
          isDisabled={isDisabled && !isApproving}
          onPress={approveApplication}
        />
      </ActionBar>
      <ReasonSheet
        decision={sheetDecision}
        storeName={application.snapshot.name}
        version={version}
        mutation={mutation}
        onClose={() => setSheetDecision(null)}
      />
    </DoubleTapGuard>
  );
}
