import type { Application, ApplicationStatus, ApplicationSummary } from "@awning/contract";
import type { ReactElement, ReactNode } from "react";
import { useNow } from "../../hooks/useNow";
import { formatDateTime } from "../../lib/format-date";
import { joinDetails } from "../../lib/format-text";
import { formatWaitingTime } from "../../lib/stores/status-labels";
import { SummaryCard } from "../ui/SummaryCard";
import { SummaryHeadline, SummaryNote } from "./SummaryParts";

const TITLES: Record<ApplicationStatus, string> = {
  pending: "Waiting for approval",
  approved: "Approved",
  returned: "Returned for changes",
  rejected: "Rejected",
  withdrawn: "Withdrawn",
};

interface ApplicationSummaryCardProps {
  /** A store's list item has no names. */
  application: ApplicationSummary & Partial<Pick<Application, "submitterName" | "approverName">>;
  /** Further `SummaryNote` elements. */
  children?: ReactNode;
}

export function ApplicationSummaryCard({
  application,
  children,
}: ApplicationSummaryCardProps): ReactElement {
  const nowMs = useNow();
  const { status, version, reason, submittedAt, submitterName, decidedAt, approverName } =
    application;
  const caption = decidedAt
    ? joinDetails(approverName ?? "Decided", formatDateTime(decidedAt, nowMs))
    : joinDetails(
        submitterName ? `Submitted by ${submitterName}` : "Submitted",
        formatDateTime(submittedAt, nowMs),
      );
  return (
    <SummaryCard>
      <SummaryHeadline label={`Application · version ${version}`} title={TITLES[status]} />
      <SummaryNote
        text={status === "pending" ? formatWaitingTime(submittedAt, nowMs) : reason}
        caption={caption}
      />
      {children}
    </SummaryCard>
  );
}
