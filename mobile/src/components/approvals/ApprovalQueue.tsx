import type { ApprovalTab } from "@awning/contract";
import { type ReactElement, useState } from "react";
import { useProfile } from "../../hooks/useProfile";
import { joinDetails } from "../../lib/format-text";
import { Screen } from "../ui/Screen";
import { ScreenBlock } from "../ui/ScreenBlock";
import { ScreenHeader } from "../ui/ScreenHeader";
import { SegmentedControl } from "../ui/SegmentedControl";
import { ApprovalList } from "./ApprovalList";

export function ApprovalQueue(): ReactElement {
  const [tab, setTab] = useState<ApprovalTab>("pending");
  const pendingCount = useProfile().pendingApprovalCount;
  const tabOptions = [
    { value: "pending", label: joinDetails("Pending", pendingCount > 0 && String(pendingCount)) },
    { value: "done", label: "Done" },
  ] as const;
  return (
    <Screen header={<ScreenHeader title="Approvals" />}>
      <ScreenBlock>
        <SegmentedControl label="Applications" options={tabOptions} value={tab} onChange={setTab} />
      </ScreenBlock>
      <ApprovalList key={tab} tab={tab} />
    </Screen>
  );
}
