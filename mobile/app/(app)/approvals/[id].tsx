import { canDecideApplications } from "@awning/contract";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ApprovalDetail } from "../../../src/components/approvals/ApprovalDetail";
import { RoleGuard } from "../../../src/components/shell/RoleGuard";

export default function ApprovalDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RoleGuard isAllowed={canDecideApplications}>
      <ApprovalDetail key={id} applicationId={id} />
    </RoleGuard>
  );
}
