import type { LatestApplicationStatus, StoreStatus } from "@awning/contract";
import type { ColorVariant } from "../theme/colors";

export const APPLICATION_STATUS_LABELS: Record<LatestApplicationStatus, string> = {
  none: "Not submitted",
  pending: "Pending",
  approved: "Approved",
  returned: "Returned",
  rejected: "Rejected",
  withdrawn: "Withdrawn",
};

export const APPLICATION_STATUS_VARIANTS: Record<LatestApplicationStatus, ColorVariant> = {
  none: "neutral",
  pending: "warning",
  approved: "success",
  returned: "info",
  rejected: "error",
  withdrawn: "neutral",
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
