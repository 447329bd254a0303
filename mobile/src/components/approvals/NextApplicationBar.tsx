import type { ReactElement } from "react";
import { useOpenNextApplication } from "../../hooks/approvals/useOpenNextApplication";
import { useProfile } from "../../hooks/useProfile";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { DoubleTapGuard } from "../ui/DoubleTapGuard";

/** Replaces the decision buttons of a closed application. */
export function NextApplicationBar({ applicationId }: { applicationId: string }): ReactElement {
  const openNextApplication = useOpenNextApplication(applicationId);
  const hasPendingApplications = useProfile().pendingApprovalCount > 0;
  return (
    <DoubleTapGuard>
      <ActionBar>
        <Button
          variant="neutral"
          label={hasPendingApplications ? "Next pending application" : "Back to Approvals"}
          onPress={openNextApplication}
        />
      </ActionBar>
    </DoubleTapGuard>
  );
}
