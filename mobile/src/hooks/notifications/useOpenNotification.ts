import { canDecideApplications, type PushMessage } from "@awning/contract";
import { router } from "expo-router";
import { openMyStores, openStore } from "../../lib/stores/navigation";
import { useUserRuntime } from "../../sync/sync-context";
import { useMarkNotificationRead } from "./useNotifications";
import { useProfile } from "../useProfile";

/** Returns a function that marks a notification or a push message read, and opens its subject. */
export function useOpenNotification(): (notification: PushMessage & { read?: boolean }) => void {
  const profile = useProfile();
  const { replica } = useUserRuntime();
  const markRead = useMarkNotificationRead();

  return ({ id, type, storeId, applicationId, read }) => {
    if (!read) markRead(id);
    if (storeId === null) {
      // From a screen above the tabs, navigating alone would push a second tab navigator.
      if (router.canDismiss()) router.dismissAll();
      openMyStores("all");
      return;
    }
    const canDecide = canDecideApplications(profile) && !replica.getSummary(storeId);
    if (type === "overdue" && applicationId !== null && canDecide) {
      router.navigate(`/approvals/${applicationId}`);
    } else {
      openStore(storeId);
    }
  };
}
