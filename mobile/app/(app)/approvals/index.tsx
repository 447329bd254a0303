import { canDecideApplications } from "@awning/contract";
import type { ReactElement } from "react";
import { ApprovalQueue } from "../../../src/components/approvals/ApprovalQueue";
import { RoleGuard } from "../../../src/components/shell/RoleGuard";

export default function ApprovalQueueScreen(): ReactElement {
  return (
    <RoleGuard isAllowed={canDecideApplications}>
      <ApprovalQueue />
    </RoleGuard>
  );
}
