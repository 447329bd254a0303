import { type DisplayStatus, getWaitingHours, isOverdue, type StoreStatus } from "@awning/contract";
import type { ColorVariant } from "../../theme/colors";
import { formatHours } from "../format-date";
import { joinDetails } from "../format-text";
import type { SelectableGroup } from "./filter";

export const APPLICATION_STATUS_LABELS: Record<DisplayStatus, string> = {
  none: "Not submitted",
  pending: "Pending",
  approved: "Approved",
  returned: "Returned",
  rejected: "Rejected",
  withdrawn: "Withdrawn",
  edited: "Edited",
  imported: "Imported",
};

export const STORE_GROUP_LABELS: Record<SelectableGroup, string> = {
  ...APPLICATION_STATUS_LABELS,
  updates: "Updates",
  needsFixing: "Needs fixing",
};

export const APPLICATION_STATUS_VARIANTS: Record<DisplayStatus, ColorVariant> = {
  none: "neutral",
  pending: "warning",
  approved: "success",
  returned: "info",
  rejected: "error",
  withdrawn: "neutral",
  edited: "warning",
  imported: "neutral",
};

export const STORE_STATUS_LABELS: Record<StoreStatus, string> = {
  draft: "Draft",
  active: "Active",
  suspended: "Suspended",
  closed: "Closed",
};

export const STORE_STATUS_VARIANTS: Record<StoreStatus, ColorVariant> = {
  draft: "neutral",
  active: "success",
  suspended: "error",
  closed: "neutral",
};

/** Returns "Returned by Maya Chen" or, without `approverName`, "Returned". */
export function formatDecision(status: DisplayStatus, approverName?: string | null): string {
  return APPLICATION_STATUS_LABELS[status] + (approverName ? ` by ${approverName}` : "");
}

/** Returns "Waiting 3 h" or "Waiting 26 h · overdue". */
export function formatWaitingTime(submittedAt: string, nowMs: number): string {
  return joinDetails(
    `Waiting ${formatHours(getWaitingHours(submittedAt, nowMs))}`,
    isOverdue(submittedAt, nowMs) && "overdue",
  );
}
