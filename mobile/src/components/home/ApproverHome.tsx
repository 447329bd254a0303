import { canDecideApplications } from "@awning/contract";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useProfile } from "../../hooks/useProfile";
import { Button } from "../ui/Button";
import { SummaryCard } from "../ui/SummaryCard";
import { HomeTiles } from "./HomeTiles";
import { OldestApplications } from "./OldestApplications";
import { SummaryFigure } from "./SummaryFigure";

function openApprovalQueue(): void {
  router.navigate("/approvals");
}

/** Home's content for an approver who cannot own stores. */
export function ApproverHome(): ReactElement {
  const profile = useProfile();
  // A former leader can be left without any role.
  if (!canDecideApplications(profile)) return <HomeTiles />;

  const { pendingApprovalCount } = profile;
  return (
    <>
      <SummaryCard>
        <SummaryFigure
          variant="headline"
          label="Waiting for your decision"
          count={pendingApprovalCount}
          suffix={pendingApprovalCount === 1 ? "application" : "applications"}
          onPress={openApprovalQueue}
        />
      </SummaryCard>
      {pendingApprovalCount > 0 && (
        <Button icon="check-square" label="Review applications" onPress={openApprovalQueue} />
      )}
      <HomeTiles />
      <OldestApplications />
    </>
  );
}
