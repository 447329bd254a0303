import type { ApplicationStatus, StoreStatus, TimelineItem } from "@awning/contract";
import { joinDetails } from "../../lib/format-text";
import { APPLICATION_STATUS_VARIANTS, STORE_STATUS_VARIANTS } from "../../lib/stores/status-labels";
import type { ColorVariant } from "../../theme/colors";
import type { IconName } from "../ui/Icon";

interface TimelineLabel {
  title: string;
  icon: IconName;
  variant: ColorVariant;
}

const APPLICATION_EVENTS: Record<ApplicationStatus, Omit<TimelineLabel, "variant">> = {
  pending: { title: "Submitted", icon: "send" },
  approved: { title: "Approved", icon: "check" },
  returned: { title: "Returned for changes", icon: "corner-up-left" },
  rejected: { title: "Rejected", icon: "x" },
  withdrawn: { title: "Withdrawn", icon: "rotate-ccw" },
};

function getStoreStatusLabel(fromStatus: StoreStatus, toStatus: StoreStatus): TimelineLabel {
  const variant = STORE_STATUS_VARIANTS[toStatus];
  if (toStatus === "closed") return { title: "Store closed", icon: "lock", variant };
  if (fromStatus === "closed") return { title: "Store reopened", icon: "unlock", variant };
  return toStatus === "suspended"
    ? { title: "Store suspended", icon: "pause", variant }
    : { title: "Suspension lifted", icon: "play", variant };
}

export function getTimelineLabel(entry: TimelineItem): TimelineLabel {
  switch (entry.kind) {
    case "application": {
      const { title, icon } = APPLICATION_EVENTS[entry.toStatus];
      return {
        title: joinDetails(title, entry.toStatus === "pending" && `version ${entry.version}`),
        icon,
        variant: APPLICATION_STATUS_VARIANTS[entry.toStatus],
      };
    }
    case "transfer":
      return {
        title: `Transferred to ${entry.toUserName} from ${entry.fromUserName}`,
        icon: "repeat",
        variant: "neutral",
      };
    case "storeStatus":
      return getStoreStatusLabel(entry.fromStatus, entry.toStatus);
    case "edit":
      return { title: "Details edited", icon: "edit-2", variant: "neutral" };
  }
}
