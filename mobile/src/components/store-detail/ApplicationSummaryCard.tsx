import type { ApplicationStatus } from "@awning/contract";
import type { ReactElement, ReactNode } from "react";
import { useNow } from "../../hooks/useNow";
import { SummaryCard } from "../ui/SummaryCard";
import { type ApplicationState, getApplicationNote } from "./summary-text";
import { SummaryHeadline, SummaryNote } from "./SummaryParts";

const TITLES: Record<ApplicationStatus, string> = {
  pending: "Waiting for approval",
  approved: "Approved",
  returned: "Returned for changes",
  rejected: "Rejected",
  withdrawn: "Withdrawn",
};

interface ApplicationSummaryCardProps extends ApplicationState {
  /** A `FlagChecklist`, shown below the reason. */
  checklist?: ReactNode;
  /** Further `SummaryNote` elements. */
  children?: ReactNode;
}

export function ApplicationSummaryCard({
  checklist,
  children,
  ...state
}: ApplicationSummaryCardProps): ReactElement {
  const nowMs = useNow();
  const { status, version } = state.application;
  return (
    <SummaryCard>
      <SummaryHeadline label={`Application · version ${version}`} title={TITLES[status]} />
      <SummaryNote {...getApplicationNote(state, nowMs)}>{checklist}</SummaryNote>
      {children}
    </SummaryCard>
  );
}
